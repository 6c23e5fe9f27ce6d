import {Router} from 'express';
import {HttpError} from '../../http/errors.js';
import {formatCount, formatNumber} from '../text.js';
import {handleSubmission} from '../web/forms.js';
import {redirectWithNotice, renderPage} from '../web/rendering.js';
import {formatCell, planImport} from './importPlan.js';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_DATA_ROW_COUNT,
  MAX_FILE_BYTES,
} from './limits.js';
import {createPendingImportStore} from './pendingImports.js';
import {MAX_PROBLEM_COUNT, readRecords} from './readRecords.js';
import {getUploadedFile} from './upload.js';
import {FILE_WRITERS} from './writeFiles.js';

const MAX_PREVIEW_ROW_COUNT = 200;

/**
 * The import and export pages of `sheet`, which describes one kind of content:
 * its `columns`, `defaults`, duplicate key, validator and storage.
 */
export function createSpreadsheetPages({db}, sheet) {
  const {kind, columns} = sheet;
  const pendingImports = createPendingImportStore(db, kind);

  function showUploadForm(request, response, error) {
    renderUploadPage(response, {error});
  }

  function renderUploadPage(response, data) {
    renderPage(response, 'spreadsheets/upload', {
      sheet,
      maxRowCount: MAX_DATA_ROW_COUNT,
      maxFileBytes: MAX_FILE_BYTES,
      tooLargeMessage: FILE_TOO_LARGE_MESSAGE,
      ...data,
    });
  }

  /** Shows the problems of `upload` or, if it has none, its preview. */
  async function showOutcome(response, upload, error) {
    const plan = planImport(sheet, upload.records, await sheet.listRows());
    const problems = [...upload.problems, ...plan.problems].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    );
    if (problems.length > 0) {
      renderUploadPage(response.status(400), {
        upload,
        problems: problems.slice(0, MAX_PROBLEM_COUNT),
        hasMoreProblems: problems.length >= MAX_PROBLEM_COUNT,
      });
      return;
    }
    await pendingImports.saveUpload(response.locals.editor.id, upload);
    renderPage(response, 'spreadsheets/preview', {
      sheet,
      upload,
      plan,
      error,
      formatCell,
      maxRowCount: MAX_PREVIEW_ROW_COUNT,
    });
  }

  async function previewImport(request, response) {
    const {fileName, bytes} = getUploadedFile(request, response);
    await showOutcome(response, {
      fileName,
      ...(await readRecords(sheet, bytes)),
    });
  }

  async function showRefusedImport(request, response, error) {
    if (error.code !== 'stale_preview') {
      showUploadForm(request, response, error);
      return;
    }
    const upload = await pendingImports.getUpload(response.locals.editor.id);
    await showOutcome(response, upload, error);
  }

  async function confirmImport(request, response) {
    const editorId = response.locals.editor.id;
    const {records} = await pendingImports.getUpload(editorId);
    let plan;
    await sheet.importRows((storedRows) => {
      plan = planImport(sheet, records, storedRows);
      if (plan.digest !== request.body.digest || plan.problems.length > 0) {
        throw new HttpError(
          409,
          'stale_preview',
          'Something changed after that preview, so nothing was imported. Please check this new preview.',
        );
      }
      return [...plan.additions, ...plan.updates].map(({row}) => row);
    });
    await pendingImports.removeUpload(editorId);
    await redirectWithNotice(
      response,
      `/admin/${kind}`,
      `Imported: ${formatCount(plan.additions.length, sheet.noun)} added, ${formatNumber(plan.updates.length)} changed.`,
    );
  }

  function createDownloadHandler(fileName, extension, listRows) {
    return async (request, response) => {
      const file = await FILE_WRITERS[extension](columns, await listRows());
      response.attachment(`${fileName}.${extension}`).send(file);
    };
  }

  const router = Router();
  router.get(`/${kind}/import`, (request, response) =>
    renderUploadPage(response),
  );
  router.post(
    `/${kind}/import`,
    handleSubmission(showUploadForm, previewImport),
  );
  router.post(
    `/${kind}/import/confirm`,
    handleSubmission(showRefusedImport, confirmImport),
  );
  router.get(
    `/${kind}/template.xlsx`,
    createDownloadHandler(`${sheet.fileName}-template`, 'xlsx', () => []),
  );
  for (const extension of Object.keys(FILE_WRITERS)) {
    router.get(
      `/${kind}/export.${extension}`,
      createDownloadHandler(sheet.fileName, extension, sheet.listRows),
    );
  }
  return router;
}

import multer from 'multer';
import {
  createFileError,
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
} from './limits.js';

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  defParamCharset: 'utf8',
  limits: {fileSize: MAX_FILE_BYTES, files: 1, fields: 2, fieldSize: 1024},
}).single('file');

/** Defers a failure to `getUploadedFile`, so that the upload form can show it. */
export function parseUpload(request, response, next) {
  parseMultipartBody(request, response, (error) => {
    response.locals.uploadError = error;
    next();
  });
}

export function getUploadedFile(request, response) {
  const {uploadError} = response.locals;
  if (uploadError?.code === 'LIMIT_FILE_SIZE') {
    throw createFileError(FILE_TOO_LARGE_MESSAGE);
  }
  if (uploadError || !request.file) {
    throw createFileError('Choose one Excel (.xlsx) or CSV file.');
  }
  return {fileName: request.file.originalname, bytes: request.file.buffer};
}

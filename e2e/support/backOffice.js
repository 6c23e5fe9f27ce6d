import {createEditorLogin} from '../../__tests__/support/backOfficeClient.js';
import {expect, test as appTest} from './fixtures.js';

const LAPTOP_VIEWPORT = {width: 1280, height: 860};

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function followLink(page, name) {
  return page.getByRole('link', {name, exact: true}).click();
}

export function getField(page, label) {
  return page.getByLabel(label, {exact: true});
}

export async function fillFields(page, valuesByLabel) {
  // The page's script must be listening before the first input event.
  await page.waitForLoadState();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function previewCsvImport(page, lines) {
  await getField(page, 'Spreadsheet').setInputFiles({
    name: 'quiz.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`\ufeff${lines.join('\r\n')}`),
  });
  await pressButton(page, 'Preview import');
}

export const test = appTest.extend({
  // Overriding a worker fixture gives these tests their own worker and server,
  // so the app's other tests never read edited content.
  serverOptions: [{}, {scope: 'worker'}],

  /** Signs a new editor in. The test fails on an uncaught script error. */
  async openBackOffice({browser, server}, provide) {
    const contexts = [];
    const scriptErrors = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: LAPTOP_VIEWPORT,
        ...contextOptions,
      });
      const page = await context.newPage();
      contexts.push(context);
      page.on('pageerror', (error) => scriptErrors.push(error.stack));
      const login = await createEditorLogin(server);
      await page.goto('/admin');
      await fillFields(page, {'E-mail': login.email, Password: login.password});
      await pressButton(page, 'Sign in');
      await page.getByRole('heading', {name: 'Overview'}).waitFor();
      return {page, login};
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(scriptErrors).toEqual([]);
  },
});

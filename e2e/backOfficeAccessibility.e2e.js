import AxeBuilder from '@axe-core/playwright';
import {signInNewEditor} from '../__tests__/support/backOfficeClient.js';
import {
  createDraft,
  createProviderFields,
} from '../__tests__/support/backOfficeContent.js';
import {reportSampleReply} from '../dev/sampleData/backOffice.js';
import {
  fillFields,
  pressButton,
  previewCsvImport,
  test,
} from './support/backOffice.js';
import {expect} from './support/fixtures.js';

const CSV_HEADER = 'Category,Statement,Answer,Reference,ID,Author';
const DEVICES = {
  'a laptop': {colorScheme: 'light'},
  'a tablet in dark mode': {
    colorScheme: 'dark',
    viewport: {width: 768, height: 1024},
  },
};

async function expectAccessiblePage(page, heading) {
  await expect(page.getByRole('heading', {level: 1})).toHaveText(heading);
  await page.waitForLoadState();
  const {violations} = await new AxeBuilder({page}).analyze();
  const problems = violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html}`),
  );
  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect.soft(problems, heading).toEqual([]);
  expect.soft(overflowWidth, heading).toBeLessThanOrEqual(0);
}

async function expectAccessiblePages(page, headingsByPath) {
  for (const [path, heading] of Object.entries(headingsByPath)) {
    await page.goto(`/admin${path}`);
    await expectAccessiblePage(page, heading);
  }
}

for (const [deviceName, contextOptions] of Object.entries(DEVICES)) {
  test.describe(`on ${deviceName}`, () => {
    test('the plan pages are accessible', async ({server, openBackOffice}) => {
      const {path} = await createDraft(await signInNewEditor(server), {
        writtenDays: [1],
      });
      const {page} = await openBackOffice(contextOptions);
      await expectAccessiblePages(page, {
        '/plans': 'Plans',
        '/plans/new': 'Write a plan',
        [path]: 'Listening Well',
        [`${path}/details`]: 'Plan details',
        [`${path}/preview/1`]: 'Preview',
        [`${path}/days/1`]: 'Day 1',
      });
      await fillFields(page, {Title: '', Passages: 'Hezekiah 3:4'});
      await pressButton(page, 'Save lesson');
      await page.getByRole('alert').waitFor();
      await expectAccessiblePage(page, 'Day 1');
    });

    test('the trivia and help line pages are accessible', async ({
      server,
      openBackOffice,
    }) => {
      const [question] = await server.features.trivia.listQuestions();
      const [provider] = await server.features.providers.listProviders();
      const {page} = await openBackOffice(contextOptions);
      await expectAccessiblePages(page, {
        '/providers': 'Help lines',
        '/providers/new': 'Add a help line',
        [`/providers/${provider.id}`]: 'Edit help line',
        '/providers/import': 'Import help lines',
        '/trivia': 'Trivia',
        '/trivia/new': 'Add a question',
        [`/trivia/${question.id}`]: 'Edit question',
        '/trivia/import': 'Import questions',
      });
      await previewCsvImport(page, [CSV_HEADER, 'People,New,Perhaps,Ruth 2:3']);
      await page.getByRole('alert').waitFor();
      await expectAccessiblePage(page, 'Import questions');
      await previewCsvImport(page, [
        CSV_HEADER,
        'People,New,Yes,Ruth 2:3',
        `People,Changed,No,Ruth 2:3,${question.id}`,
      ]);
      await expectAccessiblePage(page, 'Check before importing');
    });

    test('the overview and account pages are accessible', async ({
      server,
      member,
      openBackOffice,
    }) => {
      await reportSampleReply(member);
      const editor = await signInNewEditor(server);
      await editor.post('/providers/new', createProviderFields());
      const {page, login} = await openBackOffice(contextOptions);
      await expectAccessiblePages(page, {
        '/': 'Overview',
        '/unknown': 'We can’t show that page',
        '/password': 'Change your password',
        '/editors': 'Editors',
      });
      await fillFields(page, {
        'Their e-mail': `new-${login.email}`,
        'Your password': login.password,
      });
      await pressButton(page, 'Add editor');
      await expectAccessiblePage(page, 'Editor added');
      await pressButton(page, 'Sign out');
      await expectAccessiblePage(page, 'Back office');
    });
  });
}

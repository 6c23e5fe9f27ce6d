import {
  fillFields,
  followLink,
  getField,
  pressButton,
  previewCsvImport,
  test,
} from './support/backOffice.js';
import {openCircle} from './support/circle.js';
import {expect} from './support/fixtures.js';
import {createGameDriver} from './support/gameDriver.js';

/** Retires the shipped Places questions, so that a deal holds only new ones. */
async function retirePlacesQuestions(server) {
  const {trivia} = server.features;
  for (const {id, category} of await trivia.listQuestions()) {
    if (category === 'places') {
      await trivia.setQuestionRetired(id, true);
    }
  }
}

test('an editor publishes a plan, and a member reads its lesson', async ({
  openBackOffice,
  openPhone,
  member,
}) => {
  const teaching = 'Hearing comes first. <b>Markup</b> stays text.';
  const {page} = await openBackOffice();
  await followLink(page, 'Write a plan');
  await fillFields(page, {
    Title: 'An Open Ear',
    Subtitle: 'Hearing before we answer',
    Description: 'One day on listening.',
    'Number of days': '1',
  });
  await getField(page, 'Others').check();
  await getField(page, 'Season').selectOption('Dating');
  await pressButton(page, 'Create draft');
  await followLink(page, 'Write day 1');
  await fillFields(page, {
    Title: 'Swift to hear',
    Passages: 'jas 1 19',
    Teaching: teaching,
    Question: 'Who is waiting for you to listen?',
    Practice: 'Let one person finish.',
    Prayer: 'Lord, open my ears.',
  });
  await pressButton(page, 'Save lesson');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('status')).toContainText('Published');

  const phone = await openPhone();
  await phone.signIn(member);
  await phone.page.getByRole('tab', {name: 'Learn'}).click();
  await phone.page.getByTestId('catalogue').getByText('An Open Ear').click();
  await phone.page.getByTestId('planDetail.start').click();
  await phone.page.getByTestId('planDetail.openLesson').click();
  await expect(phone.page.getByTestId('lesson.heading')).toHaveText(
    'Swift to hear',
  );
  await expect(phone.page.getByTestId('lesson.passage')).toContainText(
    'slow to wrath',
  );
  await expect(phone.page.getByText(teaching)).toBeVisible();
});

test('an editor imports questions, and a member plays them', async ({
  server,
  openBackOffice,
  openPhone,
  member,
}) => {
  await retirePlacesQuestions(server);
  const {page} = await openBackOffice();
  await followLink(page, 'Trivia');
  await followLink(page, 'Import a spreadsheet');
  await previewCsvImport(page, [
    'Category;Statement;Answer;Reference',
    'Places;Paul left his cloak behind at Troas.;TRUE;2 Tim 4:13',
    'Places;Paul left Trophimus behind at Miletus.;Yes;2 Tim 4:20',
  ]);
  await pressButton(page, 'Import 2 questions');
  await expect(page.getByRole('status')).toContainText('2 questions added');

  const phone = await openPhone();
  await phone.signIn(member);
  await createGameDriver(phone.page).startGame({category: 'places'});
  await expect(phone.page.getByTestId('game.statement')).toHaveText(
    /^Paul left .* behind at/,
  );
  await phone.page.getByTestId('game.true').click();
  await expect(phone.page.getByTestId('game.feedback')).toContainText(
    /Correct.*2.Timothy.4/,
  );
});

test('an editor adds a help line, and a member calls it', async ({
  server,
  openBackOffice,
  openPhone,
}) => {
  const {page} = await openBackOffice();
  await followLink(page, 'Add a help line');
  await fillFields(page, {
    Name: 'Harbour Listening Line',
    Phone: '0800 555 0100',
    Sources: 'www.example.org/contact',
  });
  await getField(page, 'Country').selectOption('Andorra');
  await getField(page, 'Hotline').check();
  await getField(page, 'Suicide').check();
  await pressButton(page, 'I checked it today');
  await pressButton(page, 'Save help line');
  await expect(page.getByRole('status')).toHaveText('Help line saved.');

  const phone = await openCircle(
    openPhone,
    await server.signUpMember({country: 'AD'}),
  );
  await phone.page.getByTestId('circle.getHelp').click();
  const panel = phone.page.getByTestId('crisisPanel');
  await expect(panel).toContainText('Harbour Listening Line');
  await panel.getByTestId('helpLine.call').click();
  expect(await phone.getDeviceCalls('dialNumber')).toEqual(['0800 555 0100']);
});

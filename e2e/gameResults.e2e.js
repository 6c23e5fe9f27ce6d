import {playGame} from '../__tests__/support/games.js';
import {expect, test} from './support/fixtures.js';
import {createGameDriver} from './support/gameDriver.js';
import {openChapter, readStoredValue} from './support/reader.js';

const GAME_SESSIONS_URL = '**/game-sessions';

/** Plays Sudden Death to its results with 10 XP. Returns the missed question. */
async function playShortGame(page) {
  const game = createGameDriver(page);
  await game.startGame({mode: 'sudden-death'});
  const questions = await game.answerByButton([true, false]);
  await game.showResults();
  return questions[1];
}

test('a higher score is a new best', async ({phone: {page}}) => {
  await playShortGame(page);

  await expect(page.getByTestId('gameResults.newBest')).toBeVisible();
});

test('an equal score is not a new best', async ({openPhone, member}) => {
  await playGame(member, {mode: 'sudden-death', outcomes: [true, false]});
  const {page, signIn} = await openPhone();
  await signIn(member);

  await playShortGame(page);

  await expect(page.getByTestId('gameResults.totalXp')).toHaveText('20 XP');
  await expect(page.getByTestId('gameResults.best')).toHaveText(
    'Your best: 10 XP',
  );
  await expect(page.getByTestId('gameResults.newBest')).toBeHidden();
});

test('Play again starts a new game that counts separately', async ({
  phone: {page},
  member,
}) => {
  await playShortGame(page);

  await page.getByTestId('gameResults.playAgain').click();
  await createGameDriver(page).answerByButton([true, true, false]);

  await expect(page.getByTestId('game.xp')).toHaveText('20 XP');
  await expect.poll(async () => (await member.get('/stats')).body.xp).toBe(30);
});

test('a result whose response was lost offers Retry and counts once', async ({
  phone: {page},
  member,
}) => {
  await page.route(GAME_SESSIONS_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await playShortGame(page);

  await page.getByTestId('gameResults.retry').click();
  await page.unrouteAll({behavior: 'wait'});

  await expect(page.getByTestId('gameResults.saveStatus')).toBeHidden({
    timeout: 60000,
  });
  await expect(page.getByTestId('gameResults.totalXp')).toHaveText('10 XP');
  expect((await member.get('/stats')).body.xp).toBe(10);
});

test('an unsent result survives a relaunch and keeps its own date', async ({
  openPhone,
  server,
}) => {
  server.clock.setTime(Date.parse('2027-03-01T12:00:00-05:00'));
  const member = await server.signUpMember();
  const phone = await openPhone();
  await phone.signIn(member);
  await phone.page.route(GAME_SESSIONS_URL, (route) => route.abort());
  await playShortGame(phone.page);
  await expect(phone.page.getByTestId('gameResults.retry')).toBeVisible();

  server.clock.setTime(Date.parse('2027-03-03T12:00:00-05:00'));
  await phone.relaunchApp();
  await phone.page.unrouteAll({behavior: 'wait'});

  await expect
    .poll(async () => (await member.get('/stats')).body.playedDates)
    .toEqual(['2027-03-01']);
});

test('a missed card opens its verse', async ({phone: {page}}) => {
  const {statement, reference} = await playShortGame(page);
  const [bookAndChapter] = reference.split(':');

  await page
    .getByTestId('gameResults.missedCard')
    .filter({hasText: statement})
    .getByRole('button', {name: `Read ${reference}`})
    .click();

  await expect(page.getByTestId('passage.title')).toContainText(bookAndChapter);
});

test('playing and opening a missed verse leave the reading position and plans untouched', async ({
  phone: {page},
  member,
}) => {
  const [plan] = (await member.get('/plans')).body.items;
  await member.post('/enrollments', {planId: plan.id, pace: 'daily'});
  await openChapter(page, 'Genesis', 50);
  const readProgress = async () => ({
    position: await readStoredValue(page, 'readingPosition'),
    enrollments: (await member.get('/enrollments')).body.items,
  });
  await expect.poll(readProgress).toMatchObject({
    position: {book: 'Genesis', chapter: 50},
    enrollments: [{planId: plan.id}],
  });
  const progressBefore = await readProgress();

  await playShortGame(page);
  await page.getByTestId('gameResults.reference').click();
  await page.getByTestId('passage.text').waitFor();
  await page.getByTestId('passage.back').click();
  await page.getByTestId('gameResults.done').click();
  await expect.poll(async () => (await member.get('/stats')).body.xp).toBe(10);

  expect(await readProgress()).toEqual(progressBefore);
});

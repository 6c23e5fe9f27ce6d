import {playGame} from '../__tests__/support/games.js';
import {expect, test} from './support/fixtures.js';
import {createGameDriver} from './support/gameDriver.js';

/** Opens Play home on Wednesday, after games on Monday and Tuesday. */
async function openWithTwoDayStreak({server, openPhone}) {
  server.clock.setTime(Date.parse('2027-03-03T23:58:00-05:00'));
  const member = await server.signUpMember();
  await playGame(member, {endedAt: '2027-03-01T12:00:00-05:00'});
  await playGame(member, {endedAt: '2027-03-02T12:00:00-05:00'});
  const phone = await openPhone();
  await phone.setDeviceTime(server.clock.now());
  await phone.signIn(member);
  await createGameDriver(phone.page).openPlayHome();
  await expect(phone.page.getByTestId('playHome.streak')).toHaveText(
    '2-day streak',
  );
  return phone;
}

test('Play home shows a finished game in its XP, streak and bests', async ({
  phone: {page},
}) => {
  const game = createGameDriver(page);
  await game.startGame({mode: 'sudden-death', category: 'places'});
  await game.answerByButton([true, true, false]);
  await game.showResults();

  await page.getByTestId('gameResults.done').click();

  await expect(page.getByTestId('playHome.totalXp')).toHaveText('20 XP');
  await expect(page.getByTestId('playHome.streak')).toHaveText('1-day streak');
  await expect(
    page.getByTestId('playHome.best.sudden-death.places'),
  ).toHaveText('20');
});

test('the last seven days mark those with a game', async ({
  server,
  openPhone,
}) => {
  const {page} = await openWithTwoDayStreak({server, openPhone});

  await expect(page.getByRole('group', {name: 'The last seven days'}))
    .toMatchAriaSnapshot(`
    - 'img "Thursday: not played"'
    - 'img "Friday: not played"'
    - 'img "Saturday: not played"'
    - 'img "Sunday: not played"'
    - 'img "Monday: played"'
    - 'img "Tuesday: played"'
    - 'img "Wednesday: not played"'
  `);
});

test('the streak becomes 0 after a missed day, even offline', async ({
  server,
  openPhone,
}) => {
  const phone = await openWithTwoDayStreak({server, openPhone});
  await phone.setOffline(true);

  await phone.moveToBackground();
  await phone.setDeviceTime(Date.parse('2027-03-04T00:02:00-05:00'));
  await phone.moveToForeground();

  await expect(phone.page.getByTestId('playHome.streak')).toHaveText(
    'Start a streak',
  );
});

test('the chosen category and mode are remembered', async ({phone}) => {
  const game = createGameDriver(phone.page);
  await game.startGame({mode: 'sudden-death', category: 'quotes'});
  await game.readQuestion();

  await phone.relaunchApp();
  await game.openPlayHome();

  await expect(
    phone.page.getByTestId('playHome.category.quotes'),
  ).toBeChecked();
  await expect(
    phone.page.getByTestId('playHome.mode.sudden-death'),
  ).toBeChecked();
});

import {expect, test} from './support/fixtures.js';
import {createGameDriver} from './support/gameDriver.js';

const FIVE_CORRECT = Array(5).fill(true);
const PIN = '2580';

test('acceptance check 8: five correct swipes in a row in Classic score 55 XP', async ({
  phone: {page},
  member,
}) => {
  const game = createGameDriver(page);
  await game.startGame();

  await game.answerBySwipe(FIVE_CORRECT);

  await expect(page.getByTestId('game.xp')).toHaveText('55 XP');
  await expect(page.getByTestId('game.feedback')).toContainText(
    '5 in a row: +15 XP',
  );
  await game.quitGame();
  await expect(page.getByTestId('gameResults.baseXp')).toHaveText('+50 XP');
  await expect(page.getByTestId('gameResults.bonusXp')).toHaveText('+5 XP');
  await expect.poll(async () => (await member.get('/stats')).body.xp).toBe(55);
});

test('a dragged card shows the stamp of its direction', async ({
  phone: {page},
}) => {
  const game = createGameDriver(page);
  const card = page.getByTestId('game.card');
  await game.startGame();

  await game.dragCard(-150);

  await expect(card.getByTestId('game.stamp.false')).toHaveCSS('opacity', '1');
  await expect(card.getByTestId('game.stamp.true')).toHaveCSS('opacity', '0');
});

test('a short drag springs back without answering', async ({phone: {page}}) => {
  const game = createGameDriver(page);
  await game.startGame();
  await game.dragCard(28);
  await expect.poll(game.readCardTransform).toMatchObject({isMoved: true});

  await page.mouse.up();

  await expect.poll(game.readCardTransform).toMatchObject({isMoved: false});
  await expect(page.getByTestId('game.progress')).toHaveText('1 / 20');
});

for (const [reducedMotion, isTilted] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a dragged card ${isTilted ? 'tilts' : 'stays level with reduced motion'}`, async ({
    openPhone,
    member,
  }) => {
    const phone = await openPhone({reducedMotion});
    await phone.signIn(member);
    const game = createGameDriver(phone.page);
    await game.startGame();

    await game.dragCard(150);

    await expect
      .poll(game.readCardTransform)
      .toEqual({isMoved: true, isTilted});
  });
}

test('feedback gives the explanation and the reference', async ({
  phone: {page},
}) => {
  const game = createGameDriver(page);
  await game.startGame();

  const [question] = await game.answerBySwipe([false]);

  await expect(page.getByTestId('game.feedback')).toContainText(
    question.explanation,
  );
  await expect(page.getByTestId('game.feedback')).toContainText(
    question.reference,
  );
});

test('Classic is played to its results with buttons alone', async ({
  phone: {page},
}) => {
  const game = createGameDriver(page);
  await game.startGame();

  await game.answerByButton([...Array(19).fill(true), false]);
  await game.showResults();

  await expect(page.getByTestId('gameResults.xp')).toHaveText('205 XP');
  await expect(page.getByTestId('gameResults.correctCount')).toHaveText(
    '19 of 20 correct',
  );
});

test('Sudden Death is played to its results', async ({phone: {page}}) => {
  const game = createGameDriver(page);
  await game.startGame({mode: 'sudden-death'});

  await game.answerBySwipe([true, true, false]);
  await game.showResults();

  await expect(page.getByTestId('gameResults.xp')).toHaveText('20 XP');
  await expect(page.getByTestId('gameResults.streak')).toHaveText(
    '1-day streak',
  );
});

test('Timed is played to its results, with the clock running in the background', async ({
  phone,
  server,
}) => {
  const {page} = phone;
  const game = createGameDriver(page);
  await game.startGame({mode: 'timed'});
  await game.answerBySwipe([true, false, true]);
  await expect(page.getByTestId('game.secondsLeft')).toHaveValue(/^[1-5]\d$/);

  await phone.moveToBackground();
  server.clock.advance(70000);
  await phone.setDeviceTime(server.clock.now());
  await phone.moveToForeground();

  await expect(page.getByTestId('game.end')).toContainText('Time’s up');
  await game.showResults();
  await expect(page.getByTestId('gameResults.xp')).toHaveText('20 XP');
});

test('a game that could not load more cards continues after Retry', async ({
  phone: {page},
}) => {
  const game = createGameDriver(page);
  await page.route('**/trivia/questions?*', async (route) => {
    if (route.request().url().includes('cursor=')) {
      return route.abort();
    }
    const firstPage = await (await route.fetch()).json();
    return route.fulfill({
      json: {...firstPage, items: firstPage.items.slice(0, 2)},
    });
  });
  await game.startGame({mode: 'sudden-death'});
  await game.answerByButton([true, true]);
  await expect(page.getByTestId('errorState')).toBeVisible();

  await page.unrouteAll({behavior: 'wait'});
  await page.getByTestId('errorState.retry').click();
  await game.answerByButton([true]);

  await expect(page.getByTestId('game.runLength')).toHaveText('3 in a row');
});

test('Keep playing returns to the same card', async ({phone: {page}}) => {
  const game = createGameDriver(page);
  await game.startGame();
  await game.answerByButton([true]);
  const {statement} = await game.readQuestion();

  await page.getByTestId('game.close').click();
  await page.getByRole('button', {name: 'Keep playing'}).click();

  await expect(page.getByTestId('game.statement')).toHaveText(statement);
});

test('a game started offline says so, and is dealt on reconnection', async ({
  phone,
}) => {
  const {page} = phone;
  await createGameDriver(page).openPlayHome();
  await page.getByTestId('playHome.start').waitFor();
  await phone.setOffline(true);

  await page.getByTestId('playHome.start').click();
  await expect(page.getByTestId('game')).toContainText('You’re offline');
  await phone.setOffline(false);

  await expect(page.getByTestId('game.progress')).toHaveText('1 / 20');
});

test('the crisis panel’s quick exit leaves a game at once and keeps its XP', async ({
  phone,
  member,
}) => {
  const {page} = phone;
  const game = createGameDriver(page);
  await page.getByTestId('home.settings').click();
  await page.getByTestId('settings.pin').click();
  for (const digit of PIN + PIN) {
    await page.getByTestId(`appPin.newPin.${digit}`).click();
  }
  await page.getByTestId('settings.back').click();
  await game.startGame();
  await game.answerByButton([true]);
  await phone.moveToBackground();
  await phone.moveToForeground();

  await page.getByTestId('appLock.help').click();
  await page.getByRole('button', {name: 'Leave quickly'}).click();

  await expect(page.getByTestId('game')).toHaveCount(0);
  await expect.poll(async () => (await member.get('/stats')).body.xp).toBe(10);
});

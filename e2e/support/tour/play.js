import {createGameDriver} from '../gameDriver.js';

export async function tourGame({driver, phone}) {
  const game = createGameDriver(phone.page);
  await driver.openScreen('tabs.play', 'playHome.start');
  await driver.openScreen('playHome.start', 'game.card');
  await game.answerByButton([true, true, false]);
  await driver.visitScreen('game.feedback');
  await driver.openScreen('game.close', 'confirmPopup');
  await driver.openScreen('confirmPopup.confirm', 'gameResults.xp');

  await driver.pressControls('gameResults.done', 'playHome.mode.timed');
  await driver.openScreen('playHome.start', 'game.secondsLeft');

  await driver.pressControls(
    'game.close',
    'playHome.mode.sudden-death',
    'playHome.start',
  );
  await game.answerByButton([false]);
  await driver.visitScreen('game.end');
}

import {expect} from '@playwright/test';
import {SHIPPED_QUESTIONS} from '../../server/trivia/content.js';

const SWIPE_DISTANCE = 150;

/** Plays the swipe game on `page`, looking up answers in the shipped bank. */
export function createGameDriver(page) {
  const statement = page.getByTestId('game.statement');

  async function readQuestion() {
    const text = await statement.textContent();
    return SHIPPED_QUESTIONS.find((question) => question.statement === text);
  }

  /** Drags the top card by `distance` points and leaves the pointer down. */
  async function dragCard(distance, {steps = 8} = {}) {
    const card = page.getByTestId('game.card');
    await card.hover();
    const {x, y, width, height} = await card.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, {steps});
  }

  async function swipeCard(answer) {
    await dragCard(answer ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
    await page.mouse.up();
  }

  const pressButton = (answer) => page.getByTestId(`game.${answer}`).click();

  /** `outcomes[i]` says whether to answer card i correctly. Returns the questions. */
  async function answerCards(outcomes, giveAnswer) {
    const questions = [];
    for (const isCorrect of outcomes) {
      const question = await readQuestion();
      await giveAnswer(isCorrect ? question.isTrue : !question.isTrue);
      await expect(statement.filter({hasText: question.statement})).toHaveCount(
        0,
      );
      questions.push(question);
    }
    return questions;
  }

  const openPlayHome = () => page.getByRole('tab', {name: 'Play'}).click();

  return {
    readQuestion,
    dragCard,
    openPlayHome,
    answerBySwipe: (outcomes) => answerCards(outcomes, swipeCard),
    answerByButton: (outcomes) => answerCards(outcomes, pressButton),
    showResults: () => page.getByTestId('game.showResults').click(),
    async startGame({mode = 'classic', category = 'people'} = {}) {
      await openPlayHome();
      await page.getByTestId(`playHome.category.${category}`).click();
      await page.getByTestId(`playHome.mode.${mode}`).click();
      await page.getByTestId('playHome.start').click();
    },
  };
}

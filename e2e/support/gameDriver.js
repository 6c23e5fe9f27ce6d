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
    const {x, y, width, height} = await page
      .getByTestId('game.card')
      .boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, {steps});
  }

  async function swipeCard(answer) {
    await dragCard(answer ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
    await page.mouse.up();
  }

  const pressButton = (answer) => page.getByTestId(`game.${answer}`).click();

  /** `outcomes[i]` says whether to answer card i correctly. Returns the questions. */
  async function answerCards(outcomes, submitAnswer) {
    const questions = [];
    for (const isCorrect of outcomes) {
      const question = await readQuestion();
      await submitAnswer(isCorrect ? question.isTrue : !question.isTrue);
      await expect(statement.filter({hasText: question.statement})).toHaveCount(
        0,
      );
      questions.push(question);
    }
    return questions;
  }

  const openPlayHome = () => page.getByTestId('tabs.play').click();

  return {
    readQuestion,
    dragCard,
    openPlayHome,
    answerBySwipe: (outcomes) => answerCards(outcomes, swipeCard),
    answerByButton: (outcomes) => answerCards(outcomes, pressButton),
    showResults: () => page.getByTestId('game.showResults').click(),
    readCardTransform: () =>
      page.getByTestId('game.card').evaluate((card) => {
        const matrix = new DOMMatrix(getComputedStyle(card).transform);
        return {isMoved: Math.abs(matrix.m41) >= 1, isTilted: matrix.m12 !== 0};
      }),
    async quitGame() {
      await page.getByTestId('game.close').click();
      await page.getByRole('button', {name: 'End game'}).click();
    },
    async startGame({mode = 'classic', category = 'people'} = {}) {
      await openPlayHome();
      await page.getByTestId(`playHome.category.${category}`).click();
      await page.getByTestId(`playHome.mode.${mode}`).click();
      await page.getByTestId('playHome.start').click();
    },
  };
}

import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

export async function dealQuestions(
  member,
  {mode = 'classic', category = 'people'} = {},
) {
  const {body} = await member.get(
    `/trivia/questions?category=${category}&mode=${mode}`,
  );
  return body.items;
}

/** A body for POST /game-sessions. `outcomes[i]` says whether answer i is correct. */
export function createGameBody(
  questions,
  {outcomes = [true], ...overrides} = {},
) {
  return {
    id: randomUUID(),
    mode: 'classic',
    category: 'people',
    answers: outcomes.map((isCorrect, index) => ({
      questionId: questions[index].id,
      answer: isCorrect ? questions[index].isTrue : !questions[index].isTrue,
    })),
    endedAt: new Date().toISOString(),
    timeZone: 'America/New_York',
    ...overrides,
  };
}

/** Deals and records one game. `options` are those of `createGameBody`. */
export async function playGame(member, options) {
  const questions = await dealQuestions(member, options);
  const response = await member.post(
    '/game-sessions',
    createGameBody(questions, options),
  );
  assert.equal(response.status, 200, JSON.stringify(response.body));
  return response.body;
}

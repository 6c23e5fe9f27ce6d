import {render, renderHook, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createGame, recordAnswer} from '../../../logic/play/gameState.js';
import {CardStack} from '../../../pages/Game/CardStack.js';
import {useGameAnnouncements} from '../../../pages/Game/useGameAnnouncements.js';

const QUESTIONS = [
  {
    statement: 'Aaron was the father of Moses.',
    isTrue: false,
    explanation: 'Aaron was his brother.',
    reference: 'Exodus 4:14',
  },
  {statement: 'Ruth married Boaz.', isTrue: true},
].map((question, index) => ({
  ...question,
  id: String(index),
  category: 'people',
  difficulty: 'easy',
}));

function answerFirstCard(mode) {
  return recordAnswer(
    createGame({mode}, 0),
    {question: QUESTIONS[0], answer: true},
    0,
  );
}

function renderStack(game) {
  render(
    <GestureHandlerRootView>
      <CardStack game={game} questions={QUESTIONS} onAnswer={jest.fn()} />
    </GestureHandlerRootView>,
  );
}

test('a screen reader reaches only the top card', () => {
  renderStack(answerFirstCard('classic'));

  expect(screen.queryByText(QUESTIONS[0].statement)).toBeNull();
  expect(screen.getByText(QUESTIONS[1].statement)).toBeOnTheScreen();
});

test('the next card stays face down while the Timed clock is stopped', () => {
  renderStack(answerFirstCard('timed'));

  expect(
    screen.queryByText(QUESTIONS[1].statement, {includeHiddenElements: true}),
  ).toBeNull();
});

test('a screen reader hears the verdict and then the next card', () => {
  renderHook(() =>
    useGameAnnouncements(answerFirstCard('classic'), QUESTIONS[1]),
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not quite. That was false.\nAaron was his brother.\nExodus 4:14\nRuth married Boaz.',
  );
});

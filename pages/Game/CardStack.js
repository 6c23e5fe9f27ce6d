import {getCardLimit} from '@threefold/rules/trivia/modes.js';
import {StyleSheet, View} from 'react-native';
import {isAcceptingAnswers} from '../../logic/play/gameState.js';
import {SPACING} from '../../styles/metrics.js';
import {SwipeCard} from './SwipeCard.js';
import {DEPTH_OFFSET} from './useCardMotion.js';

const VISIBLE_CARD_COUNT = 3;
// Answered cards stay mounted until their exit animation has finished.
const EXITING_CARD_COUNT = 2;

/** `emptyContent` shows when there is no card left to answer. */
export function CardStack({game, questions, emptyContent, onAnswer}) {
  const topIndex = game.answers.length;
  const startIndex = Math.max(0, topIndex - EXITING_CARD_COUNT);
  const endIndex = game.endReason
    ? topIndex
    : Math.min(
        topIndex + VISIBLE_CARD_COUNT,
        questions.length,
        getCardLimit(game.mode),
      );

  const cards = questions
    .slice(startIndex, endIndex)
    .map((question, offset) => {
      const index = startIndex + offset;
      return (
        <SwipeCard
          key={question.id}
          question={question}
          depth={index - topIndex}
          isActive={index === topIndex && isAcceptingAnswers(game)}
          answer={game.answers[index]?.answer ?? null}
          onAnswer={(answer) => onAnswer(question, answer)}
        />
      );
    });

  // Later siblings are drawn on top, so the first card comes last.
  return (
    <View style={styles.stack}>
      {endIndex === topIndex && emptyContent}
      {cards.reverse()}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexGrow: 1,
    marginBottom: (VISIBLE_CARD_COUNT - 1) * DEPTH_OFFSET,
    marginHorizontal: SPACING.sm,
    marginTop: SPACING.xs,
    zIndex: 1,
  },
});

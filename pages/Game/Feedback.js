import {View} from 'react-native';
import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Column} from '../../components/layout/Flex.js';
import {ScaleIn} from '../../components/play/ScaleIn.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {formatVerdict} from '../../logic/play/feedbackText.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

function FeedbackCard({icon, title, message, reference, isError = false}) {
  const styles = useStyles();

  return (
    <Card style={[styles.card, isError && styles.error]}>
      <ScaleIn initialScale={0.4}>
        <Icon name={icon} size={28} color={isError ? 'error' : 'teal'} />
      </ScaleIn>
      <Column gap="none" isFlexible>
        <AppText variant="strong" color={isError ? 'error' : 'text'}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        )}
        {Boolean(reference) && <AppText variant="label">{reference}</AppText>}
      </Column>
    </Card>
  );
}

/** The verdict on the last answer, or the instructions before the first. */
export function Feedback({answers}) {
  const {question, isCorrect} = answers.at(-1) ?? {};

  return (
    <View role="status" testID="game.feedback">
      {question ? (
        <FeedbackCard
          key={question.id}
          icon={isCorrect ? 'check-circle' : 'cancel'}
          title={formatVerdict(answers)}
          message={question.explanation}
          reference={question.reference}
          isError={!isCorrect}
        />
      ) : (
        <FeedbackCard
          icon="swipe"
          title={getText('play.feedback.hintTitle')}
          message={getText('play.feedback.hint')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `minHeight` fits two lines of explanation, so the stack keeps its size.
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 104,
    paddingVertical: SPACING.sm,
  },
  error: {backgroundColor: colors.errorFill},
}));

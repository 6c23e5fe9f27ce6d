import {memo} from 'react';
import {View} from 'react-native';
import {Touchable} from '../../components/buttons/Touchable.js';
import {Icon} from '../../components/graphics/Icon.js';
import {AppText} from '../../components/text/AppText.js';
import {ReadingText} from '../../components/text/ReadingText.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

function getFailureReason({error, failure}) {
  if (error) {
    return getErrorMessage(error);
  }
  return failure ? getText(`companion.chat.failures.${failure}`) : null;
}

function SendFailure({message, onRetry}) {
  const styles = useStyles();
  const reason = getFailureReason(message);

  return (
    <>
      <Touchable
        style={styles.retry}
        onPress={() => onRetry(message)}
        testID="chat.retry">
        <Icon name="error-outline" size={18} color="error" />
        <AppText variant="caption" color="error">
          {`${getText('companion.chat.notSent')} · `}
          <AppText variant="label" color="error" style={styles.retryLabel}>
            {getText('common.retry')}
          </AppText>
        </AppText>
      </Touchable>
      {reason && (
        <AppText
          role="alert"
          variant="caption"
          color="muted"
          align="right"
          testID="chat.failureReason">
          {reason}
        </AppText>
      )}
    </>
  );
}

/** `onRetry` is null unless the message has failed. */
export const MemberMessage = memo(function MemberMessageView({
  message,
  onRetry,
}) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.bubble} testID="chat.memberMessage">
        <ReadingText selectable color="onHero">
          {message.text}
        </ReadingText>
      </View>
      {onRetry && <SendFailure message={message} onRetry={onRetry} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: {alignItems: 'flex-end', alignSelf: 'flex-end', maxWidth: '85%'},
  bubble: {
    backgroundColor: colors.hero,
    borderRadius: CORNER_RADIUS,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  retry: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
  retryLabel: {textDecorationLine: 'underline'},
}));

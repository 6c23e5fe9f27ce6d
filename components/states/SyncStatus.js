import {useNavigation} from '@react-navigation/native';
import {useOutbox} from '../../logic/app/useOutbox.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';
import {AppText} from '../text/AppText.js';

/** A page banner that shows while changes are delayed or rejected. */
export function SyncStatus() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {pendingEntries, rejectedEntries, lastError} = useOutbox();
  const hasRejections = rejectedEntries.length > 0;
  const isDelayed = pendingEntries.length > 0 && lastError !== null;
  if (!hasRejections && !isDelayed) {
    return null;
  }
  const color = hasRejections ? 'error' : 'text';
  const messages = [
    hasRejections &&
      getText('common.sync.rejected', {count: rejectedEntries.length}),
    isDelayed && getText('common.sync.pending', {count: pendingEntries.length}),
  ];

  return (
    <Touchable
      onPress={() => navigation.navigate('UnsentChanges')}
      style={[styles.bar, hasRejections && styles.rejectedBar]}
      testID="syncStatus">
      <Icon
        name={hasRejections ? 'sync-problem' : 'cloud-queue'}
        size={20}
        color={color}
      />
      <AppText variant="caption" color={color} style={styles.message}>
        {messages.filter(Boolean).join(' · ')}
      </AppText>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.track,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  rejectedBar: {backgroundColor: colors.errorFill},
  message: {flex: 1},
}));

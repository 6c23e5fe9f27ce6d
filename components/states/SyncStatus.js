import {useNavigation} from '@react-navigation/native';
import {useOutbox} from '../../logic/app/useOutbox.js';
import {getText} from '../../logic/localization/index.js';
import {Banner} from './Banner.js';

/** A page banner that shows while changes are delayed or rejected. */
export function SyncStatus() {
  const navigation = useNavigation();
  const {pendingEntries, rejectedEntries, lastError} = useOutbox();
  const hasRejections = rejectedEntries.length > 0;
  const isDelayed = pendingEntries.length > 0 && lastError !== null;
  if (!hasRejections && !isDelayed) {
    return null;
  }
  const messages = [
    hasRejections &&
      getText('common.sync.rejected', {count: rejectedEntries.length}),
    isDelayed && getText('common.sync.pending', {count: pendingEntries.length}),
  ];

  return (
    <Banner
      icon={hasRejections ? 'sync-problem' : 'cloud-queue'}
      message={messages.filter(Boolean).join(' · ')}
      isError={hasRejections}
      onPress={() => navigation.navigate('UnsentChanges')}
      testID="syncStatus"
    />
  );
}

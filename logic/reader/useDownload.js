import {useEffect} from 'react';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useObservable} from '../app/useObservable.js';

/** `bookCount` is undefined until the device's storage has been read. */
export function useDownload(translation) {
  const {downloads} = useAccount();
  const {showError} = useToast();
  const status = useObservable(downloads.statuses)[translation.id];

  useEffect(() => {
    downloads.refreshStatus(translation).catch(showError);
  }, [downloads, showError, translation]);

  return {
    ...status,
    startDownload: () => downloads.startDownload(translation),
    pauseDownload: () => downloads.pauseDownload(translation),
    removeDownload: () =>
      downloads.removeDownload(translation).catch(showError),
  };
}

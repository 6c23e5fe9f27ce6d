import {useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {ProgressBar} from '../../components/graphics/ProgressBar.js';
import {ActionRow} from '../../components/layout/ActionRow.js';
import {Card} from '../../components/layout/Card.js';
import {ConfirmPopup} from '../../components/popups/ConfirmPopup.js';
import {Notice} from '../../components/states/Notice.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {useDownload} from '../../logic/reader/useDownload.js';

const PRESENTATION_BY_PHASE = {
  absent: {
    icon: 'cloud-download',
    statusKey: 'notDownloaded',
    actions: ['download'],
  },
  running: {icon: 'downloading', statusKey: 'progress', actions: ['pause']},
  paused: {
    icon: 'downloading',
    statusKey: 'progress',
    actions: ['resume', 'remove'],
  },
  complete: {icon: 'offline-pin', statusKey: 'complete', actions: ['remove']},
};

function getPhase({isRunning, bookCount}, totalCount) {
  if (isRunning) {
    return 'running';
  }
  if (bookCount === totalCount) {
    return 'complete';
  }
  return bookCount > 0 ? 'paused' : 'absent';
}

export function DownloadCard({translation}) {
  const download = useDownload(translation);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const {bookCount, error} = download;
  if (bookCount === undefined) {
    return null;
  }
  const {id, name} = translation;
  const totalCount = translation.books.length;
  const {icon, statusKey, actions} =
    PRESENTATION_BY_PHASE[getPhase(download, totalCount)];
  const buttonPropsByAction = {
    download: {onPress: download.startDownload},
    resume: {onPress: download.startDownload},
    pause: {
      variant: 'secondary',
      onPress: download.pauseDownload,
    },
    remove: {
      variant: 'dangerText',
      onPress: () => setIsConfirmingRemoval(true),
    },
  };

  return (
    <Card testID={`downloads.${id}`}>
      <ActionRow
        leading={<IconTile icon={icon} />}
        title={name}
        subtitle={getText(`reader.downloads.${statusKey}`, {
          bookCount,
          totalCount,
        })}>
        {actions.map((action) => (
          <Button
            key={action}
            isCompact
            label={getText(`reader.downloads.${action}`)}
            testID={`downloads.${id}.${action}`}
            {...buttonPropsByAction[action]}
          />
        ))}
      </ActionRow>
      {statusKey === 'progress' && (
        <ProgressBar
          fraction={bookCount / totalCount}
          label={getText('reader.downloads.progressLabel', {name})}
        />
      )}
      <Notice isError message={error && getErrorMessage(error)} />
      {isConfirmingRemoval && (
        <ConfirmPopup
          isDestructive
          title={getText('reader.downloads.removeTitle', {name})}
          message={getText('reader.downloads.removeMessage')}
          confirmLabel={getText('reader.downloads.remove')}
          onConfirm={() => {
            setIsConfirmingRemoval(false);
            download.removeDownload();
          }}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}

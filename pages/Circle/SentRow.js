import {Button} from '../../components/buttons/Button.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {ActionRow} from '../../components/layout/ActionRow.js';
import {Card} from '../../components/layout/Card.js';
import {formatTimeAgo} from '../../logic/circle/timeAgo.js';
import {useCircleActions} from '../../logic/circle/useCircle.js';
import {useRetryableMutation} from '../../logic/circle/useRetryableMutation.js';
import {getText} from '../../logic/localization/index.js';
import {MIN_TARGET_SIZE} from '../../styles/metrics.js';

export function SentRow({row: {id, username, createdAt}, now}) {
  const cancelling = useRetryableMutation(useCircleActions().cancelRequest);

  return (
    <Card testID="circle.sent">
      <ActionRow
        leading={<IconTile icon="schedule" size={MIN_TARGET_SIZE} />}
        title={`@${username}`}
        subtitle={getText('circle.sent.asked', {
          time: formatTimeAgo(createdAt, now),
        })}>
        <Button
          isCompact
          variant="secondary"
          label={getText('common.cancel')}
          aria-label={getText('circle.sent.cancelLabel', {username})}
          isBusy={cancelling.isPending}
          onPress={() => cancelling.mutate(id)}
          testID="circle.sent.cancel"
        />
      </ActionRow>
    </Card>
  );
}

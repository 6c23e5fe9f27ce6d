import {Button} from '../../components/buttons/Button.js';
import {Avatar} from '../../components/circle/Avatar.js';
import {ActionRow} from '../../components/layout/ActionRow.js';
import {Card} from '../../components/layout/Card.js';
import {useToast} from '../../logic/app/toasts.js';
import {formatTimeAgo} from '../../logic/circle/timeAgo.js';
import {useCircleActions} from '../../logic/circle/useCircle.js';
import {useRetryableMutation} from '../../logic/circle/useRetryableMutation.js';
import {getText} from '../../logic/localization/index.js';

export function IncomingRow({row: request, now, onBlock}) {
  const {acceptRequest, declineRequest} = useCircleActions();
  const {showToast} = useToast();
  const name = request.displayName;
  const accepting = useRetryableMutation(async () => {
    await acceptRequest(request.id);
    showToast(getText('circle.incoming.accepted', {name}));
  });
  const declining = useRetryableMutation(() => declineRequest(request.id));

  return (
    <Card testID="circle.incoming">
      <ActionRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={getText('circle.incoming.asked', {
          time: formatTimeAgo(request.createdAt, now),
        })}>
        <Button
          isCompact
          variant="dangerText"
          label={getText('circle.block.action')}
          aria-label={getText('circle.block.actionLabel', {name})}
          onPress={() => onBlock(request)}
          testID="circle.incoming.block"
        />
        <Button
          isCompact
          variant="secondary"
          label={getText('circle.incoming.decline')}
          aria-label={getText('circle.incoming.declineLabel', {name})}
          disabled={accepting.isPending}
          isBusy={declining.isPending}
          onPress={() => declining.mutate()}
          testID="circle.incoming.decline"
        />
        <Button
          isCompact
          label={getText('circle.incoming.accept')}
          aria-label={getText('circle.incoming.acceptLabel', {name})}
          disabled={declining.isPending}
          isBusy={accepting.isPending}
          onPress={() => accepting.mutate()}
          testID="circle.incoming.accept"
        />
      </ActionRow>
    </Card>
  );
}

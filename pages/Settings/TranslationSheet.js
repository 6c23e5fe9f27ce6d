import {useMutation} from '@tanstack/react-query';
import {Icon} from '../../components/graphics/Icon.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useProfileUpdate, useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {useTranslations} from '../../logic/accounts/useTranslations.js';

export function TranslationSheet({onClose}) {
  const user = useUser();
  const query = useTranslations();
  const update = useMutation({
    mutationFn: useProfileUpdate(),
    onSuccess: onClose,
  });
  const title = getText('accounts.settings.translation');

  const renderTranslation = ({id, name}) => (
    <ListRow
      key={id}
      role="radio"
      aria-checked={id === user.translation}
      title={name}
      subtitle={id}
      trailing={id === user.translation && <Icon name="check" color="teal" />}
      disabled={update.isPending}
      onPress={() => update.mutate({translation: id})}
      testID={`settings.translation.${id}`}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} testID="settings.translationSheet">
      <Notice isError message={update.error && getErrorMessage(update.error)} />
      <QueryState query={query}>
        {(translations) => (
          <ListGroup role="radiogroup" aria-label={title}>
            {translations.map(renderTranslation)}
          </ListGroup>
        )}
      </QueryState>
    </Sheet>
  );
}

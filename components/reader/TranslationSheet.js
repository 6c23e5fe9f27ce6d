import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useTranslations} from '../../logic/reader/useTranslations.js';
import {Icon} from '../graphics/Icon.js';
import {ListGroup} from '../layout/ListGroup.js';
import {ListRow} from '../layout/ListRow.js';
import {Sheet} from '../popups/Sheet.js';
import {Notice} from '../states/Notice.js';
import {QueryState} from '../states/QueryState.js';

/** Changes the member's translation. `children` show below the list. */
export function TranslationSheet({onClose, children}) {
  const query = useTranslations();
  const {translationId, selectTranslation} = useCurrentTranslation();
  const selection = useMutation({
    mutationFn: selectTranslation,
    onSuccess: () => onClose(),
  });
  const title = getText('reader.translation.title');

  const renderTranslation = (translation) => (
    <ListRow
      key={translation.id}
      role="radio"
      aria-checked={translation.id === translationId}
      title={translation.name}
      subtitle={translation.id}
      trailing={
        translation.id === translationId && <Icon name="check" color="teal" />
      }
      onPress={() => selection.mutate(translation)}
      testID={`translationSheet.${translation.id}`}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} testID="translationSheet">
      <Notice
        isError
        message={selection.error && getErrorMessage(selection.error)}
      />
      <QueryState query={query}>
        {(translations) => (
          <ListGroup role="radiogroup" aria-label={title}>
            {translations.map(renderTranslation)}
          </ListGroup>
        )}
      </QueryState>
      {children}
    </Sheet>
  );
}

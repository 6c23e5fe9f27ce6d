import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {getText} from '../../logic/localization/index.js';

export function ChatMenuSheet({
  onGetHelp,
  onOpenReadingSettings,
  onDelete,
  onClose,
}) {
  return (
    <Sheet
      title={getText('companion.chat.menu')}
      onClose={onClose}
      testID="chatMenu">
      <ListGroup>
        <ListRow
          icon="support"
          title={getText('common.getHelp')}
          onPress={onGetHelp}
          testID="chatMenu.help"
        />
        <ListRow
          icon="text-fields"
          title={getText('common.readingSettings.title')}
          onPress={onOpenReadingSettings}
          testID="chatMenu.readingSettings"
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={getText('companion.deletion.action')}
          onPress={onDelete}
          testID="chatMenu.delete"
        />
      </ListGroup>
    </Sheet>
  );
}

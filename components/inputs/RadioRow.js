import {Icon} from '../graphics/Icon.js';
import {IconTile} from '../graphics/IconTile.js';
import {ListRow} from '../layout/ListRow.js';

/** An option in a `ListGroup` whose role is radiogroup. */
export function RadioRow({icon, isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<IconTile icon={icon} size={44} />}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? 'teal' : 'muted'}
        />
      }
      {...rowProps}
    />
  );
}

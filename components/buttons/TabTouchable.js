import {getText} from '../../logic/localization/index.js';
import {Touchable} from './Touchable.js';

/** A control with the tab role, whose accessible name includes `badgeCount`. */
export function TabTouchable({
  label,
  badgeCount,
  isSelected,
  ...touchableProps
}) {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? getText('common.tabs.withBadge', {label, count: badgeCount})
          : label
      }
      {...touchableProps}
    />
  );
}

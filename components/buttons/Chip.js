import {useTheme} from '../../styles/theme.js';
import {Button} from './Button.js';

export function Chip({isSelected = false, style, ...buttonProps}) {
  const {colors} = useTheme();

  return (
    <Button
      isCompact
      variant={isSelected ? 'primary' : 'secondary'}
      style={[!isSelected && {borderColor: colors.line}, style]}
      {...buttonProps}
    />
  );
}

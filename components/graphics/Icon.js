import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {useTheme} from '../../styles/theme.js';

/** A decorative Material icon. `color` is a palette key or a colour value. */
export function Icon({name, size = 24, color = 'text', ...iconProps}) {
  const {colors} = useTheme();

  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      {...iconProps}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {getText} from '../../logic/localization/index.js';
import {Chip} from './Chip.js';

/** Opens `reference` in the Reader without moving the reading position. */
export function ReferenceChip({reference, ...chipProps}) {
  const navigation = useNavigation();

  return (
    <Chip
      icon="menu-book"
      label={reference}
      aria-label={getText('common.openPassage', {reference})}
      onPress={() => navigation.navigate('Passage', {reference})}
      {...chipProps}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {formatReference} from '@threefold/rules/references.js';
import {getText} from '../../logic/localization/index.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useNoteDraftLocations} from '../../logic/reader/useNoteDrafts.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';
import {AppText} from '../text/AppText.js';

/** A page banner that leads back to a note that was typed but not saved. */
export function NoteDraftBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {numbering} = useCurrentTranslation();
  const [location] = useNoteDraftLocations();
  if (!location) {
    return null;
  }
  const reference = formatReference(numbering.getLocalLocation(location));

  return (
    <Touchable
      onPress={() => navigation.navigate('NoteEditor', {location})}
      style={styles.bar}
      testID="noteDraftBanner">
      <Icon name="edit-note" size={20} />
      <AppText variant="caption" style={styles.message}>
        {getText('reader.editor.unfinished', {reference})}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.track,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  message: {flex: 1},
}));

import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {MAX_PINNED_FONT_SCALE} from '../../styles/typography.js';
import {IconButton} from '../buttons/IconButton.js';
import {AppText} from '../text/AppText.js';

const LEADING_ICONS = {back: 'arrow-back', close: 'close', home: 'home'};

function LeadingButton({type, testID}) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon={LEADING_ICONS[type]}
      label={getText(`common.${type}`)}
      onPress={() =>
        type === 'home' ? navigation.navigate('Home') : navigation.goBack()
      }
      testID={`${testID}.${type}`}
    />
  );
}

export function PageHeader({title, titleContent, leading, actions, testID}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        {leading !== 'none' && <LeadingButton type={leading} testID={testID} />}
        <View style={styles.title}>
          {titleContent ? (
            <View role="heading" aria-level={1}>
              {titleContent}
            </View>
          ) : (
            <AppText
              variant="title"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={styles.titleText}
              testID={`${testID}.title`}>
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {backgroundColor: colors.bar},
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, paddingLeft: SPACING.md},
  titleText: {lineHeight: 25, paddingVertical: SPACING.xs},
}));

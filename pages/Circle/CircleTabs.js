import {View} from 'react-native';
import {TabTouchable} from '../../components/buttons/TabTouchable.js';
import {CountBadge} from '../../components/graphics/CountBadge.js';
import {AppText} from '../../components/text/AppText.js';
import {useIncomingRequestCount} from '../../logic/circle/useIncomingRequestCount.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {MAX_PINNED_FONT_SCALE} from '../../styles/typography.js';

const TABS = ['connections', 'incoming', 'sent'];

function CircleTab({tab, badgeCount, isSelected, onPress}) {
  const styles = useStyles();
  const label = getText(`circle.tabs.${tab}`);

  return (
    <TabTouchable
      label={label}
      badgeCount={badgeCount}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
      testID={`circle.tabs.${tab}`}>
      <AppText
        variant="label"
        color={isSelected ? 'teal' : 'muted'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </TabTouchable>
  );
}

export function CircleTabs({selectedTab, onSelect}) {
  const styles = useStyles();
  const incomingCount = useIncomingRequestCount();

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <CircleTab
            key={tab}
            tab={tab}
            badgeCount={tab === 'incoming' ? incomingCount : 0}
            isSelected={tab === selectedTab}
            onPress={() => onSelect(tab)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {backgroundColor: colors.bar},
  tabs: {...CONTENT_COLUMN, flexDirection: 'row'},
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.bar,
    borderBottomWidth: 3,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
  },
  selectedTab: {borderBottomColor: colors.teal},
}));

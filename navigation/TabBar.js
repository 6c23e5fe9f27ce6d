import {View} from 'react-native';
import {TabTouchable} from '../components/buttons/TabTouchable.js';
import {CountBadge} from '../components/graphics/CountBadge.js';
import {Icon} from '../components/graphics/Icon.js';
import {AppText} from '../components/text/AppText.js';
import {useIncomingRequestCount} from '../logic/circle/useIncomingRequestCount.js';
import {getText} from '../logic/localization/index.js';
import {CONTENT_COLUMN, PILL_RADIUS, SPACING} from '../styles/metrics.js';
import {createThemedStyles} from '../styles/theme.js';
import {FONTS, MAX_PINNED_FONT_SCALE} from '../styles/typography.js';
import {TABS} from './tabs.js';

function TabButton({tab, isSelected, badgeCount, onPress}) {
  const styles = useStyles();
  const label = getText(`common.tabs.${tab.id}`);
  const color = isSelected ? 'teal' : 'muted';

  return (
    <TabTouchable
      label={label}
      badgeCount={badgeCount}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tab}
      testID={`tabs.${tab.id}`}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={tab.icon} color={color} />
        <CountBadge
          count={badgeCount}
          style={styles.badge}
          testID={`tabs.${tab.id}.badge`}
        />
      </View>
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={!isSelected && styles.unselectedLabel}>
        {label}
      </AppText>
    </TabTouchable>
  );
}

/** The five tabs. Home is a route of the same navigator with no button here. */
export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const incomingRequestCount = useIncomingRequestCount();

  function selectTab(routeName) {
    const route = state.routes.find(({name}) => name === routeName);
    // The focused tab's stack pops to its first screen on `tabPress`.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.id}
            tab={tab}
            isSelected={state.routes[state.index].name === tab.routeName}
            badgeCount={tab.id === 'circle' ? incomingRequestCount : 0}
            onPress={() => selectTab(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {backgroundColor: colors.bar},
  tabs: {...CONTENT_COLUMN, flexDirection: 'row'},
  tab: {alignItems: 'center', flex: 1, paddingVertical: SPACING.sm},
  pill: {
    borderRadius: PILL_RADIUS,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
  },
  selectedPill: {backgroundColor: colors.selectedTab},
  unselectedLabel: {fontFamily: FONTS.sans.regular},
  badge: {position: 'absolute', right: 0, top: -4},
}));

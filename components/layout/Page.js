import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAccount} from '../../logic/app/session.js';
import {CONTENT_COLUMN, PAGE_CONTENT, SPACING} from '../../styles/metrics.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {AlertBanner} from '../circle/AlertBanner.js';
import {PageHeader} from './PageHeader.js';

function FocusedAlertBanner() {
  const isFocused = useIsFocused();
  const account = useAccount();
  return isFocused && account ? <AlertBanner /> : null;
}

/**
 * The frame of every screen: header, safe areas and keyboard avoidance.
 * `leading` is back, close, home or none. A page without `title` has no header.
 * `banner` and `footer` stay in view. A page with its own list passes
 * `isScrollable={false}`.
 */
export function Page({
  title,
  titleContent,
  leading = 'back',
  actions,
  banner,
  footer,
  background = 'page',
  isScrollable = true,
  scrollViewProps,
  testID,
  children,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors[background],
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: title ? 0 : insets.top,
  };

  return (
    <View style={[styles.fill, frameStyle]} testID={testID}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {Boolean(title) && (
          <PageHeader
            title={title}
            titleContent={titleContent}
            leading={leading}
            actions={actions}
            testID={testID}
          />
        )}
        <FocusedAlertBanner />
        {banner}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={PAGE_CONTENT}
            keyboardShouldPersistTaps="handled"
            {...scrollViewProps}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerBar}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: {flex: 1},
  footerBar: {borderTopColor: colors.track, borderTopWidth: 1},
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));

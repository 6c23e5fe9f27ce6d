import {useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {
  OverlayGroupProvider,
  useIsOverlayPresented,
} from '../../logic/app/overlays.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {MAX_PINNED_FONT_SCALE} from '../../styles/typography.js';
import {IconButton} from '../buttons/IconButton.js';
import {AppText} from '../text/AppText.js';
import {SheetScrollView} from './SheetScrollViews.js';

/**
 * A bottom sheet that is open while mounted, with no content of its own.
 * `sheetProps` go to react-native-actions-sheet.
 */
export function SheetFrame({
  isUrgent = false,
  onClose,
  testID,
  children,
  ...sheetProps
}) {
  const sheetRef = useRef(null);
  const isPresented = useIsOverlayPresented({isUrgent, onClose});

  useEffect(() => {
    if (isPresented) {
      Keyboard.dismiss();
      sheetRef.current.show();
    }
  }, [isPresented]);

  return (
    <ActionSheet
      ref={sheetRef}
      disableElevation
      onClose={() => onClose()}
      backdropProps={{role: 'button', 'aria-label': getText('common.close')}}
      testIDs={{sheet: testID, backdrop: `${testID}.backdrop`}}
      {...sheetProps}>
      <OverlayGroupProvider>{children}</OverlayGroupProvider>
    </ActionSheet>
  );
}

/**
 * A `SheetFrame` with a title, a close button and scrolling content. A sheet
 * with its own list passes `isScrollable={false}`, and gets a fixed height.
 * `onBack` adds an arrow, named `backLabel`, for a sheet with several steps.
 */
export function Sheet({
  title,
  isScrollable = true,
  backLabel,
  onBack,
  onClose,
  testID,
  children,
  ...frameProps
}) {
  const styles = useStyles();

  return (
    <SheetFrame
      gestureEnabled
      defaultOverlayOpacity={0.5}
      containerStyle={{
        ...styles.sheet,
        ...(!isScrollable && styles.fixedHeight),
      }}
      indicatorStyle={styles.indicator}
      onClose={onClose}
      testID={testID}
      {...frameProps}>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={backLabel}
            onPress={() => onBack()}
            testID={`${testID}.back`}
          />
        )}
        <AppText
          variant="title"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={getText('common.close')}
          onPress={() => onClose()}
          testID={`${testID}.close`}
        />
      </View>
      {isScrollable ? (
        <SheetScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {children}
        </SheetScrollView>
      ) : (
        children
      )}
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: SPACING.lg,
    borderTopRightRadius: SPACING.lg,
    // Marks the top edge in the dark theme, where the backdrop is as dark.
    boxShadow: `0 -1px 0 ${colors.track}`,
    maxWidth: CONTENT_COLUMN.maxWidth,
  },
  fixedHeight: {height: '90%'},
  indicator: {
    backgroundColor: colors.line,
    height: 4,
    marginTop: SPACING.sm,
    width: 40,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, paddingLeft: SPACING.md},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
}));

import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsAppLocked} from '../../logic/accounts/appLock.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {ToastContext} from '../../logic/app/toasts.js';
import {CONTENT_COLUMN, CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {AppText} from '../text/AppText.js';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 80;

function Toast({message, action, onDismiss}) {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View role="status" style={[styles.toast, {marginBottom}]} testID="toast">
        <View style={styles.message}>
          <AppText color="page">{message}</AppText>
        </View>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
            testID="toast.action">
            <AppText variant="strong" color="page" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ToastProvider({children}) {
  const [latestToast, setToast] = useState(null);
  // A toast can name a verse or contact, so it waits behind the PIN lock.
  const toast = useIsAppLocked() ? null : latestToast;
  const actions = useMemo(
    () => ({
      showToast: (message, action) =>
        setToast({
          message,
          action,
          durationMs: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
        }),
      showError: (error) =>
        setToast({
          message: getErrorMessage(error),
          durationMs: LONG_DURATION_MS,
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  toast: {
    ...CONTENT_COLUMN,
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  message: {flex: 1, paddingVertical: SPACING.md, pointerEvents: 'none'},
  action: {justifyContent: 'center'},
  actionLabel: {textDecorationLine: 'underline'},
}));

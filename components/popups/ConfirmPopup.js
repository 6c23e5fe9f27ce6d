import {KeyboardAvoidingView, Modal, ScrollView} from 'react-native';
import {useIsOverlayPresented} from '../../logic/app/overlays.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Button} from '../buttons/Button.js';
import {Card} from '../layout/Card.js';
import {Notice} from '../states/Notice.js';
import {AppText} from '../text/AppText.js';

/** A confirmation dialog that is open while mounted. */
export function ConfirmPopup({
  title,
  message,
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  errorMessage,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  testID = 'confirmPopup',
  children,
}) {
  const styles = useStyles();
  const isPresented = useIsOverlayPresented({onClose: onCancel});
  if (!isPresented) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onCancel()}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={styles.centered}
          keyboardShouldPersistTaps="handled">
          <Card style={styles.dialog} testID={testID}>
            <AppText variant="title">{title}</AppText>
            {Boolean(message) && <AppText color="muted">{message}</AppText>}
            {children}
            <Notice isError message={errorMessage} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={() => onConfirm()}
              testID={`${testID}.confirm`}
            />
            <Button
              label={cancelLabel}
              variant="text"
              onPress={() => onCancel()}
              testID={`${testID}.cancel`}
            />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {backgroundColor: colors.scrim, flex: 1},
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: {
    alignSelf: 'center',
    borderColor: colors.track,
    borderWidth: 1,
    gap: SPACING.md,
    maxWidth: 344,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    width: '100%',
  },
}));

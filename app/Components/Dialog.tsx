import { SPACING } from '@Constants/theme';
import { useUnloadGuard } from '@Hooks/useUnloadGuard';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SubmitContext } from './AppTextInput';
import { Button } from './Button';
import { useDialogFrameStyles } from './dialogFrameStyles';
import { IsInDialogContext } from './IsInDialogContext';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question or a short form, open while it is mounted. A tap outside it does not close it. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frameStyles = useDialogFrameStyles();
  const confirmButtonRef = useRef<View>(null);
  const canConfirm = !props.isConfirmDisabled && !props.isBusy;
  const margins = {
    marginTop: insets.top + SPACING.gap,
    marginBottom: insets.bottom + SPACING.gap,
  };
  const isForm = Boolean(children);
  useUnloadGuard(isForm);

  /** Enter then answers a question with yes. A destructive one starts on Cancel. */
  function focusConfirmButton(): void {
    if (!isForm && !props.isDestructive) confirmButtonRef.current?.focus();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onShow={focusConfirmButton}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[frameStyles.backdrop, styles.backdrop]}
      >
        <View style={[frameStyles.card, styles.card, margins]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="secondaryText">{message}</AppText> : null}
            <SubmitContext value={canConfirm ? onConfirm : undefined}>
              <IsInDialogContext value>{children}</IsInDialogContext>
            </SubmitContext>
            <View style={styles.buttons}>
              <Button
                isCompact
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                isCompact
                ref={confirmButtonRef}
                variant={props.isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isDisabled={props.isConfirmDisabled}
                isBusy={props.isBusy}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: SPACING.gap },
  card: { maxWidth: 400 },
  content: { gap: SPACING.gap, padding: 18 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 4 },
  button: { flexGrow: 1, minWidth: '45%' },
});

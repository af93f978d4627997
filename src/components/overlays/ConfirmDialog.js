import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { BottomSheet } from './BottomSheet';

/** The owner closes the dialog in both callbacks. `children` go between message and buttons. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      hasDivider={false}
      isDismissible={!isLoading}
      onClose={onCancel}
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="outline" disabled={isLoading} onPress={onCancel} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: SPACING.xxl },
});

import { StyleSheet, View } from 'react-native';
import { useHasDoubleTapIntervalElapsed } from '../../../hooks/useHasDoubleTapIntervalElapsed';
import { spacing } from '../../../theme/tokens';
import { Button } from './Button';

export interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Also disables Cancel, because a request that was sent cannot be canceled. */
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmButtonsProps) {
  const isTouchable = useHasDoubleTapIntervalElapsed();

  return (
    <View style={[styles.buttons, !isTouchable && styles.untouchable]}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  untouchable: { pointerEvents: 'none' },
});

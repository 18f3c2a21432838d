import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetMessage } from './SheetMessage';

interface ConfirmSheetProps {
  isOpen: boolean;
  illustration?: ReactNode;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  onClose,
  ...messageProps
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={messageProps.title}>
      <SheetMessage {...messageProps}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </SheetMessage>
    </Sheet>
  );
}

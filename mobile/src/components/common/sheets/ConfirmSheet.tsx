import type { ReactNode } from 'react';
import { ConfirmButtons, type ConfirmButtonsProps } from '../controls/ConfirmButtons';
import { Sheet } from './Sheet';
import { SheetMessage } from './SheetMessage';

interface ConfirmSheetProps extends Omit<ConfirmButtonsProps, 'onCancel'> {
  isOpen: boolean;
  illustration?: ReactNode;
  title: string;
  message: string;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  illustration,
  title,
  message,
  onClose,
  ...buttonProps
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={title}>
      <SheetMessage illustration={illustration} title={title} message={message}>
        <ConfirmButtons {...buttonProps} onCancel={onClose} />
      </SheetMessage>
    </Sheet>
  );
}

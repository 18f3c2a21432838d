import type { PropsWithChildren } from 'react';

interface SystemDialogProps extends PropsWithChildren {
  variant: 'alert' | 'sheet';
  label: string;
  onCancel: () => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemDialog({ variant, label, onCancel, children }: SystemDialogProps) {
  return (
    <dialog
      key={label}
      ref={openDialog}
      className={`system-dialog system-${variant}`}
      role={variant === 'alert' ? 'alertdialog' : 'dialog'}
      aria-label={label}
      onCancel={() => onCancel()}
    >
      {children}
    </dialog>
  );
}

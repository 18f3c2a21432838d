import type { PropsWithChildren } from 'react';
import { SystemDialog } from './SystemDialog';

interface SystemSheetProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  onClose: () => void;
}

export function SystemSheet({ title, closeLabel, onClose, children }: SystemSheetProps) {
  return (
    <SystemDialog variant="sheet" label={title} onCancel={onClose}>
      <header>
        <h2>{title}</h2>
        <button onClick={() => onClose()}>{closeLabel}</button>
      </header>
      {children}
    </SystemDialog>
  );
}

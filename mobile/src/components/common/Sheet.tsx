import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  accessibilityLabel: string;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet above the navigator. It is a portal and not a Modal, because iOS cannot present a
 * share sheet, a photo picker or a second Modal while a Modal is closing.
 */
export function Sheet({ children, ...panelProps }: SheetProps) {
  const { isOpen, onClose } = panelProps;
  const isScreenFocused = useIsFocused();
  // The last content of the open sheet stays mounted during the exit animation.
  const [content, setContent] = useState<ReactNode>(null);
  const clearContent = useCallback(() => setContent(null), []);
  if (isOpen && content !== children) setContent(children);

  useEffect(() => {
    if (isOpen && !isScreenFocused) onClose();
  }, [isOpen, isScreenFocused, onClose]);

  if (content === null) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} onExited={clearContent}>
        {content}
      </SheetPanel>
    </Portal>
  );
}

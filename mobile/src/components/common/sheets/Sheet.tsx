import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { Fragment, useCallback, useEffect, useState, type ReactNode } from 'react';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** Returns how many times `isOpen` has changed to true. */
function useOpenCount(isOpen: boolean): number {
  const [{ wasOpen, openCount }, setState] = useState({ wasOpen: isOpen, openCount: 0 });
  if (isOpen !== wasOpen)
    setState({ wasOpen: isOpen, openCount: isOpen ? openCount + 1 : openCount });
  return openCount;
}

/**
 * A bottom sheet above the navigator. It is a portal and not a Modal, because iOS cannot present a
 * share sheet, a photo picker or a second Modal while a Modal is closing.
 */
export function Sheet({ children, ...panelProps }: SheetProps) {
  const { isOpen, onClose } = panelProps;
  const isScreenFocused = useIsFocused();
  // As a key, this resets the content of a sheet that reopens during its exit animation.
  const openCount = useOpenCount(isOpen);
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
        <Fragment key={openCount}>{content}</Fragment>
      </SheetPanel>
    </Portal>
  );
}

import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../../hooks/useBackButton';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useSheetRegistration } from './SheetHost';

interface MenuOverlayProps {
  closeLabel: string;
  onClose: () => void;
  /** The menu, positioned in window coordinates. */
  children: ReactNode;
}

/** Shows a menu above the screen, which receives neither taps nor screen reader focus meanwhile. */
export function MenuOverlay({ closeLabel, onClose, children }: MenuOverlayProps) {
  const isScreenActive = useIsScreenActive();

  useBackButton(true, onClose);
  useSheetRegistration(true);
  useEffect(() => {
    if (!isScreenActive) onClose();
  }, [isScreenActive, onClose]);

  return (
    <Portal>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={closeLabel}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Portal>
  );
}

import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { Unsubscribe } from '../../../services/deviceServices';

const SheetHostContext = createContext<(() => Unsubscribe) | null>(null);
SheetHostContext.displayName = 'SheetHostContext';

/** Renders sheets above `children`, which it hides from TalkBack because Android has no modal view. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerOpenSheet}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
          testID="screens"
        >
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

/** Reports a sheet to the SheetHost while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const registerOpenSheet = useRequiredContext(SheetHostContext);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen, registerOpenSheet]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

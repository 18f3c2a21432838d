import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemDrawer, type ItemDrawerProps } from './drawer/ItemDrawer';

interface ChatBodyProps extends ItemDrawerProps {
  /** The timeline and the composer. */
  children: ReactNode;
}

/** The area under the scene. The drawer stays inside it, and therefore cannot hide the scene. */
export function ChatBody({ children, ...drawerProps }: ChatBodyProps) {
  const hasDrawer = !drawerProps.details.isReadOnly;

  return (
    <View style={styles.body}>
      <View aria-hidden={hasDrawer && drawerProps.inputPanel.type === 'drawer'} style={styles.body}>
        {children}
      </View>
      {hasDrawer && <ItemDrawer {...drawerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});

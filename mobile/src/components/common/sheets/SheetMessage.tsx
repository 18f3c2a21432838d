import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { IllustratedMessage, type IllustratedMessageProps } from '../states/IllustratedMessage';

interface SheetMessageProps extends IllustratedMessageProps {
  /** The controls under the text. */
  children: ReactNode;
}

/** The standard content of a Sheet that asks or announces something. */
export function SheetMessage({ children, ...messageProps }: SheetMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <IllustratedMessage {...messageProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  text: { marginBottom: spacing.md },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { spacing } from '../../../theme/tokens';
import { IllustratedMessage, type IllustratedMessageProps } from './IllustratedMessage';

interface StateMessageProps extends Required<IllustratedMessageProps> {
  /** The buttons under the text. */
  children?: ReactNode;
}

/** The centered layout of an empty, error or permission state. It scrolls on a small screen. */
export function StateMessage({ children, ...messageProps }: StateMessageProps) {
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <IllustratedMessage {...messageProps} />
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  buttons: { minWidth: 150, gap: spacing.xs, marginTop: spacing.md },
});

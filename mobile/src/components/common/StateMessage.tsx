import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons under the text. */
  children?: ReactNode;
}

/** The centered layout of an empty, error or permission state. It scrolls on a small screen. */
export function StateMessage({ illustration, title, message, children }: StateMessageProps) {
  const paddingBottom = useBottomClearance();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {illustration}
      <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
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
  title: { marginTop: spacing.xs },
  buttons: { minWidth: 150, gap: spacing.xs, marginTop: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SheetMessageProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The controls under the text. */
  children: ReactNode;
}

/** The standard content of a Sheet that asks or announces something. */
export function SheetMessage({ illustration, title, message, children }: SheetMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        {illustration}
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  text: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
});

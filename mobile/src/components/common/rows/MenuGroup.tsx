import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';
import { RowCard } from './RowCard';

interface MenuGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A RowCard with the side margins of a screen. */
export function MenuGroup({ title, footnote, children }: MenuGroupProps) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.caption}>
          {title}
        </AppText>
      )}
      <RowCard>{children}</RowCard>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginHorizontal: spacing.lg },
  caption: { paddingHorizontal: spacing.xs },
});

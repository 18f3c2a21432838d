import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface MenuGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A rounded card of rows. */
export function MenuGroup({ title, footnote, children }: MenuGroupProps) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>{children}</View>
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
  card: {
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.cardBackground,
  },
});

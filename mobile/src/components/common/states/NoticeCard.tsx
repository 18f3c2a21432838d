import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

interface NoticeCardProps {
  role: 'alert' | 'status';
  icon: ReactNode;
  title: string;
  text: string | null;
  style: StyleProp<ViewStyle>;
}

export function NoticeCard({ role, icon, title, text, style }: NoticeCardProps) {
  return (
    <View accessible role={role} style={[styles.card, style]}>
      {icon}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {text !== null && (
          <AppText variant="caption" color="textSecondary">
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.cardBackground,
  },
  text: { flex: 1, gap: 2 },
});

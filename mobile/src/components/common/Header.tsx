import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface HeaderProps {
  title?: string;
  titleVariant?: 'title' | 'heading';
  leading?: ReactNode;
  /** The trailing controls. */
  children?: ReactNode;
}

export function Header({ title, titleVariant = 'title', leading, children }: HeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});

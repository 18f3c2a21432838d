import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, sizes, spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

interface HeaderProps {
  title?: string;
  titleVariant?: 'title' | 'heading';
  /** Replaces `title` with a custom element. */
  titleContent?: ReactNode;
  leading?: ReactNode;
  /** The trailing controls. */
  children?: ReactNode;
}

export function Header({
  title,
  titleVariant = 'title',
  titleContent,
  leading,
  children,
}: HeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.title}>
        {titleContent}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={titleVariant}
            // A single word is truncated, because it would wrap between two letters.
            numberOfLines={title.includes(' ') ? 2 : 1}
            maxFontSizeMultiplier={titleVariant === 'title' ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
          >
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

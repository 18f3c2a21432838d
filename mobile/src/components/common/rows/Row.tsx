import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../typography/AppText';

interface RowProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Trailing content that is part of the row's own touch target. */
  trailing?: ReactNode;
  /** Trailing controls. They are outside the touch target, so that screen readers reach them. */
  controls?: ReactNode;
  /** Makes the row a switch for screen readers. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Adds a chevron, for a row that leads to another screen or app. */
  isLink?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  icon: Icon,
  titleLineCount = Icon ? 2 : 1,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  controls,
  isChecked,
  isDestructive = false,
  isLink = false,
  onPress,
}: RowProps) {
  const titleColor = isDestructive ? 'errorColor' : 'textPrimary';
  const content = (
    <>
      {Icon && <Icon size={sizes.icon} color={colors[titleColor]} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          align="left"
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="textSecondary"
            align="left"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isLink && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'switch'}
          aria-checked={isChecked}
          accessibilityLabel={subtitle === undefined ? title : `${title}, ${subtitle}`}
          onPress={() => onPress()}
          style={styles.content}
          pressedStyle={styles.pressed}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.inputBackground },
  text: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
  },
});

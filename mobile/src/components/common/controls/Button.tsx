import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accentFill', text: 'textPrimary' },
  secondary: { background: 'inputBackground', text: 'textPrimary' },
  raised: { background: 'raisedBackground', text: 'textPrimary' },
  light: { background: 'selectedBackground', text: 'textOnSelected' },
  danger: { background: 'errorFill', text: 'textPrimary' },
  text: { background: 'transparent', text: 'accentText' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

const DISABLED_COLORS = { background: 'cardBackground', text: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  /** For a `label` that is ambiguous without its row, such as "Accept". */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'compact';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  ignoresDoubleTap,
  style,
}: ButtonProps) {
  const { background, text } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      ignoresDoubleTap={ignoresDoubleTap}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.pill, styles[size], { backgroundColor: colors[background] }]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {Icon && <Icon size={isLarge ? 20 : 16} color={colors[text]} />}
          <AppText
            variant={isLarge ? 'bodyStrong' : 'label'}
            color={text}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {isBusy && <ActivityIndicator color={colors[text]} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { borderRadius: radii.full, justifyContent: 'center' },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  compact: { minHeight: 34, paddingHorizontal: 14 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

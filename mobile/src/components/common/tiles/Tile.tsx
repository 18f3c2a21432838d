import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../typography/AppText';

const BORDER_WIDTH = 2;
/** At a larger scale, the longest word of the catalog exceeds the width of a tile. */
const MAX_LABEL_FONT_SCALE = 1.15;
/** The distance from the edge of a tile to its art. */
export const TILE_INSET = BORDER_WIDTH + spacing.xs;

interface TileProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  ignoresDoubleTap?: boolean;
  onPress: () => void;
  /** Shown in the top trailing corner. */
  badge?: ReactNode;
  /** Shown under the label. */
  footer?: ReactNode;
  /** The art. */
  children: ReactNode;
}

export function Tile({
  label,
  accessibilityLabel = label,
  isSelected,
  isDisabled = false,
  ignoresDoubleTap,
  onPress,
  badge,
  footer,
  children,
}: TileProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      ignoresDoubleTap={ignoresDoubleTap}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={isDisabled && styles.disabledArt}>{children}</View>
      <AppText
        variant="tileLabel"
        color={isDisabled ? 'textSecondary' : 'textPrimary'}
        align="center"
        // A single word is truncated, because it would wrap between two letters.
        numberOfLines={label.includes(' ') ? 2 : 1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {footer}
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.xs,
    paddingBottom: 6,
    borderRadius: radii.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  selectedTile: { borderColor: colors.accentColor, backgroundColor: colors.accentBackground },
  disabledArt: { opacity: 0.3 },
  label: { flexGrow: 1, alignSelf: 'stretch', marginTop: 2 },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

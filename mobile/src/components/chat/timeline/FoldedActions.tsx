import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { findItem } from '@poppet/core';
import { Image } from 'expo-image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { formatClockTime } from '../../../text/timeText';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';

const MAX_ICON_COUNT = 4;

interface FoldedActionsProps {
  /** Newest first. */
  events: TimelineEvent[];
  onUnfold: () => void;
}

export function FoldedActions({ events, onUnfold }: FoldedActionsProps) {
  const itemIds = [...new Set(events.flatMap(({ itemId }) => itemId ?? []))];
  const names = itemIds.map(itemId => findItem(itemId)?.name).join(', ');

  return (
    <Touchable
      accessibilityLabel={`${events.length} actions: ${names}. Show all`}
      onPress={onUnfold}
      style={styles.pill}
    >
      <View style={styles.icons}>
        {itemIds
          .slice(0, MAX_ICON_COUNT)
          .reverse()
          .map(itemId => (
            <Image key={itemId} source={getItemIcon(itemId)} style={styles.icon} />
          ))}
      </View>
      <AppText variant="label">{events.length} actions</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatClockTime(events[0]?.createdAt ?? 0)}
      </AppText>
      <ChevronDown size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
  icons: { flexDirection: 'row' },
  icon: { width: 24, height: 24 },
});

import { getUtcDayStartMs, listDailyFreeItems, type Avatar, type CatalogItem } from '@poppet/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectFreeItemDay } from '../../state/ownership/dailyFreeSelectors';
import { formatClockTime } from '../../text/timeText';
import { colors, radii, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';
import { ItemArt } from './ItemArt';

const ART_SIZE = 58;
/** Below this width, a name beside the art would break between two letters. */
const MIN_WIDTH_FOR_ROWS = 360;

interface DailyFreeCardsProps {
  avatar: Avatar;
  onSelect: (item: CatalogItem) => void;
}

export function DailyFreeCards({ avatar, onSelect }: DailyFreeCardsProps) {
  const utcDay = useAppSelector(selectFreeItemDay);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ROWS;

  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong">
          Free today
        </AppText>
        <AppText variant="caption" color="textSecondary">
          New ones at {formatClockTime(getUtcDayStartMs(utcDay + 1))}
        </AppText>
      </View>
      <View style={styles.cards}>
        {listDailyFreeItems(utcDay).map(item => (
          <Touchable
            key={item.id}
            accessibilityLabel={`Free today: ${item.name}`}
            onPress={() => onSelect(item)}
            style={[styles.card, isNarrow && styles.narrowCard]}
          >
            <ItemArt item={item} avatar={avatar} width={ART_SIZE} height={ART_SIZE} />
            <View style={styles.text}>
              <AppText variant="tileLabel" align={isNarrow ? 'center' : 'left'} numberOfLines={2}>
                {item.name}
              </AppText>
              {!isNarrow && (
                <AppText variant="caption" color="accentText">
                  Free {item.kind}
                </AppText>
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  cards: { flexDirection: 'row', gap: 10 },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.accentColor,
    backgroundColor: colors.accentBackground,
  },
  narrowCard: { flexDirection: 'column', gap: spacing.xs },
  text: { flexShrink: 1 },
});

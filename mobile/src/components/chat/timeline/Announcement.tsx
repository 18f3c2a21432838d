import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { Image } from 'expo-image';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { formatClockTime } from '../../../text/timeText';
import { colors, spacing } from '../../../theme/tokens';
import { getTouchTime, Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { describeChatEvent } from '../eventText';
import type { EventViewProps } from './eventViewProps';

/** Extends the line to the size of a touch target. */
const HIT_SLOP = { top: 9, bottom: 9 };

/** A change of mood or place. */
export function Announcement({ event, chat, handlers }: EventViewProps) {
  const icon = event.itemId === null ? undefined : getItemIcon(event.itemId);
  const text = `${describeChatEvent(event, chat)} · ${formatClockTime(event.createdAt)}`;

  return (
    <Touchable
      accessibilityLabel={text}
      hitSlop={HIT_SLOP}
      onPress={touch => handlers.onTap?.(event, getTouchTime(touch))}
      onLongPress={() => handlers.onOpenMenu?.(event)}
      style={styles.line}
    >
      {event.type === 'place' && <MapPin size={14} color={colors.textSecondary} />}
      {icon !== undefined && <Image source={icon} style={styles.icon} />}
      <AppText variant="caption" color="textSecondary" align="center" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: spacing.xs,
  },
  icon: { width: 18, height: 18 },
  text: { flexShrink: 1 },
});

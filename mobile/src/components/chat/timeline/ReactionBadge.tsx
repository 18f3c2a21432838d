import { StyleSheet, Text, View } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { isAnnouncement } from './eventRuns';
import type { EventViewProps } from './eventViewProps';

/** How far the badge reaches below its bubble. */
export const BADGE_OVERHANG = 19;

const HIT_SLOP = { top: 4, bottom: 14, left: 6, right: 6 };

function getAlignment({ event, chat }: EventViewProps) {
  if (isAnnouncement(event)) return styles.center;
  return event.senderId === chat.userId ? styles.own : styles.partner;
}

/** The reactions of both members, on the lower edge of the bubble. A tap opens the event's menu. */
export function ReactionBadge(props: EventViewProps) {
  const { event, chat, handlers } = props;
  const ownEmoji = event.reactions?.[chat.userId];
  const partnerEmoji = event.reactions?.[chat.partnerId];

  const descriptions = [
    partnerEmoji && `${chat.partner.displayName} reacted with ${partnerEmoji}`,
    ownEmoji && `You reacted with ${ownEmoji}`,
  ];
  const emojis = ownEmoji === partnerEmoji ? [ownEmoji, 2] : [partnerEmoji, ownEmoji];

  return (
    <View style={[styles.line, getAlignment(props)]}>
      <Touchable
        accessibilityLabel={descriptions.filter(Boolean).join('. ')}
        hitSlop={HIT_SLOP}
        onPress={() => handlers.onOpenMenu?.(event)}
        style={styles.badge}
      >
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {emojis.filter(Boolean).join(' ')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', marginTop: -7, paddingHorizontal: spacing.sm, pointerEvents: 'box-none' },
  own: { alignItems: 'flex-end' },
  partner: { alignItems: 'flex-start' },
  center: { alignItems: 'center', marginTop: 0 },
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.raisedBackground,
  },
  text: { fontSize: 14, lineHeight: 20, fontWeight: '600', color: colors.textPrimary },
});

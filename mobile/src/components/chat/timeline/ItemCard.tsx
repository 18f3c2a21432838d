import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectHasGift } from '../../../state/ownership/ownershipSelectors';
import { colors, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { getTouchTime, Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { ItemThumbnail } from '../../scene/ItemThumbnail';
import { describeChatEvent, getDisplayedText } from '../eventText';
import type { EventViewProps } from './eventViewProps';
import { getCornerStyle } from './getCornerStyle';

const ACTION_ART_SIZE = { width: 74, height: 62 };
const GIFT_ART_SIZE = { width: 48, height: 62 };

/** An action, a gift or the use of a gift. */
export function ItemCard(props: EventViewProps & { itemId: string }) {
  const { event, chat, handlers, itemId } = props;
  const isOwn = event.senderId === chat.userId;
  const sentence = describeChatEvent(event, chat);
  const isUsable = useAppSelector(
    state =>
      event.giftTo === chat.userId &&
      chat.status === 'active' &&
      selectHasGift(state, itemId, event.clientId),
  );
  const isFailed = event.delivery.status === 'failed';
  const hintColor = isOwn ? 'accentText' : 'textSecondary';

  return (
    <View
      style={[
        styles.card,
        isUsable && (event.body === null ? styles.usableCard : styles.wideCard),
        isOwn && styles.ownCard,
        getCornerStyle(props),
      ]}
    >
      <Touchable
        accessibilityLabel={`${sentence}. ${isFailed ? 'Retry' : 'Replay'}`}
        onPress={touch => {
          if (isFailed) return handlers.onRetry?.(event);
          handlers.onReplay(event);
          handlers.onTap?.(event, getTouchTime(touch));
        }}
        onLongPress={() => handlers.onOpenMenu?.(event)}
        style={styles.content}
      >
        <ItemThumbnail
          itemId={itemId}
          avatar={chat.userAvatar}
          partnerAvatar={chat.partner.avatar}
          isReceived={!isOwn}
          {...(event.type === 'action' ? ACTION_ART_SIZE : GIFT_ART_SIZE)}
        />
        <View style={styles.text}>
          <AppText variant="label">{describeChatEvent({ ...event, body: null }, chat)}</AppText>
          {event.body !== null && (
            <AppText style={styles.note}>“{getDisplayedText(event.body, chat)}”</AppText>
          )}
          {!isFailed && (
            <View style={styles.hint}>
              {!isUsable && <RotateCcw size={12} color={colors[hintColor]} />}
              <AppText variant="caption" color={hintColor} style={styles.text}>
                {isUsable ? 'In your Inventory' : 'Tap to replay'}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      {isUsable && (
        <Button
          label="Use"
          variant={isOwn ? 'primary' : 'raised'}
          size="compact"
          ignoresDoubleTap
          onPress={() => handlers.onSendItem({ type: 'gift_use', itemId, giftId: event.clientId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '76%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    backgroundColor: colors.cardBackground,
  },
  // Fits the Use button, and leaves room for the time in a window of 390 points or more.
  usableCard: { minWidth: 250, maxWidth: '81%' },
  wideCard: { maxWidth: '100%' },
  ownCard: { backgroundColor: colors.accentBackground },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 5,
  },
  text: { flexShrink: 1 },
  note: { marginVertical: 2 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 1 },
});

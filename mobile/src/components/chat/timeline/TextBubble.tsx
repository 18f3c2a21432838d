import { Linking, StyleSheet, Text } from 'react-native';
import { useToast } from '../../../hooks/useToast';
import { colors, MAX_FONT_SCALE, sizes, spacing, typography } from '../../../theme/tokens';
import { getTouchTime, Touchable } from '../../common/controls/Touchable';
import { getDisplayedText } from '../eventText';
import type { EventViewProps } from './eventViewProps';
import { getCornerStyle } from './getCornerStyle';
import { splitLinks } from './splitLinks';

/** In UTF-16 units. A longer row of emojis would fill the timeline at the large size. */
const MAX_LARGE_EMOJI_LENGTH = 36;
/** Extends a bubble of one line to the size of a touch target. */
const HIT_SLOP = { top: 4, bottom: 3 };

export function TextBubble(props: EventViewProps) {
  const { event, chat, handlers } = props;
  const isOwn = event.senderId === chat.userId;
  const text = getDisplayedText(event.body ?? '', chat);
  const parts = chat.isMatch ? [{ text, url: null }] : splitLinks(text);
  const isLargeEmoji = event.type === 'emoji' && text.length <= MAX_LARGE_EMOJI_LENGTH;
  const openMenu = () => handlers.onOpenMenu?.(event);
  const { showErrorText } = useToast();
  const openLink = (url: string) =>
    Linking.openURL(url).catch(() => showErrorText("Couldn't open that link."));
  // A screen reader treats the bubble as one element, and cannot focus a link inside it.
  const linkActions = parts.flatMap(part =>
    part.url === null ? [] : { name: part.url, label: `Open ${part.text}` },
  );

  return (
    <Touchable
      accessibilityLabel={`${isOwn ? 'You' : chat.partner.displayName}: ${text}`}
      onPress={touch =>
        event.delivery.status === 'failed'
          ? handlers.onRetry?.(event)
          : handlers.onTap?.(event, getTouchTime(touch))
      }
      onLongPress={openMenu}
      hitSlop={HIT_SLOP}
      accessibilityActions={linkActions}
      onAccessibilityAction={({ nativeEvent }) => openLink(nativeEvent.actionName)}
      style={
        isLargeEmoji
          ? styles.emojiBox
          : [
              styles.bubble,
              isOwn && styles.ownBubble,
              event.type === 'photo' && styles.caption,
              getCornerStyle(props),
            ]
      }
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isLargeEmoji ? styles.emoji : styles.text}
      >
        {parts.map(({ text: partText, url }, index) =>
          url === null ? (
            partText
          ) : (
            <Text
              key={index}
              role="link"
              onPress={() => openLink(url)}
              onLongPress={openMenu}
              style={styles.link}
            >
              {partText}
            </Text>
          ),
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.touchTarget,
    maxWidth: '76%',
    paddingHorizontal: 14,
    backgroundColor: colors.inputBackground,
  },
  caption: { maxWidth: '100%' },
  ownBubble: { backgroundColor: colors.accentFill },
  text: {
    ...typography.body,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    // Stacked combining marks would cover other rows. Clipping the rounded bubble would need a mask.
    overflow: 'hidden',
  },
  link: { textDecorationLine: 'underline' },
  emojiBox: { maxWidth: '76%' },
  emoji: { fontSize: 42, lineHeight: 54, color: colors.textPrimary },
});

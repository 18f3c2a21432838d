import { StyleSheet, Text, View } from 'react-native';
import type { Quote } from '../../../state/timeline/quotes';
import { colors, MAX_FONT_SCALE, spacing, typography } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { getQuoteText } from '../eventText';
import type { EventViewProps } from './eventViewProps';

/** Extends a quote of one line to the size of a touch target. */
const HIT_SLOP = { top: 11, bottom: 2 };

/** The original of a reply, above its bubble. */
export function ReplyQuote({ event, chat, handlers, quote }: EventViewProps & { quote: Quote }) {
  const isOwn = event.senderId === chat.userId;
  const original = typeof quote === 'string' ? null : quote;
  const text = getQuoteText(quote, chat);
  // The sentence that describes a gift or an event without a body names its sender.
  const name =
    original?.body &&
    original.type !== 'gift' &&
    (original.senderId === chat.userId ? 'You' : chat.partner.displayName);

  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      <Touchable
        accessibilityLabel={`Reply to: ${name ? `${name}: ` : ''}${text}`}
        disabled={!original}
        hitSlop={HIT_SLOP}
        onPress={() => original && handlers.onOpenQuote?.(original)}
        style={styles.quote}
      >
        <Text numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {name && <Text style={styles.name}>{name}: </Text>}
          {text}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', alignItems: 'flex-start', marginTop: spacing.xs, marginBottom: 2 },
  ownLine: { alignItems: 'flex-end' },
  quote: {
    maxWidth: '76%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderColor,
    backgroundColor: colors.sheetBackground,
  },
  text: { ...typography.tileLabel, fontWeight: '400', color: colors.textSecondary },
  name: { fontWeight: '600', color: colors.accentText },
});

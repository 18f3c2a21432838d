import type { Speech } from '@poppet/animation/content/playback/speech';
import { StyleSheet, Text, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { colors, spacing, typography } from '../../../theme/tokens';
import { Bubble, type BubblePlacement } from './Bubble';
import { TypingDot } from './TypingDot';

const DOT_INDEXES = [0, 1, 2];

/** Larger text would cover the faces, and the timeline shows the same message at full size. */
const MAX_BUBBLE_FONT_SCALE = 1.15;

interface SpeechBubbleProps extends BubblePlacement {
  speech: Speech | null;
  isTyping: boolean;
  clock: SharedValue<number>;
}

export function SpeechBubble({ speech, isTyping, clock, ...placement }: SpeechBubbleProps) {
  if (speech) {
    return (
      <Bubble key={speech.sequenceNumber} {...placement} displayMs={speech.displayMs}>
        <Text style={styles.text} numberOfLines={2} maxFontSizeMultiplier={MAX_BUBBLE_FONT_SCALE}>
          {speech.text}
        </Text>
      </Bubble>
    );
  }
  if (!isTyping) return null;
  return (
    <Bubble {...placement}>
      <View style={styles.dots} testID="typing-indicator">
        {DOT_INDEXES.map(index => (
          <TypingDot key={index} index={index} clock={clock} />
        ))}
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  text: { ...typography.label, color: colors.textOnSelected, textAlign: 'center' },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: typography.label.lineHeight,
  },
});

import { isMessageType } from '@poppet/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { ERROR_TEXT } from '../../../text/errorText';
import { colors, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import type { EventViewProps } from './eventViewProps';

export function FailureNote({ event, chat, handlers }: EventViewProps) {
  const { delivery } = event;
  if (delivery.status !== 'failed') return null;

  // A read-only chat shows its own notice, and the reason is outdated once the chat reopens.
  const hasReason = delivery.isRefused && delivery.errorCode !== 'conversation_read_only';
  const reason = hasReason ? ERROR_TEXT[delivery.errorCode] : 'Not sent.';
  const text = chat.status === 'read_only' ? 'Not sent.' : `${reason} Tap to retry.`;
  return (
    <View style={styles.line}>
      <Touchable
        accessibilityLabel={text}
        hitSlop={spacing.sm}
        onPress={() => handlers.onRetry?.(event)}
        style={styles.reason}
      >
        <CircleAlert size={14} color={colors.errorColor} />
        <AppText variant="caption" color="errorColor" style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      {(delivery.isRefused || isMessageType(event.type)) && (
        <Button
          label="Discard"
          variant="secondary"
          size="compact"
          onPress={() => handlers.onDiscard?.(event)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  reason: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5, paddingVertical: 6 },
  text: { flexShrink: 1 },
});

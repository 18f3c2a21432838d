import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { getVoiceFileName } from '../../../state/timeline/voiceDownloads';
import { colors, spacing } from '../../../theme/tokens';
import { getTouchTime, Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { VoiceControls } from '../voice/VoiceControls';
import type { EventViewProps } from './eventViewProps';
import { getCornerStyle } from './getCornerStyle';
import { PlaceholderBubble } from './PlaceholderBubble';

const WIDTH_RATIO = 0.62;
const MAX_WIDTH = 244;

export function VoiceBubble(props: EventViewProps) {
  const { event, chat, handlers } = props;
  const { downloadCache, fileStore, mediaStore } = useServices();
  const width = Math.min(Math.round(useWindowDimensions().width * WIDTH_RATIO), MAX_WIDTH);
  const [isRevealed, setIsRevealed] = useState(false);

  const { clientId, senderId, voice, fileNames } = event;
  const fileName = fileNames?.[0];
  const url = voice?.url ?? '';
  // Another host would learn the listener's IP address.
  if (!voice || (!fileName && !mediaStore.isOwnUrl(url))) {
    return <PlaceholderBubble text="This voice message isn't available" />;
  }

  const isOwn = senderId === chat.userId;
  const bubbleStyle = [styles.bubble, isOwn && styles.ownBubble, getCornerStyle(props)];
  const { onDoubleTap } = handlers;
  const openMenu = () => handlers.onOpenMenu?.(event);
  const loadUri = async () =>
    fileName
      ? fileStore.getFileUri(fileName)
      : downloadCache.loadFile(url, getVoiceFileName(event));

  if (chat.isMatch && !isOwn && !isRevealed) {
    return (
      <Touchable
        accessibilityLabel="Show covered voice message"
        onPress={() => setIsRevealed(true)}
        onLongPress={openMenu}
        style={[bubbleStyle, styles.cover, { width }]}
      >
        <EyeOff size={20} color={colors.textSecondary} />
        <AppText variant="captionStrong" color="textSecondary" style={styles.coverText}>
          {'Voice from a new match\nTap to show'}
        </AppText>
      </Touchable>
    );
  }
  return (
    // A screen reader focuses the controls, and the play button also opens the menu.
    <Pressable
      accessible={false}
      onPress={touch => handlers.onTap?.(event, getTouchTime(touch))}
      onLongPress={openMenu}
      style={bubbleStyle}
    >
      <VoiceControls
        track={{ ...voice, id: clientId, senderId, loadUri }}
        description={`voice message from ${isOwn ? 'you' : chat.partner.displayName}`}
        width={width}
        onDoubleTap={onDoubleTap && (() => onDoubleTap(event))}
        onLongPress={openMenu}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { minHeight: 52, justifyContent: 'center', backgroundColor: colors.inputBackground },
  ownBubble: { backgroundColor: colors.accentFill },
  cover: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14 },
  coverText: { flex: 1, paddingVertical: spacing.sm },
});

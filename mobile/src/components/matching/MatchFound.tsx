import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { Chat } from '../../state/chats/chat';
import { Glow } from '../common/graphics/Glow';
import { StateMessage } from '../common/states/StateMessage';
import { SoloAvatar, type SoloAvatarHandle } from '../scene/SoloAvatar';

const CELEBRATION_DURATION_MS = 2000;
const AVATAR_HEIGHT_TO_WINDOW_WIDTH = 0.66;

/** Shows the two avatars meeting, and then replaces the screen with their chat. */
export function MatchFound({ chat }: { chat: Chat }) {
  const navigation = useAppNavigation();
  const { hapticsService } = useServices();
  const { width } = useWindowDimensions();
  const isActive = useIsScreenActive();
  const ownAvatar = useOwnAvatar();
  const partnerHandle = useRef<SoloAvatarHandle>(null);
  const ownHandle = useRef<SoloAvatarHandle>(null);
  const height = Math.round(width * AVATAR_HEIGHT_TO_WINDOW_WIDTH);

  useEffect(() => {
    hapticsService.playHaptic('success');
    partnerHandle.current?.playReaction('wave');
    ownHandle.current?.playReaction('cheer');
  }, [hapticsService]);

  // `replace` acts on the top screen, so the timer runs only while that is this screen.
  useEffect(() => {
    if (!isActive) return;
    const openChat = () => navigation.replace('Chat', { conversationId: chat.id });
    const timer = setTimeout(openChat, CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [chat.id, isActive, navigation]);

  return (
    <StateMessage
      illustration={
        <Glow size={width}>
          <View style={styles.avatars}>
            <SoloAvatar
              ref={partnerHandle}
              avatar={chat.partner.avatar}
              height={height}
              isActive={isActive}
            />
            <SoloAvatar
              ref={ownHandle}
              avatar={ownAvatar}
              height={height}
              isActive={isActive}
              isMirrored
            />
          </View>
        </Glow>
      }
      title={`Meet ${chat.partner.displayName}!`}
      message="Opening your chat…"
    />
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
});

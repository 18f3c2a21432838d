import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import type { Chat } from '../../../state/chats/chat';
import { useAppSelector } from '../../../state/hooks';
import { NotificationPermissionGate } from '../../notifications/NotificationPermissionGate';
import { useCurrentPlayback } from '../../scene/useScenePlayer';

/**
 * An invited user starts in a chat and may not visit the tabs, so the chat also requests the
 * notification permission: once the last event is the user's own and no clip is playing.
 */
export function ChatPermissionGate({ chat, player }: { chat: Chat; player: ScenePlayer }) {
  const isAwaitingAnswer = useAppSelector(
    state => state.conversations.entities[chat.id]?.lastEvent?.senderId === chat.userId,
  );
  const isPlaying = useCurrentPlayback(player) !== null;
  return <NotificationPermissionGate isDeferred={!isAwaitingAnswer || isPlaying} />;
}

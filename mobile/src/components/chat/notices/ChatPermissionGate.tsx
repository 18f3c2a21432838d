import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import type { Chat } from '../../../state/chats/chat';
import { useAppSelector } from '../../../state/hooks';
import { NotificationPermissionGate } from '../../notifications/NotificationPermissionGate';
import { useCurrentPlayback } from '../../scene/useScenePlayer';

/** An invitee starts in a chat, which asks once they await an answer and the scene is at rest. */
export function ChatPermissionGate({ chat, player }: { chat: Chat; player: ScenePlayer }) {
  const isAwaitingAnswer = useAppSelector(
    state => state.conversations.entities[chat.id]?.lastEvent?.senderId === chat.userId,
  );
  const isPlaying = useCurrentPlayback(player) !== null;
  return <NotificationPermissionGate isDeferred={!isAwaitingAnswer || isPlaying} />;
}

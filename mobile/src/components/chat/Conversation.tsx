import { useCallback, useMemo } from 'react';
import type { Chat } from '../../state/chats/chat';
import { sendItem, type ItemContent } from '../../state/composer/sendThunks';
import { useAppSelector } from '../../state/hooks';
import { selectIsPartnerTyping } from '../../state/timeline/openChatSlice';
import { selectScenePlace } from '../../state/timeline/placeSelectors';
import type { EventPosition } from '../../state/timeline/viewportSlice';
import { selectOwnMood } from '../../state/user/userSelectors';
import { ChatBody } from './ChatBody';
import { DraftComposer } from './composer/DraftComposer';
import { ConversationHeader } from './ConversationHeader';
import { ChatNotices } from './notices/ChatNotices';
import { ChatPermissionGate } from './notices/ChatPermissionGate';
import { OutboxNotices } from './notices/OutboxNotices';
import { ReadOnlyNotice } from './notices/ReadOnlyNotice';
import { ChatScene } from './scene/ChatScene';
import { toExportedClip } from './scene/toExportedClip';
import { useCompanionId } from './scene/useCompanionId';
import { useEventPlayer } from './scene/useEventPlayer';
import { ConversationTimeline } from './timeline/ConversationTimeline';
import { useInputPanel } from './useInputPanel';
import { useMilestoneCelebration } from './useMilestoneCelebration';
import { useOpenChat } from './useOpenChat';
import { useSendEvent } from './useSendEvent';
import { useChatVoice } from './voice/useChatVoice';
import { VoicePlayerContext } from './voice/useVoicePlayer';

export function Conversation({ chat, jumpTo }: { chat: Chat; jumpTo?: EventPosition }) {
  const { id } = chat;
  const moodId = useAppSelector(selectOwnMood);
  const { placeId, isNight } = useAppSelector(state => selectScenePlace(state, id));
  const isPartnerTyping = useAppSelector(state => selectIsPartnerTyping(state, id));
  const userCompanionId = useCompanionId(id, chat.userId);
  const partnerCompanionId = useCompanionId(id, chat.partnerId);
  const { inputPanel, isDrawerOpen } = useInputPanel();
  const { player, playEvent, playReaction, replayEvent, lastItemEvent } = useEventPlayer(chat);
  const exportedClip = useMemo(
    () => lastItemEvent && toExportedClip(lastItemEvent, chat),
    [chat, lastItemEvent],
  );
  useOpenChat(id, {
    jumpTo,
    onNewEvent: playEvent,
    onReaction: reaction => {
      inputPanel.setSceneCollapsed(false);
      playReaction(reaction);
    },
    onContentRemoved: player.cancel,
    onClose: player.clear,
  });
  useMilestoneCelebration(chat, player, inputPanel.isTyping);

  const { voicePlayer, voice } = useChatVoice(chat);
  const sendEvent = useSendEvent();
  const handleSendItem = useCallback(
    (content: ItemContent) => sendEvent(sendItem(id, content)),
    [id, sendEvent],
  );
  const sharedProps = { chat, inputPanel, placeId, moodId };

  return (
    <VoicePlayerContext value={voicePlayer}>
      <ConversationHeader chat={chat} isPartnerTyping={isPartnerTyping} />
      <ChatScene
        {...sharedProps}
        player={player}
        voice={voice}
        exportedClip={exportedClip}
        isNight={isNight}
        isPartnerTyping={isPartnerTyping}
        userCompanionId={userCompanionId}
        partnerCompanionId={partnerCompanionId}
        onSendItem={handleSendItem}
      />
      <ChatBody
        {...sharedProps}
        isDrawerOpen={isDrawerOpen}
        notices={<ChatNotices chat={chat} />}
        onSendItem={handleSendItem}
      >
        <ConversationTimeline
          chat={chat}
          onSetSceneCollapsed={inputPanel.setSceneCollapsed}
          onReplay={replayEvent}
          onSendItem={handleSendItem}
        />
        {chat.status === 'read_only' ? (
          <ReadOnlyNotice closedReason={chat.closedReason} />
        ) : (
          <>
            <OutboxNotices
              conversationId={id}
              isDrawerOpen={isDrawerOpen}
              isTyping={inputPanel.isTyping}
            />
            <DraftComposer
              conversationId={id}
              inputPanel={inputPanel}
              onSendItem={handleSendItem}
            />
          </>
        )}
      </ChatBody>
      <ChatPermissionGate chat={chat} player={player} />
    </VoicePlayerContext>
  );
}

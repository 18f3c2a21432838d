import { useCallback } from 'react';
import type { Chat } from '../../state/chats/chat';
import { useAppSelector } from '../../state/hooks';
import { sendItem, type ItemContent } from '../../state/outbox/sendThunks';
import { selectIsPartnerTyping } from '../../state/timeline/openChatSlice';
import { selectScenePlace } from '../../state/timeline/placeSelectors';
import { selectOwnMood } from '../../state/user/userSelectors';
import { ChatBody } from './ChatBody';
import { DraftComposer } from './composer/DraftComposer';
import { ConversationHeader } from './ConversationHeader';
import { ChatNotices } from './notices/ChatNotices';
import { ReadOnlyNotice } from './notices/ReadOnlyNotice';
import { RetryAllBar } from './notices/RetryAllBar';
import { ChatStage } from './stage/ChatStage';
import { useEventPlayer } from './stage/useEventPlayer';
import { ConversationTimeline } from './timeline/ConversationTimeline';
import { useChatDetails } from './useChatDetails';
import { useInputPanel } from './useInputPanel';
import { useOpenChat } from './useOpenChat';
import { useSendEvent } from './useSendEvent';

export function Conversation({ chat }: { chat: Chat }) {
  const { id } = chat;
  const details = useChatDetails(chat);
  const moodId = useAppSelector(selectOwnMood);
  const { placeId, isNight } = useAppSelector(state => selectScenePlace(state, id));
  const isPartnerTyping = useAppSelector(state => selectIsPartnerTyping(state, id));
  const inputPanel = useInputPanel();
  const { player, playEvent, replayEvent } = useEventPlayer(details);
  useOpenChat(id, { onNewEvent: playEvent, onClose: player.clear });

  const sendEvent = useSendEvent();
  const sendContent = useCallback(
    (content: ItemContent) => sendEvent(sendItem(id, content)),
    [id, sendEvent],
  );
  const sharedProps = { details, inputPanel, placeId, moodId };

  return (
    <>
      <ConversationHeader chat={chat} isPartnerTyping={isPartnerTyping} />
      <ChatStage
        {...sharedProps}
        player={player}
        isNight={isNight}
        partnerMoodId={chat.partner.mood}
        isPartnerTyping={isPartnerTyping}
      />
      <ChatBody
        {...sharedProps}
        notices={<ChatNotices details={details} />}
        onSendItem={sendContent}
      >
        <ConversationTimeline
          conversationId={id}
          details={details}
          onReplay={replayEvent}
          onSendItem={sendContent}
        />
        {details.isReadOnly ? (
          <ReadOnlyNotice closedReason={chat.closedReason} />
        ) : (
          <>
            {!inputPanel.isSceneCollapsed && <RetryAllBar conversationId={id} />}
            <DraftComposer conversationId={id} inputPanel={inputPanel} onSendItem={sendContent} />
          </>
        )}
      </ChatBody>
    </>
  );
}

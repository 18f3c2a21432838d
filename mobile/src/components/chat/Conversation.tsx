import { useAppSelector } from '../../state/hooks';
import { selectIsPartnerTyping } from '../../state/timeline/openChatSlice';
import { selectScenePlace } from '../../state/timeline/placeSelectors';
import { selectOwnMood } from '../../state/user/userSelectors';
import { ChatBody } from './ChatBody';
import { DraftComposer } from './composer/DraftComposer';
import { ConversationHeader } from './ConversationHeader';
import { ChatNotices } from './notices/ChatNotices';
import { ReadOnlyNotice } from './notices/ReadOnlyNotice';
import { RetryAllBar } from './notices/RetryAllBar';
import { ChatScene } from './scene/ChatScene';
import { useEventPlayer } from './scene/useEventPlayer';
import { ConversationTimeline } from './timeline/ConversationTimeline';
import { useChatDetails } from './useChatDetails';
import type { ChatInfo } from './useChatInfo';
import { useInputPanel } from './useInputPanel';
import { useOpenChat } from './useOpenChat';
import { useSendItem } from './useSendItem';

export function Conversation({ chat }: { chat: ChatInfo }) {
  const { id } = chat;
  const details = useChatDetails(chat);
  const moodId = useAppSelector(selectOwnMood);
  const { placeId, isNight } = useAppSelector(state => selectScenePlace(state, id));
  const isPartnerTyping = useAppSelector(state => selectIsPartnerTyping(state, id));
  const inputPanel = useInputPanel();
  const { player, playEvent, replayEvent } = useEventPlayer(details);
  useOpenChat(id, { onNewEvent: playEvent, onClose: player.clear });

  const sendItem = useSendItem(id);
  const sharedProps = { details, inputPanel, placeId, moodId };

  return (
    <>
      <ConversationHeader chat={chat} isPartnerTyping={isPartnerTyping} />
      <ChatScene
        {...sharedProps}
        player={player}
        isNight={isNight}
        partnerMoodId={chat.partner.mood}
        isPartnerTyping={isPartnerTyping}
      />
      <ChatBody {...sharedProps} notices={<ChatNotices details={details} />} onSendItem={sendItem}>
        <ConversationTimeline
          conversationId={id}
          details={details}
          onReplay={replayEvent}
          onSendItem={sendItem}
        />
        {details.isReadOnly ? (
          <ReadOnlyNotice closedReason={chat.closedReason} />
        ) : (
          <>
            {!inputPanel.isSceneCollapsed && <RetryAllBar conversationId={id} />}
            <DraftComposer conversationId={id} inputPanel={inputPanel} onSendItem={sendItem} />
          </>
        )}
      </ChatBody>
    </>
  );
}

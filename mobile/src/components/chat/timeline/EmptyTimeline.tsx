import type { Chat } from '../../../state/chats/chat';
import type { ItemContent } from '../../../state/composer/sendThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { loadingRetried } from '../../../state/sync/listenerErrorsSlice';
import { selectLoadError } from '../../../state/sync/loadStatus';
import { selectTimelineStatus } from '../../../state/timeline/timelineSelectors';
import { ERROR_TEXT } from '../../../text/errorText';
import { Button } from '../../common/controls/Button';
import { ActionChip } from '../ActionChip';
import { TimelineMessage } from './TimelineMessage';
import { TimelineSkeleton } from './TimelineSkeleton';

interface EmptyTimelineProps {
  chat: Chat;
  onSendItem: (content: ItemContent) => void;
}

export function EmptyTimeline({ chat, onSendItem }: EmptyTimelineProps) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectTimelineStatus(state, chat.id));
  const errorCode = useAppSelector(state => selectLoadError(state, 'latestEvents'));

  if (status === 'loading') return <TimelineSkeleton />;
  if (status === 'error') {
    return (
      <TimelineMessage
        title="Couldn't load your messages"
        message={ERROR_TEXT[errorCode ?? 'unknown']}
      >
        <Button label="Try again" size="compact" onPress={() => dispatch(loadingRetried())} />
      </TimelineMessage>
    );
  }
  if (chat.status === 'read_only')
    return <TimelineMessage title="No messages" message="Nothing was sent in this chat." />;
  return (
    <TimelineMessage
      title={`Say hello to ${chat.partner.displayName}`}
      message="Your avatars act out what you send."
    >
      <ActionChip itemId="action_wave" label="Wave hello" onSendItem={onSendItem} />
    </TimelineMessage>
  );
}

import type { Chat } from '../../../state/chats/chat';
import type { ItemContent } from '../../../state/composer/sendThunks';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';

/** A new identity of this object renders every row. */
export interface TimelineHandlers {
  onReplay: (event: TimelineEvent) => void;
  onSendItem: (content: ItemContent) => void;
  /** `timestamp` is that of the touch. Two quick taps react with a heart. */
  onTap?: (event: TimelineEvent, timestamp: number) => void;
  /** For a view that recognizes a double tap itself. */
  onDoubleTap?: (event: TimelineEvent) => void;
  onReply?: (event: TimelineEvent) => void;
  onOpenQuote?: (original: TimelineEvent) => void;
  onOpenMenu?: (event: TimelineEvent) => void;
  onRetry?: (event: TimelineEvent) => void;
  onDiscard?: (event: TimelineEvent) => void;
}

export interface EventViewProps {
  event: TimelineEvent;
  chat: Chat;
  handlers: TimelineHandlers;
  isRunStart: boolean;
  isRunEnd: boolean;
}

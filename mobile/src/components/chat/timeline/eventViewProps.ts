import type { ItemContent } from '../../../state/composer/sendThunks';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import type { ChatDetails } from '../chatDetails';

/** A new identity of this object renders every row. */
export interface TimelineHandlers {
  onReplay: (event: TimelineEvent) => void;
  onSendItem: (content: ItemContent) => void;
  onOpenMenu?: (event: TimelineEvent) => void;
  onRetry?: (event: TimelineEvent) => void;
  onDiscard?: (event: TimelineEvent) => void;
}

export interface EventViewProps {
  event: TimelineEvent;
  details: ChatDetails;
  handlers: TimelineHandlers;
  isRunStart: boolean;
  isRunEnd: boolean;
}

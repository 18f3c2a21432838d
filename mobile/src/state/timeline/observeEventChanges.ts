import type { EventDocument } from '@poppet/core';
import type { Unsubscribe } from '../../services/deviceServices';
import { selectIsForeground } from '../session/sessionSlice';
import type { AppStore } from '../store';
import { selectEventsById } from './timelineSelectors';

export interface Reaction {
  userId: string;
  emoji: string;
}

export interface EventChangeListeners {
  /** The event was unsent, canceled or edited, so no copy of its former content may stay visible. */
  onContentRemoved: (clientId: string) => void;
  onReaction: (reaction: Reaction) => void;
}

function findNewReactions(previous: EventDocument, next: EventDocument): Reaction[] {
  return Object.entries(next.reactions ?? {})
    .filter(([userId, emoji]) => previous.reactions?.[userId] !== emoji)
    .map(([userId, emoji]) => ({ userId, emoji }));
}

/** Reports each change to a loaded event of the conversation, by either member, once. */
export function observeEventChanges(
  store: AppStore,
  conversationId: string,
  { onContentRemoved, onReaction }: EventChangeListeners,
): Unsubscribe {
  let knownEvents = selectEventsById(store.getState(), conversationId);

  return store.subscribe(() => {
    const previousEvents = knownEvents;
    knownEvents = selectEventsById(store.getState(), conversationId);
    if (knownEvents === previousEvents) return;

    for (const [clientId, previous] of previousEvents) {
      const next = knownEvents.get(clientId);
      if (next === previous) continue;
      if (!next || next.deletedAt || next.body !== previous.body) onContentRemoved(clientId);
      if (next && selectIsForeground(store.getState())) {
        findNewReactions(previous, next).forEach(reaction => onReaction(reaction));
      }
    }
  });
}

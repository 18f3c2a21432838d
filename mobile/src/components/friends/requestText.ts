import type { Relationship } from '../../state/friends/friendSelectors';

/** Tells what the buttons of a pending request refer to. */
export const REQUEST_TEXT: Partial<Record<Relationship, string>> = {
  incoming_request: 'Wants to be friends',
  sent_request: 'Friend request sent',
};

import type { Relationship } from '../../state/friends/friendSelectors';

/** The subtitle for a pending or recent request. */
export const REQUEST_TEXT: Partial<Record<Relationship, string>> = {
  incoming_request: 'Friend request',
  sent_request: 'Friend request sent',
  cooldown: 'You asked recently',
};

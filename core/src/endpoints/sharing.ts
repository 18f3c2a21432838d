import type { Avatar } from '../documents/avatar';
import type { EventKey } from '../documents/event';
import type { Empty, Endpoint } from './endpoint';

export interface InviteLink {
  url: string;
  code: string;
}

export interface InvitePreview {
  displayName: string;
  avatar: Avatar | null;
  /** What the inviter is to the caller. A signed-out caller gets `stranger`. */
  relation: 'self' | 'friend' | 'stranger';
}

/** `itemId` identifies the clip if the event is not stored, as for a blocked sender. */
export type EventExport = EventKey & { itemId?: string };

/** A mood gives a sticker. An action, a gift or a place shows the caller with the mascot. */
export interface ItemExport {
  itemId: string;
  placeId?: string;
  night?: boolean;
  /** Shows a gift being handed to the mascot, instead of being used. */
  isHandOver?: boolean;
}

export interface SharingEndpoints {
  /** Creates a new link on each call. */
  getInviteLink: Endpoint<Empty, InviteLink>;
  revokeInviteLinks: Endpoint<Empty>;
  /** Works signed out. `code` is anything in which `findInviteCode` finds one. */
  getInvitePreview: Endpoint<{ code: string }, InvitePreview>;
  acceptInvite: Endpoint<
    { code: string },
    { status: 'accepted'; conversationId: string } | { status: 'pending' }
  >;
  exportClip: Endpoint<EventExport | ItemExport, { url: string }>;
}

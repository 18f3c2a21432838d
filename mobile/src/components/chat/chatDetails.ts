import type { Avatar, EventViewer } from '@poppet/core';
import { maskProfanity } from '../../text/maskProfanity';

/** The fields of a chat that a new event does not change, so that the event renders no other row. */
export interface ChatDetails extends EventViewer {
  avatar: Avatar | null;
  partnerId: string;
  partnerAvatar: Avatar | null;
  isMatch: boolean;
  isReadOnly: boolean;
}

export function getDisplayedText(body: string, { isMatch }: ChatDetails): string {
  return isMatch ? maskProfanity(body) : body;
}

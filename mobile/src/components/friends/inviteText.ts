import type { InviteStatus } from '@poppet/core';

export const INVITE_STATUS_TEXT: Record<InviteStatus, (email: string) => string> = {
  sent: email => `Invite sent to ${email}`,
  pending: () => "They're on Poppet already, so we sent a friend request",
  accepted: () => "They're on Poppet already, and you are friends",
  not_sent: () => "We can't e-mail this address. Share your link instead.",
};

import { replaceReaction, type EndpointRequest } from '@poppet/core';
import type { ServiceContext } from '../context';
import { requireMembership } from './membership';
import { reviseEvent } from './reviseEvent';

/**
 * Leaves the conversation document unchanged, so a reaction affects neither `unread` nor
 * `lastEvent`.
 */
export async function setReaction(
  { database }: ServiceContext,
  userId: string,
  { emoji, revision, ...eventKey }: EndpointRequest<'setReaction'>,
): Promise<void> {
  const membership = await requireMembership(database, userId, eventKey.conversationId);
  await reviseEvent(database, membership, {
    ...eventKey,
    revisionKey: userId,
    revision,
    getChanges: async ({ reactions }) =>
      (reactions?.[userId] ?? null) === emoji
        ? null
        : { reactions: replaceReaction(reactions, userId, emoji) },
  });
}

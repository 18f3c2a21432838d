import {
  type NewEvent,
  AppError,
  findItemOfKind,
  assertBodyLength,
  assertGiftNoteLength,
  isWithinFreePeriod,
  subtractGift,
} from '@poppet/core';
import { selectGiftCount, selectOwnedItemIds } from '../ownership/ownershipSelectors';
import type { RootState } from '../store';
import { getServerTime } from '../timeline/serverClock';

function validateItem(state: RootState, event: NewEvent) {
  const { type, itemId } = event;
  if (itemId === null) return;

  const item = findItemOfKind(type === 'gift_use' ? 'gift' : type, itemId);
  if (!item) throw new AppError('item_not_found', `itemId ${itemId} is not valid for type ${type}`);

  if (item.kind === 'gift') {
    if (!subtractGift(selectGiftCount(state, item.id), event)) {
      throw new AppError('gift_out_of_stock', `quantity of ${item.id} is 0`);
    }
  } else if (
    !selectOwnedItemIds(state).has(item.id) &&
    !isWithinFreePeriod(item.id, getServerTime(state))
  ) {
    throw new AppError('item_not_owned', `the user does not own ${item.id}`);
  }
}

export function assertConversationActive(state: RootState, conversationId: string): void {
  if (state.conversations.entities[conversationId]?.status === 'read_only') {
    throw new AppError('conversation_read_only', `conversation ${conversationId} is read-only`);
  }
}

/** Throws the error that the server would return, before the event is shown or played. */
export function validateEvent(state: RootState, event: NewEvent): void {
  const { conversationId, body } = event;
  assertConversationActive(state, conversationId);
  if (body !== null && event.type === 'gift') assertGiftNoteLength(body);
  if (body !== null) assertBodyLength(body);
  validateItem(state, event);
}

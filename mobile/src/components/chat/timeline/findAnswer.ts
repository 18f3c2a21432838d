import { findItemOfKind, ITEMS_BY_KIND, type ActionItem } from '@poppet/core';

/** Returns the received action if the user owns it, or else an owned action of the same group. */
export function findAnswer(
  receivedItemId: string | null,
  ownedItemIds: ReadonlySet<string>,
): ActionItem | undefined {
  const received = findItemOfKind('action', receivedItemId);
  if (!received || ownedItemIds.has(received.id)) return received;
  return ITEMS_BY_KIND.action.find(
    ({ id, group }) => group === received.group && ownedItemIds.has(id),
  );
}

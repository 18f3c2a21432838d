import { findItem, type EventDocument } from '@poppet/core';
import type { Chat } from '../../../state/chats/chat';
import type { ExportedClip } from '../../share/useClipExport';

export function getThumbnail(
  event: EventDocument,
  itemId: string,
  chat: Chat,
): ExportedClip['thumbnail'] {
  return {
    itemId,
    avatar: chat.userAvatar,
    partnerAvatar: chat.partner.avatar,
    isReceived: event.senderId !== chat.userId,
  };
}

/** Returns null for an event that cannot be shared. A sticker is always of the user's own mood. */
export function toExportedClip(event: EventDocument, chat: Chat): ExportedClip | null {
  const { conversationId, clientId, itemId, type } = event;
  if (chat.status !== 'active' || chat.isMatch || itemId === null || !findItem(itemId)) return null;

  const thumbnail = getThumbnail(event, itemId, chat);
  if (type === 'mood') return thumbnail.isReceived ? null : { request: { itemId }, thumbnail };
  return type === 'place' ? null : { request: { conversationId, clientId, itemId }, thumbnail };
}

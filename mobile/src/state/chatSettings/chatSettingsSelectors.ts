import { applyChatSettingsChange, getClearedUntil, type ChatSettingsFields } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

/** The user's settings of all chats, with the changes that the server does not have yet. */
export const selectChatSettingsFields = createSelector(
  [
    (state: RootState) => state.user.document?.chatSettings,
    (state: RootState) => state.user.document?.mutedConversationIds,
    (state: RootState) => state.user.document?.mutedUntil,
    (state: RootState) => state.chatSettingsChanges,
  ],
  (chatSettings, mutedConversationIds = [], mutedUntil, changes) =>
    changes.reduce<ChatSettingsFields>(
      (fields, { change, queuedAt }) => applyChatSettingsChange(fields, change, queuedAt),
      { chatSettings, mutedConversationIds, mutedUntil },
    ),
);

export function selectClearedUntil(state: RootState, conversationId: string): number {
  return getClearedUntil(selectChatSettingsFields(state), conversationId);
}

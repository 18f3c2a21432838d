import type { ChatSettings, UserDocument } from './documents/user';

const HOUR_MS = 3_600_000;

export const MUTE_OPTIONS = ['off', 'hour', 'eight_hours', 'always'] as const;
export type MuteOption = (typeof MUTE_OPTIONS)[number];

const TIMED_MUTE_DURATIONS_MS: Partial<Record<MuteOption, number>> = {
  hour: HOUR_MS,
  eight_hours: 8 * HOUR_MS,
};

/** A field that is undefined keeps its stored value. */
export interface ChatSettingsChange extends ChatSettings {
  conversationId: string;
  mute?: MuteOption;
}

export type ChatSettingsFields = Pick<
  UserDocument,
  'chatSettings' | 'mutedConversationIds' | 'mutedUntil'
>;

function applyMute(
  fields: ChatSettingsFields,
  conversationId: string,
  mute: MuteOption,
  nowMs: number,
) {
  const otherIds = fields.mutedConversationIds.filter(id => id !== conversationId);
  const otherMutes = Object.entries(fields.mutedUntil ?? {}).filter(
    ([id, endTime]) => id !== conversationId && endTime > nowMs,
  );
  const durationMs = TIMED_MUTE_DURATIONS_MS[mute];
  return {
    mutedConversationIds: mute === 'always' ? [...otherIds, conversationId] : otherIds,
    mutedUntil: {
      ...Object.fromEntries(otherMutes),
      ...(durationMs && { [conversationId]: nowMs + durationMs }),
    },
  };
}

/** Returns the user's fields after `change`. The server stores them, and the app predicts them. */
export function applyChatSettingsChange(
  fields: ChatSettingsFields,
  { conversationId, mute, ...change }: ChatSettingsChange,
  nowMs: number,
): Required<ChatSettingsFields> {
  const { chatSettings = {}, mutedConversationIds, mutedUntil = {} } = fields;
  const previous = chatSettings[conversationId];
  const settings = {
    isPinned: change.isPinned ?? previous?.isPinned ?? false,
    isArchived: change.isArchived ?? previous?.isArchived ?? false,
    clearedUntil: Math.max(change.clearedUntil ?? 0, previous?.clearedUntil ?? 0),
  };
  return {
    chatSettings: { ...chatSettings, [conversationId]: settings },
    mutedConversationIds,
    mutedUntil,
    ...(mute && applyMute(fields, conversationId, mute, nowMs)),
  };
}

/** Returns when the mute ends: 0 for a chat without one, and Infinity for a permanent one. */
export function getMutedUntil(
  { mutedConversationIds, mutedUntil }: ChatSettingsFields,
  conversationId: string,
): number {
  return mutedConversationIds.includes(conversationId)
    ? Infinity
    : (mutedUntil?.[conversationId] ?? 0);
}

/** Returns the time up to which the user has deleted the conversation's events, or 0. */
export function getClearedUntil(
  { chatSettings }: ChatSettingsFields,
  conversationId: string,
): number {
  return chatSettings?.[conversationId]?.clearedUntil ?? 0;
}

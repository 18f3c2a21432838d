import {
  getEventNotificationBody,
  isConversationMuted,
  NOTIFICATION_TEMPLATES,
  type NotificationDocument,
  type NotificationMessage,
  type NotificationSettings,
} from '@poppet/core';
import { selectChat } from '../chats/chatSelectors';
import { conversationsSlice } from '../chats/conversationsSlice';
import { selectIsForeground, selectUserId } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import { selectNotifications } from './notificationSelectors';
import { notificationsSlice } from './notificationsSlice';

type SettingName = keyof NotificationSettings;

function showBanner(api: EffectApi, setting: SettingName, message: NotificationMessage) {
  const state = api.getState();
  const { target } = message;
  if (!selectIsForeground(state) || !state.user.document?.notificationSettings[setting]) return;
  if (target.screen === 'chat' && target.conversationId === selectOpenConversationId(state)) return;
  api.extra.notificationPresenter
    .showBanner(message)
    .catch((error: unknown) => api.extra.errorReporter.reportError('showBanner', error));
}

/** Returns the notification for the conversation's newest event, if the partner sent it. */
function selectEventMessage(
  state: RootState,
  conversationId: string,
): NotificationMessage | undefined {
  const chat = selectChat(state, conversationId);
  const event = state.conversations.entities[conversationId]?.lastEvent;
  const settings = state.user.document?.notificationSettings;
  if (!chat || !settings || event?.senderId !== chat.partnerId) return undefined;

  const partnerName = chat.partner.displayName;
  const viewer = { userId: selectUserId(state), partnerName, isMatch: chat.isMatch, settings };
  return {
    title: partnerName,
    body: getEventNotificationBody(event, viewer),
    target: { screen: 'chat', conversationId },
  };
}

function announceEvent(api: EffectApi, conversationId: string, isLive: boolean) {
  const state = api.getState();
  const user = state.user.document;
  const event = state.conversations.entities[conversationId]?.lastEvent;
  const previousEvent = api.getOriginalState().conversations.entities[conversationId]?.lastEvent;
  if (!user || !event || event === previousEvent) return;
  const message = selectEventMessage(state, conversationId);
  if (!message) return;

  // The event was edited or unsent.
  if (event.clientId === previousEvent?.clientId || event.deletedAt) {
    api.extra.notificationPresenter
      .replaceNotification(message)
      .catch((error: unknown) => api.extra.errorReporter.reportError('replaceNotification', error));
    return;
  }

  const readMark = state.readMarks[conversationId];
  const isNew = event.createdAt > Math.max(previousEvent?.createdAt ?? 0, readMark?.createdAt ?? 0);
  if (isLive && isNew && !isConversationMuted(user, conversationId, event.createdAt)) {
    showBanner(api, 'messages', message);
  }
}

function showNotificationBanner(api: EffectApi, notification: NotificationDocument) {
  const { type, actorProfile, target } = notification;
  if (type === 'gift') return;

  const { setting, body } = NOTIFICATION_TEMPLATES[type];
  showBanner(api, setting, { title: actorProfile.displayName, body, target });
}

/** Only live updates get a banner: a push has announced whatever arrived in the background. */
export function addBannerListeners(startListening: StartListening): void {
  startListening({
    actionCreator: conversationsSlice.updateReceived,
    effect: ({ payload: { kind, documents } }, api) => {
      for (const { id } of documents) announceEvent(api, id, kind === 'live');
    },
  });

  startListening({
    actionCreator: notificationsSlice.updateReceived,
    effect: ({ payload: { kind } }, api) => {
      if (kind !== 'live') return;

      // An old notification also enters the limited query, when a newer one is deleted.
      const knownNotifications = notificationsSlice.selectAll(api.getOriginalState());
      const newestKnownAt = Math.max(0, ...knownNotifications.map(({ createdAt }) => createdAt));
      const newNotifications = selectNotifications(api.getState()).filter(
        ({ createdAt }) => createdAt > newestKnownAt,
      );
      for (const notification of newNotifications) showNotificationBanner(api, notification);
    },
  });
}

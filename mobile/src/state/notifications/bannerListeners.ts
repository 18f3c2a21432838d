import {
  getEventNotificationBody,
  NOTIFICATION_TEMPLATES,
  type NotificationDocument,
  type NotificationMessage,
  type NotificationSettings,
} from '@poppet/core';
import { selectChat } from '../chats/chatSelectors';
import { conversationsSlice } from '../chats/conversationsSlice';
import { selectIsForeground, selectUserId } from '../session/sessionSlice';
import type { EffectApi, StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import { selectNotifications } from './notificationSelectors';
import { notificationsSlice } from './notificationsSlice';

type SettingName = keyof NotificationSettings;

function showBanner(api: EffectApi, setting: SettingName, message: NotificationMessage) {
  const state = api.getState();
  const { target } = message;
  if (!selectIsForeground(state) || !state.user.document?.notificationSettings[setting]) return;
  if (target.screen === 'chat' && target.conversationId === selectOpenConversationId(state)) return;
  api.extra.notificationPresenter.showBanner(message).catch(ignoreFailure);
}

function showEventBanner(api: EffectApi, conversationId: string) {
  const state = api.getState();
  const chat = selectChat(state, conversationId);
  const event = state.conversations.entities[conversationId]?.lastEvent;
  if (!chat || chat.isMuted || event?.senderId !== chat.partnerId || event.deletedAt) return;

  const previousEvent = api.getOriginalState().conversations.entities[conversationId]?.lastEvent;
  const readMark = state.readMarks[conversationId];
  if (event.createdAt <= Math.max(previousEvent?.createdAt ?? 0, readMark?.createdAt ?? 0)) return;

  const partnerName = chat.partner.displayName;
  const settings = state.user.document?.notificationSettings;
  if (!settings) return;
  const viewer = { userId: selectUserId(state), partnerName, isMatch: chat.isMatch, settings };
  showBanner(api, 'messages', {
    title: partnerName,
    body: getEventNotificationBody(event, viewer),
    target: { screen: 'chat', conversationId },
  });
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
      if (kind !== 'live') return;
      for (const { id } of documents) showEventBanner(api, id);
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

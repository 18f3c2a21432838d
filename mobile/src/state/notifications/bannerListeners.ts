import {
  summarizeEvent,
  type NotificationDocument,
  type NotificationMessage,
  type NotificationSettings,
  type NotificationType,
} from '@poppet/core';
import { selectChat } from '../chats/chatSelectors';
import { conversationsSlice } from '../chats/conversationsSlice';
import { selectBlockedUserIds } from '../friends/blockSelectors';
import { selectIsForeground, selectUserId } from '../session/sessionSlice';
import type { EffectApi, StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import { notificationsSlice } from './notificationsSlice';

type SettingName = keyof NotificationSettings;

// A gift has no entry, because its event has a banner already.
const BANNERS_BY_TYPE: Partial<Record<NotificationType, { setting: SettingName; body: string }>> = {
  friend_request: { setting: 'friendRequests', body: 'wants to be your friend' },
  friend_accepted: { setting: 'friendRequests', body: 'accepted your friend request' },
  invite_joined: { setting: 'friendRequests', body: 'joined from your invite' },
  match: { setting: 'matches', body: 'is your new match. Say hi!' },
};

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
  const isStrangerText = chat.isMatch && event.body !== null;
  showBanner(api, 'messages', {
    title: partnerName,
    body: isStrangerText
      ? 'sent you a message'
      : summarizeEvent(event, { userId: selectUserId(state), partnerName }),
    target: { screen: 'chat', conversationId },
  });
}

function showNotificationBanner(api: EffectApi, notification: NotificationDocument) {
  const banner = BANNERS_BY_TYPE[notification.type];
  if (!banner || selectBlockedUserIds(api.getState()).has(notification.actorId)) return;

  const { actorProfile, target } = notification;
  showBanner(api, banner.setting, { title: actorProfile.displayName, body: banner.body, target });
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
    effect: ({ payload: { kind, documents } }, api) => {
      if (kind !== 'live') return;
      // An old notification also enters the limited query, when a newer one is deleted.
      const known = notificationsSlice.selectAll(api.getOriginalState());
      const newestKnownAt = Math.max(0, ...known.map(({ createdAt }) => createdAt));
      for (const notification of documents) {
        if (notification.createdAt > newestKnownAt) showNotificationBanner(api, notification);
      }
    },
  });
}

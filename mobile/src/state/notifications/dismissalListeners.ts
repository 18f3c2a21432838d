import { getPairId, getPushDevices, type NotificationTarget } from '@poppet/core';
import { selectInboxEntries, selectTotalUnreadCount } from '../chats/chatSelectors';
import { conversationsSlice } from '../chats/conversationsSlice';
import { chatSettingsChanged } from '../chatSettings/chatSettingsChangesSlice';
import { blocksSlice } from '../friends/friendSlices';
import { selectIsForeground, selectPushToken } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import { readMarkReported } from '../timeline/readMarksSlice';
import { selectNotifications } from './notificationSelectors';
import { notificationsSlice } from './notificationsSlice';

async function dismissTargets({ extra }: EffectApi, targets: NotificationTarget[]) {
  if (targets.length > 0) await extra.notificationPresenter.dismissNotifications(targets);
}

function dismissChats(api: EffectApi, conversationIds: string[]) {
  return dismissTargets(
    api,
    conversationIds.map(conversationId => ({ screen: 'chat', conversationId })),
  );
}

function selectVisibleConversationId(state: RootState): string | null {
  return selectIsForeground(state) ? selectOpenConversationId(state) : null;
}

/** In the background, pushes set the badge. */
function selectBadgeCount(state: RootState): number | null {
  return selectIsForeground(state) && state.conversations.isLoaded
    ? selectTotalUnreadCount(state)
    : null;
}

/** Dismisses the notifications of read, deleted and blocked chats, and updates the badge count. */
export function addDismissalListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectVisibleConversationId(state) !== selectVisibleConversationId(previousState),
    effect: async (_action, api) => {
      const conversationId = selectVisibleConversationId(api.getState());
      if (conversationId !== null) await dismissChats(api, [conversationId]);
    },
  });

  // This ignores a stored `unreadCount`, which can be older than the notification.
  startListening({
    actionCreator: conversationsSlice.updateReceived,
    effect: ({ payload: { documents } }, api) => {
      const updatedIds = new Set(documents.map(({ id }) => id));
      const dismissibleIds = selectInboxEntries(api.getState())
        .filter(
          ({ chat, unreadCount }) => unreadCount === 0 || chat.closedReason === 'account_deleted',
        )
        .map(({ chat }) => chat.id);
      return dismissChats(
        api,
        dismissibleIds.filter(id => updatedIds.has(id)),
      );
    },
  });

  startListening({
    actionCreator: chatSettingsChanged,
    effect: async ({ payload: { change } }, api) => {
      if (change.clearedUntil) await dismissChats(api, [change.conversationId]);
    },
  });

  startListening({
    actionCreator: blocksSlice.updateReceived,
    effect: ({ payload: { documents } }, api) =>
      dismissChats(
        api,
        documents.map(({ blockerId, blockedId }) => getPairId(blockerId, blockedId)),
      ),
  });

  startListening({
    actionCreator: notificationsSlice.updateReceived,
    effect: async (_action, api) => {
      const hasUnreadRequest = selectNotifications(api.getState()).some(
        ({ target, readAt }) => target.screen === 'friends' && readAt === null,
      );
      if (!hasUnreadRequest) await dismissTargets(api, [{ screen: 'friends' }]);
    },
  });

  startListening({
    actionCreator: readMarkReported,
    effect: async ({ payload: { conversationId, createdAt } }, { getState, extra }) => {
      const user = getState().user.document;
      const ownToken = selectPushToken(getState())?.token;
      if (!user || getPushDevices(user).every(({ token }) => token === ownToken)) return;
      await extra.firebaseClient.callEndpoint('clearNotification', {
        conversationId,
        readUntil: createdAt,
      });
    },
  });

  let badgeCount: number | null = null;
  startListening({
    predicate: (_action, state) => selectBadgeCount(state) !== badgeCount,
    effect: async (_action, { getState, extra }) => {
      badgeCount = selectBadgeCount(getState());
      if (badgeCount !== null) await extra.notificationPresenter.setBadgeCount(badgeCount);
    },
  });
}

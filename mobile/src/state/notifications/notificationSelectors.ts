import { isKnownNotificationType } from '@poppet/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectBlockedUserIds } from '../friends/blockSelectors';
import type { RootState } from '../store';
import { notificationsSlice } from './notificationsSlice';

/** Newest first, without those of blocked users or of an unknown type. */
export const selectNotifications = createSelector(
  [(state: RootState) => notificationsSlice.selectAll(state), selectBlockedUserIds],
  (notifications, blockedUserIds) =>
    notifications
      .filter(({ type, actorId }) => isKnownNotificationType(type) && !blockedUserIds.has(actorId))
      .sort((first, second) => second.createdAt - first.createdAt),
);

export const selectUnreadNotificationIds = createSelector([selectNotifications], notifications =>
  notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id),
);

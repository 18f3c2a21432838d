import { createSelector } from '@reduxjs/toolkit';
import { selectQueuedEvents } from '../outbox/outboxSelectors';
import { selectAuthUser, selectIsActive, selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectLoadStatus, type LoadStatus } from '../sync/loadStatus';
import { compareNewestFirst } from '../timeline/timeline';
import { selectHasProfile, selectUser } from './userSlice';

/** `missing` means that sign-up was interrupted before `createProfile`. `ready` is final. */
export function selectUserStatus(state: RootState): LoadStatus | 'missing' {
  const status = selectLoadStatus(state, 'user');
  return status === 'ready' && !selectHasProfile(state) ? 'missing' : status;
}

/** True while the app is in the foreground and can call the endpoints that need a profile. */
export function selectIsActiveWithProfile(state: RootState): boolean {
  return selectIsActive(state) && selectHasProfile(state) && !selectUser(state).suspension;
}

export function selectOwnDisplayName(state: RootState): string {
  return selectUser(state).displayName;
}

/** Auth has the current address, but the saved user document is available first. */
export function selectOwnEmail(state: RootState): string {
  return selectAuthUser(state)?.email ?? selectUser(state).email;
}

const selectLastSentMoodEvent = createSelector(
  [(state: RootState) => state.timelines, selectUserId],
  (timelines, userId) =>
    timelines
      .flatMap(({ events }) =>
        events.filter(({ type, senderId }) => type === 'mood' && senderId === userId),
      )
      .sort(compareNewestFirst)[0],
);

/** Returns the user's mood, including a change that the user document does not have yet. */
export function selectOwnMood(state: RootState): string | null {
  const unsentMood =
    state.pendingMood ?? selectQueuedEvents(state).findLast(({ type }) => type === 'mood');
  if (unsentMood) return unsentMood.itemId;

  const user = state.user.document;
  const sentEvent = selectLastSentMoodEvent(state);
  if (sentEvent && sentEvent.createdAt > (user?.moodUpdatedAt ?? 0)) return sentEvent.itemId;
  return user?.mood ?? null;
}

import { AppError, assertBodyLength, isEditWindowOpen, type EventKey } from '@poppet/core';
import { getRevisionKey, type ChangeContent } from '../outbox/eventChange';
import { changeQueued } from '../outbox/eventChangesSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { getServerTime } from '../timeline/serverClock';
import type { TimelineEvent } from '../timeline/timelineEvent';
import { selectEventsById } from '../timeline/timelineSelectors';
import { composerModeChanged, selectComposerMode } from './composerModesSlice';
import { assertConversationActive } from './validateEvent';

function selectEvent(state: RootState, { conversationId, clientId }: EventKey) {
  return selectEventsById(state, conversationId).get(clientId);
}

/**
 * Returns the server's time, which also outranks earlier changes that this phone has not received.
 * The known revision is the lower bound, because the estimate of that time can be too early.
 */
function getNextRevision(state: RootState, eventKey: EventKey, type: 'edit' | 'reaction') {
  const revisionKey = getRevisionKey({ type, userId: selectUserId(state) });
  const knownRevision = selectEvent(state, eventKey)?.revisions?.[revisionKey] ?? 0;
  return Math.max(Math.round(getServerTime(state)), knownRevision + 1);
}

function queueChange(
  { conversationId, clientId }: EventKey,
  content: ChangeContent,
): AppThunk<void> {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    dispatch(changeQueued({ ...content, conversationId, clientId, userId, queuedAt: Date.now() }));
  };
}

/** Decides whether to offer Edit. The server decides whether an edit is in time. */
export function selectCanEdit(state: RootState, event: TimelineEvent): boolean {
  const isText = event.type === 'text' || event.type === 'emoji';
  if (!isText || event.deletedAt || event.senderId !== selectUserId(state)) return false;
  return (
    event.delivery.status !== 'sent' || isEditWindowOpen(event.createdAt, getServerTime(state))
  );
}

// Each thunk below resolves when its change is queued, and rejects if the change is not valid.

/** Removes the content of a sent message, or the note of a gift, for both members. */
export function unsendEvent(eventKey: EventKey): AppThunk {
  return async dispatch => dispatch(queueChange(eventKey, { type: 'unsend' }));
}

/** A null `emoji` removes the user's reaction. */
export function setReaction(eventKey: EventKey, emoji: string | null): AppThunk {
  return async (dispatch, getState) => {
    assertConversationActive(getState(), eventKey.conversationId);
    const revision = getNextRevision(getState(), eventKey, 'reaction');
    dispatch(queueChange(eventKey, { type: 'reaction', emoji, revision }));
  };
}

/** Ends the composer's edit, and queues its text unless it is unchanged. */
export function saveEdit(conversationId: string): AppThunk {
  return async (dispatch, getState) => {
    const mode = selectComposerMode(getState(), conversationId);
    if (mode?.type !== 'edit' || mode.text.trim() === '') return;

    const body = mode.text.trim();
    const eventKey = { conversationId, clientId: mode.clientId };
    const event = selectEvent(getState(), eventKey);
    assertConversationActive(getState(), conversationId);
    assertBodyLength(body);
    if (!event || event.deletedAt) {
      throw new AppError('event_not_found', `event ${mode.clientId} was deleted during the edit`);
    }

    const revision = getNextRevision(getState(), eventKey, 'edit');
    if (body !== event.body) dispatch(queueChange(eventKey, { type: 'edit', body, revision }));
    dispatch(composerModeChanged({ conversationId, mode: null }));
  };
}

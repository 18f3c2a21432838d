import { AppError, createTextContent, isMessageType, type EventFields } from '@poppet/core';
import { v4 as createUuid } from 'uuid';
import type { LocalPhoto } from '../../services/deviceServices';
import { createEvent } from '../outbox/createEvent';
import type { OutboxEntry } from '../outbox/outboxEntry';
import { eventQueued } from '../outbox/outboxSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { ignoreFailure } from '../sync/failures';
import { selectComposerMode } from './composerModesSlice';
import { draftChanged, selectDraft } from './draftsSlice';
import { validateEvent } from './validateEvent';

const PHOTO_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

export type ItemContent = Extract<EventFields, { itemId: string }>;

/** A message or an action answers the event that the composer quotes. */
function selectReplyFields(state: RootState, conversationId: string, { type }: EventFields) {
  const mode = selectComposerMode(state, conversationId);
  const canReply = isMessageType(type) || type === 'action';
  return mode?.type === 'reply' && canReply ? { replyToId: mode.clientId } : {};
}

function queueEvent(
  conversationId: string,
  content: EventFields,
  photoFile: OutboxEntry['photoFile'] = null,
): AppThunk<void> {
  return (dispatch, getState) => {
    const event = {
      ...createEvent(conversationId, selectUserId(getState()), content),
      ...selectReplyFields(getState(), conversationId, content),
    };
    validateEvent(getState(), event);

    const delivery = { status: 'queued', failureCount: 0 } as const;
    dispatch(
      eventQueued({ event, photoFile, delivery, queuedAt: Date.now(), isUnattempted: true }),
    );
  };
}

// Each thunk below resolves when its event is queued, and rejects if the event is not valid.

/** Reads and clears the draft synchronously, so that a second tap finds nothing to send. */
export function sendDraft(conversationId: string): AppThunk {
  return async (dispatch, getState) => {
    const body = selectDraft(getState(), conversationId).trim();
    if (body === '') return;

    dispatch(queueEvent(conversationId, createTextContent(body)));
    dispatch(draftChanged({ conversationId, text: '' }));
  };
}

export function sendText(conversationId: string, body: string): AppThunk {
  return async dispatch => dispatch(queueEvent(conversationId, createTextContent(body)));
}

export function sendItem(conversationId: string, content: ItemContent): AppThunk {
  return async dispatch => dispatch(queueEvent(conversationId, content));
}

export function sendPhoto(conversationId: string, photo: LocalPhoto): AppThunk {
  return async (dispatch, _getState, { fileStore }) => {
    const photoFile = { name: `${createUuid()}.${PHOTO_EXTENSIONS[photo.mime]}`, mime: photo.mime };
    const photoAspectRatio = photo.width / photo.height;
    try {
      await fileStore.saveFile(photo.uri, photoFile.name);
      dispatch(
        queueEvent(
          conversationId,
          { type: 'photo', photoUrl: null, photoAspectRatio, body: null },
          photoFile,
        ),
      );
    } catch (error) {
      await fileStore.deleteFile(photoFile.name).catch(ignoreFailure);
      throw error instanceof AppError ? error : new AppError('photo_unreadable', String(error));
    }
  };
}

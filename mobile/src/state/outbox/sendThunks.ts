import { AppError, type EventContent } from '@poppet/core';
import { v4 as createUuid } from 'uuid';
import type { NewEvent } from '../../api/firebaseClient';
import type { LocalPhoto } from '../../services/deviceServices';
import { draftChanged, selectDraft } from '../composer/draftsSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { ignoreFailure } from '../sync/failures';
import { isEmojiOnly } from './isEmojiOnly';
import type { OutboxEntry } from './outboxEntry';
import { eventQueued } from './outboxSlice';
import { validateEvent } from './validateEvent';

const PHOTO_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };
const EMPTY_CONTENT = {
  body: null,
  itemId: null,
  giftTo: null,
  photoUrl: null,
  photoAspectRatio: null,
};

export type ItemContent =
  | { type: 'action' | 'mood' | 'place' | 'gift_use'; itemId: string }
  | { type: 'gift'; itemId: string; giftTo: string };

function queueEvent(
  conversationId: string,
  content: Pick<EventContent, 'type'> & Partial<EventContent>,
  photoFile: OutboxEntry['photoFile'] = null,
): AppThunk<void> {
  return (dispatch, getState) => {
    const event: NewEvent = {
      ...EMPTY_CONTENT,
      ...content,
      conversationId,
      clientId: createUuid(),
      senderId: selectUserId(getState()),
      night: content.type === 'place' ? null : false,
    };
    validateEvent(getState(), event);

    const delivery = { status: 'queued', failureCount: 0 } as const;
    dispatch(eventQueued({ event, photoFile, delivery, queuedAt: Date.now() }));
  };
}

// Each thunk below resolves when its event is queued, and rejects if the event is not valid.

/** Reads and clears the draft synchronously, so that a second tap finds nothing to send. */
export function sendDraft(conversationId: string): AppThunk {
  return async (dispatch, getState) => {
    const body = selectDraft(getState(), conversationId).trim();
    if (body === '') return;

    dispatch(queueEvent(conversationId, { type: isEmojiOnly(body) ? 'emoji' : 'text', body }));
    dispatch(draftChanged({ conversationId, text: '' }));
  };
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
      dispatch(queueEvent(conversationId, { type: 'photo', photoAspectRatio }, photoFile));
    } catch (error) {
      await fileStore.deleteFile(photoFile.name).catch(ignoreFailure);
      throw error instanceof AppError ? error : new AppError('photo_unreadable', String(error));
    }
  };
}

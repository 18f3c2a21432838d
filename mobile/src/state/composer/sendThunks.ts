import { AppError, createTextContent, isMessageType, type EventFields } from '@poppet/core';
import { v4 as createUuid } from 'uuid';
import type { LocalPhoto } from '../../services/deviceServices';
import { createEvent } from '../outbox/createEvent';
import type { OutboxFile } from '../outbox/outboxEntry';
import { deleteLocalFiles } from '../outbox/outboxFiles';
import { eventQueued } from '../outbox/outboxSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { selectComposerMode } from './composerModesSlice';
import { draftChanged, selectDraft } from './draftsSlice';
import { validateEvent } from './validateEvent';

const PHOTO_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

export type ItemContent = Extract<EventFields, { itemId: string }>;

/** Returns `replyToId` if the composer is in reply mode and `type` is a message or an action. */
function selectReplyFields(state: RootState, conversationId: string, { type }: EventFields) {
  const mode = selectComposerMode(state, conversationId);
  const canReply = isMessageType(type) || type === 'action';
  return mode?.type === 'reply' && canReply ? { replyToId: mode.clientId } : {};
}

export function queueEvent(
  conversationId: string,
  content: EventFields,
  files: OutboxFile[] = [],
): AppThunk<void> {
  return (dispatch, getState) => {
    const event = {
      ...createEvent(conversationId, selectUserId(getState()), content),
      ...selectReplyFields(getState(), conversationId, content),
    };
    validateEvent(getState(), event);

    const delivery = { status: 'queued', failureCount: 0 } as const;
    dispatch(eventQueued({ event, files, delivery, queuedAt: Date.now(), isUnattempted: true }));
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

/** Sends the photos as one event, with the draft as their caption. */
export function sendPhotos(conversationId: string, photos: LocalPhoto[]): AppThunk {
  return async (dispatch, getState, services) => {
    const [firstPhoto] = photos;
    if (!firstPhoto) return;

    const photoAspectRatio = firstPhoto.width / firstPhoto.height;
    const files: OutboxFile[] = [];
    try {
      for (const { uri, mime } of photos) {
        const name = `${createUuid()}.${PHOTO_EXTENSIONS[mime]}`;
        files.push({ name, mime });
        await services.fileStore.saveFile(uri, name);
      }
      const body = selectDraft(getState(), conversationId).trim() || null;
      dispatch(
        queueEvent(
          conversationId,
          { type: 'photo', photoUrl: null, photoAspectRatio, body },
          files,
        ),
      );
      dispatch(draftChanged({ conversationId, text: '' }));
    } catch (error) {
      await deleteLocalFiles(services, files);
      throw error instanceof AppError ? error : new AppError('photo_unreadable', String(error));
    }
  };
}

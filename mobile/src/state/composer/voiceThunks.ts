import { VOICE_MIME_TYPE, type VoiceContent } from '@poppet/core';
import { v4 as createUuid } from 'uuid';
import type { AppThunk } from '../store';
import { queueEvent } from './sendThunks';
import { selectVoiceDraft, voiceDraftRemoved, voiceDraftSaved } from './voiceDraftsSlice';

export function saveVoiceDraft(
  conversationId: string,
  { uri, durationMs, loudness }: Omit<VoiceContent, 'url'> & { uri: string },
): AppThunk {
  return async (dispatch, _getState, { fileStore }) => {
    const fileName = `${createUuid()}.m4a`;
    await fileStore.saveFile(uri, fileName);
    dispatch(voiceDraftSaved({ conversationId, draft: { fileName, durationMs, loudness } }));
  };
}

/** Hands the draft's file to the outbox synchronously, so that a second tap finds nothing to send. */
export function sendVoiceDraft(conversationId: string): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectVoiceDraft(getState(), conversationId);
    if (!draft) return;

    const { fileName, ...recording } = draft;
    const file = { name: fileName, mime: VOICE_MIME_TYPE } as const;
    dispatch(
      queueEvent(conversationId, { type: 'voice', voice: { ...recording, url: null } }, [file]),
    );
    dispatch(voiceDraftRemoved(conversationId));
  };
}

export function discardVoiceDraft(conversationId: string): AppThunk {
  return async (dispatch, getState, { fileStore }) => {
    const draft = selectVoiceDraft(getState(), conversationId);
    dispatch(voiceDraftRemoved(conversationId));
    if (draft) await fileStore.deleteFile(draft.fileName);
  };
}

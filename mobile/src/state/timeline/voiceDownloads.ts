import type { EventDocument, EventKey } from '@poppet/core';
import { changeConfirmed } from '../outbox/eventChangesSlice';
import type { EffectApi, StartListening } from '../store';
import { changedEventsReceived, latestEventsReceived } from '../sync/timelineActions';
import { selectSentEvents } from './timelineSelectors';

/**
 * Returns the name in the `DownloadCache`. It is not derived from the URL, which an unsend clears.
 */
export function getVoiceFileName({ conversationId, clientId }: EventKey): string {
  return `${conversationId}_${clientId}.m4a`;
}

async function deleteUnsentDownloads(events: EventDocument[], { extra }: EffectApi) {
  const unsentEvents = events.filter(({ type, deletedAt }) => type === 'voice' && deletedAt);
  await Promise.all(
    unsentEvents.map(event => extra.downloadCache.deleteFile(getVoiceFileName(event))),
  ).catch(error => extra.errorReporter.reportError('deleteUnsentDownloads', error));
}

/** Deletes the downloaded file of each voice message that its sender unsends. */
export function addVoiceDownloadListeners(startListening: StartListening): void {
  startListening({
    actionCreator: latestEventsReceived,
    effect: ({ payload }, api) => deleteUnsentDownloads(payload.page.documents, api),
  });
  startListening({
    actionCreator: changedEventsReceived,
    effect: ({ payload }, api) => deleteUnsentDownloads(payload.events, api),
  });
  // This action also reports an unsend in a closed chat, which has no event listener.
  startListening({
    actionCreator: changeConfirmed,
    effect: ({ payload: { conversationId, clientId } }, api) => {
      const events = selectSentEvents(api.getState(), conversationId);
      return deleteUnsentDownloads(
        events.filter(event => event.clientId === clientId),
        api,
      );
    },
  });
}

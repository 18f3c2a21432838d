import type { FileStore } from '../../services/deviceServices';
import type { StartListening } from '../store';
import type { OutboxEntry } from './outboxEntry';
import { selectOutboxEntries, selectOutboxEntry, selectUnsentCount } from './outboxSelectors';

export async function deletePhotoFiles(fileStore: FileStore, entries: OutboxEntry[]) {
  const fileNames = entries.flatMap(({ photoFile }) => photoFile?.name ?? []);
  await Promise.allSettled(fileNames.map(fileName => fileStore.deleteFile(fileName)));
}

/** Deletes the file of each photo that leaves the outbox. */
export function addPhotoCleanupListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnsentCount(state) < selectUnsentCount(previousState),
    effect: async (_action, { getState, getOriginalState, extra }) => {
      const removedEntries = selectOutboxEntries(getOriginalState()).filter(
        ({ event, photoFile }) => photoFile && !selectOutboxEntry(getState(), event.clientId),
      );
      await deletePhotoFiles(extra.fileStore, removedEntries);
    },
  });
}

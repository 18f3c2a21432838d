import type { SessionServices, StartListening } from '../store';
import type { OutboxFile } from './outboxEntry';
import { selectOutboxEntries, selectOutboxEntry, selectUnsentCount } from './outboxSelectors';

/** Never rejects. */
export async function deleteLocalFiles(
  { fileStore, errorReporter }: Pick<SessionServices, 'fileStore' | 'errorReporter'>,
  files: Pick<OutboxFile, 'name'>[],
): Promise<void> {
  await Promise.all(files.map(({ name }) => fileStore.deleteFile(name))).catch(error =>
    errorReporter.reportError('deleteLocalFiles', error),
  );
}

/** Deletes the files of each event that leaves the outbox. */
export function addFileCleanupListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnsentCount(state) < selectUnsentCount(previousState),
    effect: async (_action, { getState, getOriginalState, extra }) => {
      const removedFiles = selectOutboxEntries(getOriginalState())
        .filter(({ event }) => !selectOutboxEntry(getState(), event.clientId))
        .flatMap(({ files }) => files);
      await deleteLocalFiles(extra, removedFiles);
    },
  });
}

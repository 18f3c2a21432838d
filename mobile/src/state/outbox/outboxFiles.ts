import type { SessionServices, StartListening } from '../store';
import { addEntryRemovalListener } from './addEntryRemovalListener';
import type { OutboxFile } from './outboxEntry';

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
  addEntryRemovalListener(startListening, (entries, { extra }) =>
    deleteLocalFiles(
      extra,
      entries.flatMap(({ files }) => files),
    ),
  );
}

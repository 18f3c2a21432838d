import { selectIsForeground } from '../session/sessionSlice';
import type { AppStore } from '../store';
import {
  STORED_SLICE_NAMES,
  storeSlice,
  type StoredSliceName,
  type UserStorage,
} from './storedState';

const SAVE_DELAY_MS = 1000;

/** Saves each changed slice within SAVE_DELAY_MS. No returned promise rejects. */
export function startPersistence(store: AppStore, userStorage: UserStorage) {
  const savedSlices: Record<StoredSliceName, unknown> = { ...store.getState() };
  const lastWrites: Partial<Record<StoredSliceName, Promise<void>>> = {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let finalSave: Promise<void> | undefined;

  const isChanged = (name: StoredSliceName) => store.getState()[name] !== savedSlices[name];

  async function writeSlice(name: StoredSliceName, previousWrite?: Promise<void>) {
    // Overlapping writes of one key could finish out of order.
    await previousWrite;
    if (!isChanged(name)) return;

    const state = store.getState();
    try {
      await storeSlice(userStorage, name, state);
      savedSlices[name] = state[name];
    } catch (error) {
      // A full disk must not stop the outbox. The next save tries again.
      console.warn(`Cannot store the slice ${name}`, error);
    }
  }

  async function saveSlices(names: readonly StoredSliceName[]) {
    for (const name of names) lastWrites[name] = writeSlice(name, lastWrites[name]);
    await Promise.all(names.map(async name => lastWrites[name]));
  }

  function saveAll() {
    clearTimeout(timer);
    timer = undefined;
    return saveSlices(STORED_SLICE_NAMES);
  }

  const unsubscribe = store.subscribe(() => {
    if (!STORED_SLICE_NAMES.some(isChanged)) return;

    // The draft goes with the outbox, or a restart could restore the text of a sent message.
    if (isChanged('outbox')) void saveSlices(['outbox', 'drafts']);
    // Timers do not run in the background, where the system can end the process.
    if (selectIsForeground(store.getState())) timer ??= setTimeout(saveAll, SAVE_DELAY_MS);
    else void saveAll();
  });

  return {
    saveOutbox: () => saveSlices(['outbox']),
    stop() {
      unsubscribe();
      return (finalSave ??= saveAll());
    },
  };
}

import { selectIsForeground } from '../session/sessionSlice';
import type { AppStore, RootState } from '../store';
import { STORED_SLICE_NAMES, type StoredSliceName } from './storedSlices';
import { storeSlice, type StoredState, type UserStorage } from './storedState';

const SAVE_DELAY_MS = 1000;

// A message moves from the drafts to the outbox and then to a timeline. Writing in the reverse
// order keeps it in storage if the process ends between two writes.
const MESSAGE_SLICE_NAMES = [
  'timelines',
  'eventChanges',
  'outbox',
  'drafts',
  'voiceDrafts',
  'pendingMood',
  'chatSettingsChanges',
] as const;

/** Saves a queued event or event change at once, and any other change within SAVE_DELAY_MS. Nothing rejects. */
export function startPersistence(
  store: AppStore,
  userStorage: UserStorage,
  loadedValues: StoredState['values'],
) {
  const storedValues = { ...loadedValues };
  let savedState = store.getState();
  let lastSave = Promise.resolve();
  let finalSave: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isChanged = (name: StoredSliceName) => store.getState()[name] !== savedState[name];

  function hasUnsavedEvent() {
    if (isChanged('eventChanges') || isChanged('pendingMood') || isChanged('chatSettingsChanges'))
      return true;
    if (!isChanged('outbox')) return false;
    const savedEntries = new Set(savedState.outbox.entries);
    return store.getState().outbox.entries.some(entry => !savedEntries.has(entry));
  }

  async function writeSlice(name: StoredSliceName, state: RootState) {
    if (state[name] === savedState[name]) return;
    try {
      storedValues[name] = await storeSlice(userStorage, name, {
        state,
        storedValues: storedValues[name],
      });
      savedState = { ...savedState, [name]: state[name] };
    } catch (error) {
      // A full disk must not stop the outbox. The next save tries again.
      userStorage.errorReporter.reportError(`storeSlice_${name}`, error);
    }
  }

  /** Saves run one at a time, because overlapping writes of a key could finish out of order. */
  function saveSlices(names: readonly StoredSliceName[]) {
    lastSave = lastSave.then(async () => {
      const state = store.getState();
      for (const name of names) await writeSlice(name, state);
    });
    return lastSave;
  }

  async function saveOutbox() {
    if (isChanged('outbox') || hasUnsavedEvent()) await saveSlices(MESSAGE_SLICE_NAMES);
  }

  function saveAll() {
    clearTimeout(timer);
    timer = undefined;
    return saveSlices([...MESSAGE_SLICE_NAMES, ...STORED_SLICE_NAMES]);
  }

  const unsubscribe = store.subscribe(() => {
    if (!STORED_SLICE_NAMES.some(isChanged)) return;

    if (hasUnsavedEvent()) void saveOutbox();
    // Timers do not run in the background, where the system can end the process.
    if (selectIsForeground(store.getState())) timer ??= setTimeout(saveAll, SAVE_DELAY_MS);
    else void saveAll();
  });

  return {
    saveOutbox,
    stop() {
      unsubscribe();
      return (finalSave ??= saveAll());
    },
  };
}

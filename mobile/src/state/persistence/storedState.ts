import { getCachedValue } from '@poppet/core';
import * as v from 'valibot';
import type { ErrorReporter } from '../../services/errorReporter';
import type { KeyValueStorage } from '../session/sessionEnvironment';
import type { RootState } from '../store';
import { migrateValue, STORAGE_VERSION } from './migrations';
import { ROOT_ID, type SliceValues } from './sliceFormats';
import {
  SLICE_FORMATS,
  STORED_SLICE_NAMES,
  UNSENT_SLICE_NAMES,
  type StoredSliceName,
} from './storedSlices';

/** SQLite before Android 12 allows 999 parameters in a statement. */
const MAX_KEYS_PER_REQUEST = 500;

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

export interface UserStorage {
  storage: KeyValueStorage;
  errorReporter: ErrorReporter;
  userId: string;
}

export interface StoredState {
  slices: Partial<RootState>;
  /** What storage holds for each slice. A value that must be written again is undefined. */
  values: Partial<Record<StoredSliceName, SliceValues>>;
}

function getKey(userId: string, name: StoredSliceName, id: string): string {
  return id === ROOT_ID ? `poppet/${userId}/${name}` : `poppet/${userId}/${name}/${id}`;
}

function splitKey(key: string) {
  const [, , name, id = ROOT_ID] = key.split('/');
  return { name, id };
}

async function getUserKeys({ storage, userId }: UserStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(`poppet/${userId}/`));
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_REQUEST) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_REQUEST, (index + 1) * MAX_KEYS_PER_REQUEST),
  );
}

async function readJson(userStorage: UserStorage, name: StoredSliceName, keys: string[]) {
  const { storage, errorReporter } = userStorage;
  try {
    const results = await Promise.all(splitIntoBatches(keys).map(batch => storage.getMany(batch)));
    return results.flatMap(result => Object.entries(result));
  } catch (error) {
    // This data has no copy on the server, and a session that started without it would overwrite
    // it.
    if (UNSENT_SLICE_NAMES.includes(name)) throw error;
    errorReporter.reportError(`readSlice_${name}`, error);
    return [];
  }
}

async function loadSlice(userStorage: UserStorage, name: StoredSliceName, keys: string[]) {
  const reportError = (error: unknown) =>
    userStorage.errorReporter.reportError(`parseSlice_${name}`, error);
  const migratedValues: SliceValues = {};
  const currentValues: SliceValues = {};

  for (const [key, json] of await readJson(userStorage, name, keys)) {
    const { id } = splitKey(key);
    try {
      const envelope = v.parse(envelopeSchema, JSON.parse(json ?? ''));
      if (envelope.version === STORAGE_VERSION) currentValues[id] = envelope.data;
      else Object.assign(migratedValues, migrateValue(name, id, envelope));
    } catch (error) {
      reportError(error);
    }
  }

  function validate<Value>(schema: v.GenericSchema<Value>, value: unknown): value is Value {
    const { issues } = v.safeParse(schema, value, { abortEarly: true });
    if (issues) reportError(new v.ValiError(issues));
    return !issues;
  }

  // Both versions of a value exist if the process ended while it saved the migrated slice.
  const values = { ...migratedValues, ...currentValues };
  const ids = keys.map(key => splitKey(key).id);
  return {
    state: keys.length > 0 ? SLICE_FORMATS[name].fromValues(values, validate) : undefined,
    values: Object.fromEntries(ids.map(id => [id, currentValues[id]])),
  };
}

/** Leaves out what is invalid. Rejects if storage fails to read a slice of UNSENT_SLICE_NAMES. */
export async function loadStoredState(
  userStorage: UserStorage,
  names = STORED_SLICE_NAMES,
): Promise<StoredState> {
  const keysBySlice = new Map<string | undefined, string[]>();
  for (const key of await getUserKeys(userStorage)) {
    getCachedValue(keysBySlice, splitKey(key).name, () => []).push(key);
  }
  const storedState: StoredState = { slices: {}, values: {} };
  await Promise.all(
    names.map(async name => {
      const { state, values } = await loadSlice(userStorage, name, keysBySlice.get(name) ?? []);
      if (state) Object.assign(storedState.slices, { [name]: state });
      storedState.values[name] = values;
    }),
  );
  return storedState;
}

async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
}

/** Writes the values that differ from `storedValues`, and returns what storage then holds. */
export async function storeSlice<Name extends StoredSliceName>(
  { storage, userId }: UserStorage,
  name: Name,
  { state, storedValues = {} }: { state: RootState; storedValues?: SliceValues },
): Promise<SliceValues> {
  const values = SLICE_FORMATS[name].toValues(state[name]);
  const changedIds = Object.keys(values).filter(id => values[id] !== storedValues[id]);
  const removedIds = Object.keys(storedValues).filter(id => !(id in values));

  async function writeValues(ids: string[]) {
    const entries = ids.map(id => [
      getKey(userId, name, id),
      JSON.stringify({ version: STORAGE_VERSION, data: values[id] }),
    ]);
    if (entries.length > 0) await storage.setMany(Object.fromEntries(entries));
  }

  // The root goes last, so that a stored `syncedUntil` is never ahead of the stored documents.
  await writeValues(changedIds.filter(id => id !== ROOT_ID));
  await removeKeys(
    storage,
    removedIds.map(id => getKey(userId, name, id)),
  );
  await writeValues(changedIds.filter(id => id === ROOT_ID));
  return values;
}

export async function deleteStoredState(userStorage: UserStorage): Promise<void> {
  await removeKeys(userStorage.storage, await getUserKeys(userStorage));
}

/** Deletes the user's address, chats and friends, and keeps the slices of UNSENT_SLICE_NAMES. */
export async function deleteCachedState(userStorage: UserStorage): Promise<void> {
  const keys = (await getUserKeys(userStorage)).filter(
    key => !UNSENT_SLICE_NAMES.some(name => name === splitKey(key).name),
  );
  await removeKeys(userStorage.storage, keys);
}

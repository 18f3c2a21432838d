import type { KeyValueStorage } from '../session/sessionEnvironment';
import type { RootState } from '../store';
import { trimTimeline } from '../timeline/timeline';

/** The stored format is in docs/offline.md. Changing a stored slice needs a new version. */
const STORAGE_VERSION = 1;

export const STORED_SLICE_NAMES = [
  'outbox',
  'drafts',
  'purchaseRequests',
  'readMarks',
  'recents',
  'user',
  'ownership',
  'blocks',
  'friendships',
  'conversations',
  'notifications',
  'timelines',
] as const satisfies (keyof RootState)[];

export type StoredSliceName = (typeof STORED_SLICE_NAMES)[number];

/** The server has no copy of these, and a session that started without one would overwrite it. */
const REQUIRED_SLICE_NAMES: StoredSliceName[] = ['outbox', 'drafts', 'purchaseRequests'];

export interface UserStorage {
  storage: KeyValueStorage;
  userId: string;
}

function getStorageKey(userId: string, name: StoredSliceName): string {
  return `poppet/${userId}/${name}`;
}

async function readSliceJson({ storage, userId }: UserStorage, name: StoredSliceName) {
  try {
    return await storage.getItem(getStorageKey(userId, name));
  } catch (error) {
    if (REQUIRED_SLICE_NAMES.includes(name)) throw error;
    console.warn(`Cannot read the stored slice ${name}`, error);
    return null;
  }
}

/** Returns no slice if its value is missing, malformed or of another version. */
async function loadSlice(userStorage: UserStorage, name: StoredSliceName) {
  const json = await readSliceJson(userStorage, name);
  if (json === null) return {};
  try {
    const { version, data } = JSON.parse(json) as { version: number; data: unknown };
    return version === STORAGE_VERSION ? { [name]: data } : {};
  } catch (error) {
    console.warn(`Cannot parse the stored slice ${name}`, error);
    return {};
  }
}

/** Rejects if storage fails to read a slice of REQUIRED_SLICE_NAMES. */
export async function loadStoredState(userStorage: UserStorage): Promise<Partial<RootState>> {
  const slices = await Promise.all(STORED_SLICE_NAMES.map(name => loadSlice(userStorage, name)));
  return Object.assign({}, ...slices);
}

export function storeSlice(
  { storage, userId }: UserStorage,
  name: StoredSliceName,
  state: RootState,
) {
  const data = name === 'timelines' ? state.timelines.map(trimTimeline) : state[name];
  const json = JSON.stringify({ version: STORAGE_VERSION, data });
  return storage.setItem(getStorageKey(userId, name), json);
}

export async function deleteStoredState({ storage, userId }: UserStorage): Promise<void> {
  await Promise.all(
    STORED_SLICE_NAMES.map(name => storage.removeItem(getStorageKey(userId, name))),
  );
}

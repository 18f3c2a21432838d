import type { Database } from '../../database/database';
import type { StoredUser } from '../../database/documents';
import { retryOnConflict } from '../../database/writeConflicts';
import { requireCaller, type User } from './users';

/** Writes the result of `getChanges`, which runs again if the caller's document changes first. */
export function updateCaller(
  database: Database,
  userId: string,
  getChanges: (user: User) => Partial<StoredUser> | Promise<Partial<StoredUser>>,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await database.users.doc(userId).get();
    const changes = await getChanges(requireCaller(snapshot));
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
  });
}

import type { StoredUser } from '../database/documents';
import { reserveName } from '../services/profiles/nameReservations';
import { findActiveUser } from '../services/users/users';
import type { Migration } from './migration';

/** Rewrites each user's name reservations with the current search keys and skeletons. */
export const reindexNames: Migration<StoredUser> = {
  name: 'reindexNames',
  getDocuments: database => database.users,
  migrateDocument: ({ database }, { id: userId, ref }) =>
    database.firestore.runTransaction(async transaction => {
      const user = findActiveUser(await transaction.get(ref));
      if (!user) return;
      const skeletons = await database.nameSkeletons.where('userId', '==', userId).get();
      for (const skeleton of skeletons.docs) transaction.delete(skeleton.ref);
      reserveName(database, transaction, { userId, displayName: user.displayName });
    }),
};

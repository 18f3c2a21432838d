import { AppError, upgradeAvatar, type LimitedProfile } from '@poppet/core';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { StoredUser } from '../../database/documents';

export interface User extends StoredUser {
  id: string;
}

/** Returns undefined if the profile does not exist or its deletion has started. */
export function findActiveUser(snapshot: DocumentSnapshot<StoredUser>): User | undefined {
  const user = snapshot.data();
  return user && !user.deletionStartedAt ? { ...user, id: snapshot.id } : undefined;
}

/** Like `findActiveUser`, but also returns undefined for a suspended user. */
export function findUnsuspendedUser(snapshot: DocumentSnapshot<StoredUser>): User | undefined {
  const user = findActiveUser(snapshot);
  return user?.suspension ? undefined : user;
}

export function requireCaller(snapshot: DocumentSnapshot<StoredUser>): User {
  const user = findActiveUser(snapshot);
  if (!user) throw new AppError('profile_missing', `caller ${snapshot.id} has no active profile`);
  if (user.suspension) throw new AppError('account_disabled', `caller ${user.id} is suspended`);
  return user;
}

export function requireTargetUser(snapshot: DocumentSnapshot<StoredUser>, callerId: string): User {
  if (snapshot.id === callerId) throw new AppError('self_target', 'userId is the caller');
  const user = findActiveUser(snapshot);
  if (!user) throw new AppError('user_not_found', `user ${snapshot.id} has no active profile`);
  return user;
}

/**
 * Makes the commit of `batch` fail if the document of an active user has changed since `snapshot`.
 * Only a write can have a precondition, so this writes the value that every active user has.
 */
export function addUserPrecondition(batch: WriteBatch, snapshot: DocumentSnapshot): void {
  batch.update(snapshot.ref, { deletionStartedAt: null }, { lastUpdateTime: snapshot.updateTime });
}

export function getLimitedProfile({ displayName, avatar, mood }: StoredUser): LimitedProfile {
  return {
    displayName,
    avatar: avatar && upgradeAvatar({ slots: avatar.slots, colors: avatar.colors }),
    mood,
  };
}

/** Returns the fields that a friendship and a conversation share. */
export function getMemberFields(first: User, second: User) {
  const memberIds: [string, string] = [first.id, second.id];
  return {
    memberIds: memberIds.sort(),
    memberProfiles: {
      [first.id]: getLimitedProfile(first),
      [second.id]: getLimitedProfile(second),
    },
  };
}

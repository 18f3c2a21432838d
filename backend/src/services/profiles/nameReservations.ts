import {
  AppError,
  findDisplayNameError,
  normalizeDisplayName,
  normalizeSearchText,
} from '@poppet/core';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { getHashedId } from '../../database/hashedId';
import { getNameSkeletons } from './nameSkeletons';

interface NameChange {
  userId: string;
  displayName: string;
  previousName?: string;
}

function getNameRef(database: Database, displayName: string) {
  return database.names.doc(displayName.toLowerCase());
}

function getReservationRefs(database: Database, displayName: string) {
  const skeletonIds = getNameSkeletons(displayName).map(getHashedId);
  return [
    getNameRef(database, displayName),
    ...skeletonIds.map(id => database.nameSkeletons.doc(id)),
  ];
}

function areAvailableToUser(reservations: DocumentSnapshot[], userId: string | null): boolean {
  return reservations.every(snapshot => !snapshot.exists || snapshot.get('userId') === userId);
}

/** Returns the normalized name, or throws the reason why `input` is not valid. */
export function parseDisplayName(input: string): string {
  const errorCode = findDisplayNameError(input);
  if (errorCode) throw new AppError(errorCode, `displayName is not valid: ${errorCode}`);
  return normalizeDisplayName(input);
}

export async function findNameOwnerId(database: Database, input: string): Promise<string | null> {
  if (findDisplayNameError(input)) return null;
  const reservation = await getNameRef(database, normalizeDisplayName(input)).get();
  return reservation.data()?.userId ?? null;
}

export async function isNameAvailable(
  database: Database,
  displayName: string,
  userId: string | null,
): Promise<boolean> {
  const refs = getReservationRefs(database, displayName);
  return areAvailableToUser(await database.firestore.getAll(...refs), userId);
}

/** Reads and then writes, so the call goes between the reads and the writes of `transaction`. */
export async function reserveName(
  database: Database,
  transaction: Transaction,
  { userId, displayName, previousName }: NameChange,
): Promise<void> {
  const refs = getReservationRefs(database, displayName);
  if (!areAvailableToUser(await transaction.getAll(...refs), userId)) {
    throw new AppError('display_name_taken', `displayName "${displayName}" is reserved`);
  }
  const previousRefs = previousName ? getReservationRefs(database, previousName) : [];
  for (const ref of previousRefs) transaction.delete(ref);
  for (const ref of refs) {
    transaction.set(ref, { userId, searchName: normalizeSearchText(displayName) });
  }
}

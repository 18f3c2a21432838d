import {
  AppError,
  findDisplayNameError,
  normalizeDisplayName,
  normalizeSearchText,
} from '@poppet/core';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { getHashedId } from '../../database/hashedId';
import { isNameAllowed } from './namePolicy';
import { getSearchPrefixes } from './nameSearch';
import { getNameSkeletons } from './nameSkeletons';

interface NameClaim {
  userId: string;
  displayName: string;
}

function getNameRef(database: Database, displayName: string) {
  return database.names.doc(displayName.toLowerCase());
}

function getSkeletonRefs(database: Database, displayName: string) {
  return getNameSkeletons(displayName).map(key => database.nameSkeletons.doc(getHashedId(key)));
}

function getReservationRefs(database: Database, displayName: string) {
  return [getNameRef(database, displayName), ...getSkeletonRefs(database, displayName)];
}

export function reserveName(
  database: Database,
  transaction: Transaction,
  { userId, displayName }: NameClaim,
): void {
  const reservation = { userId, searchName: normalizeSearchText(displayName) };
  const searchPrefixes = getSearchPrefixes(displayName);
  transaction.set(getNameRef(database, displayName), { ...reservation, searchPrefixes });
  for (const ref of getSkeletonRefs(database, displayName)) transaction.set(ref, reservation);
}

function areAvailableToUser(reservations: DocumentSnapshot[], userId: string | null): boolean {
  return reservations.every(snapshot => !snapshot.exists || snapshot.get('userId') === userId);
}

/** Returns the normalized name, or throws the reason why `input` is not valid. */
export function parseDisplayName(input: string): string {
  const errorCode = findDisplayNameError(input);
  if (errorCode) throw new AppError(errorCode, `displayName is not valid: ${errorCode}`);
  const displayName = normalizeDisplayName(input);
  if (!isNameAllowed(displayName)) {
    throw new AppError('display_name_not_allowed', 'displayName is reserved or obscene');
  }
  return displayName;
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

export async function assertNameAvailable(
  database: Database,
  transaction: Transaction,
  { userId, displayName }: NameClaim,
): Promise<void> {
  const refs = getReservationRefs(database, displayName);
  if (!areAvailableToUser(await transaction.getAll(...refs), userId)) {
    throw new AppError('display_name_taken', `displayName "${displayName}" is reserved`);
  }
}

export function releaseName(database: Database, transaction: Transaction, displayName: string) {
  for (const ref of getReservationRefs(database, displayName)) transaction.delete(ref);
}

import { upgradeAvatar, type StoredAvatar } from '@poppet/core';
import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';
import type { WithId } from './firebaseClient';

function convertValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertValue);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertField(key, field)]),
  );
}

function convertField(name: string, value: unknown): unknown {
  const converted = convertValue(value);
  return name === 'avatar' && converted ? upgradeAvatar(converted as StoredAvatar) : converted;
}

/**
 * Returns the fields with times in milliseconds and avatars in the current format. The rules and
 * the server guarantee the type.
 */
export function readDocument<Document>(snapshot: DocumentSnapshot): Document {
  // The search index of an event is larger than the rest of it, and only the server uses it.
  const { search: _search, ...fields } = snapshot.data({ serverTimestamps: 'estimate' }) ?? {};
  return convertValue(fields) as Document;
}

export function readDocumentWithId<Document>(snapshot: DocumentSnapshot): WithId<Document> {
  return { ...readDocument<Document>(snapshot), id: snapshot.id };
}

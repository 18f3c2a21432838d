import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';
import type { WithId } from './firebaseClient';

function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

/** Returns the fields with times in milliseconds. The rules and the server guarantee the type. */
export function readDocument<Document>(snapshot: DocumentSnapshot): Document {
  return convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })) as Document;
}

export function readDocumentWithId<Document>(snapshot: DocumentSnapshot): WithId<Document> {
  return { ...readDocument<Document>(snapshot), id: snapshot.id };
}

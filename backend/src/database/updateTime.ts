import { FieldValue } from 'firebase-admin/firestore';

/**
 * Adds the commit time. Every write to `conversations`, `friendships` and `ownership` needs it,
 * because an app with saved data reads only the documents with a newer `updatedAt`.
 */
export function withUpdateTime<Fields extends object>(fields: Fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

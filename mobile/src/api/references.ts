import { collection, doc, type Firestore } from 'firebase/firestore';

export function getUserReference(firestore: Firestore, userId: string) {
  return doc(firestore, 'users', userId);
}

export function getNotificationsReference(firestore: Firestore, userId: string) {
  return collection(firestore, 'users', userId, 'notifications');
}

export function getEventsReference(firestore: Firestore, conversationId: string) {
  return collection(firestore, 'conversations', conversationId, 'events');
}

export function getTypingReference(firestore: Firestore, conversationId: string, userId: string) {
  return doc(firestore, 'conversations', conversationId, 'typingIndicators', userId);
}

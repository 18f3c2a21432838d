import { createFriends } from './accounts';
import { addEvent, getStoredEvents } from './chat';
import { adminFirestore, callEndpoint } from './emulators';
import { sendKitten } from './people';
import { buyItem } from './store';

/** Creates two friends who own gifts and have read a conversation with several kinds of events. */
export async function createSampleChat() {
  const { ruby, theo, conversationId } = await createFriends();
  for (const itemId of ['gift_flowers', 'gift_candy', 'gift_candy']) await buyItem(ruby, itemId);

  await addEvent(conversationId, ruby, { body: 'surf lesson in an hour' });
  await addEvent(conversationId, ruby, { body: 'details at example.com/surf' });
  await addEvent(conversationId, theo, { type: 'place', itemId: 'place_beach' });
  await addEvent(conversationId, theo, { body: 'five more minutes' });
  await sendKitten(conversationId, theo, ruby);
  await addEvent(conversationId, ruby, { type: 'action', itemId: 'action_poke' });
  await addEvent(conversationId, ruby, { body: 'wake up!!' });

  const lastReadEventId = (await getStoredEvents(conversationId)).at(-1).clientId;
  for (const member of [ruby, theo]) {
    await callEndpoint(member, 'markConversationRead', { conversationId, lastReadEventId });
  }

  // Display names are unique, so only the conversation's copy can have the plain name.
  await adminFirestore.doc(`conversations/${conversationId}`).update({
    [`memberProfiles.${theo.userId}.displayName`]: 'Theo',
    [`memberProfiles.${theo.userId}.mood`]: 'mood_happy',
  });
  return { ruby, theo: { ...theo, displayName: 'Theo' }, conversationId };
}

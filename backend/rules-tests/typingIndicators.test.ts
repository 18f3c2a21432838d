import { deleteDoc, doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { getAllowedClients, isAllowed, seedDocuments } from './testing/rulesEnvironment';

const PATH = 'conversations/owner_partner/typingIndicators/owner';
const writeIndicator = overrides => client =>
  setDoc(doc(client, PATH), { updatedAt: serverTimestamp(), ...overrides });

beforeEach(() =>
  seedDocuments({ 'conversations/owner_partner': { status: 'active' }, 'users/owner': {} }),
);

it('lets only the owner create an indicator', async () => {
  expect(await getAllowedClients(writeIndicator())).toEqual(['owner']);
});

it('lets only the owner refresh an indicator', async () => {
  await seedDocuments({ [PATH]: { updatedAt: Timestamp.fromMillis(1) } });

  expect(await getAllowedClients(writeIndicator())).toEqual(['owner']);
});

it('lets only the owner delete an indicator', async () => {
  expect(await getAllowedClients(client => deleteDoc(doc(client, PATH)))).toEqual(['owner']);
});

it.each([
  ['a time from the device clock', { updatedAt: Timestamp.fromMillis(1) }],
  ['an extra field', { text: 'hello' }],
])('denies %s', async (_description, overrides) => {
  expect(await isAllowed('owner', writeIndicator(overrides))).toBe(false);
});

it.each([
  ['the partner blocked the owner', { 'userBlocks/partner_owner': {} }],
  ['the owner blocked the partner', { 'userBlocks/owner_partner': {} }],
  [
    'the owner does not share typing',
    { 'users/owner': { privacySettings: { sharesSeenAndTyping: false } } },
  ],
  ['the owner is suspended', { 'users/owner': { suspension: { reason: 'spam' } } }],
  ["the owner's session is revoked", { 'users/owner': { sessionsRevokedAt: Timestamp.now() } }],
  ['the conversation is read-only', { 'conversations/owner_partner': { status: 'read_only' } }],
])('denies an indicator when %s', async (_description, documents) => {
  await seedDocuments(documents);

  expect(await isAllowed('owner', writeIndicator())).toBe(false);
});

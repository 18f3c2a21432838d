import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getAllowedClients, seedDocuments } from './testing/rulesEnvironment';

const OWNER = ['owner'];
const MEMBERS = ['owner', 'partner'];
const NOBODY = [];
const OWNED_BY_USER = {
  data: { userId: 'owner' },
  filters: [where('userId', '==', 'owner')],
  readers: OWNER,
};
const SHARED_BY_MEMBERS = {
  data: { memberIds: MEMBERS, status: 'active' },
  filters: [where('memberIds', 'array-contains', 'owner')],
  readers: MEMBERS,
  listers: OWNER,
};

const COLLECTIONS = [
  { path: 'users', id: 'owner', readers: OWNER, listers: NOBODY },
  { path: 'users/owner/notifications', readers: OWNER },
  { path: 'users/owner/removedFriendships', readers: OWNER },
  { path: 'catalog', readers: ['owner', 'partner', 'stranger'] },
  { path: 'ownership', id: 'owner_gift_kitten', ...OWNED_BY_USER },
  { path: 'coinLedger', ...OWNED_BY_USER },
  { path: 'dailyActivity', id: 'owner_2027-01-09', ...OWNED_BY_USER },
  { path: 'matchQueue', id: 'owner', ...OWNED_BY_USER, listers: NOBODY },
  {
    path: 'invites',
    data: { inviterId: 'owner', joinedUserId: 'partner' },
    filters: [where('inviterId', '==', 'owner')],
    readers: OWNER,
  },
  {
    path: 'userBlocks',
    id: 'owner_partner',
    data: { blockerId: 'owner', blockedId: 'partner' },
    filters: [where('blockerId', '==', 'owner')],
    readers: OWNER,
  },
  { path: 'friendships', id: 'owner_partner', ...SHARED_BY_MEMBERS },
  { path: 'conversations', id: 'owner_partner', ...SHARED_BY_MEMBERS },
  { path: 'conversations/owner_partner/events', readers: MEMBERS },
  { path: 'conversations/owner_partner/typingIndicators', readers: MEMBERS },
  { path: 'conversations/owner_partner/processedEvents', readers: NOBODY },
  { path: 'names', ...OWNED_BY_USER, readers: NOBODY },
  { path: 'nameSkeletons', ...OWNED_BY_USER, readers: NOBODY },
  { path: 'pushTokenOwners', ...OWNED_BY_USER, readers: NOBODY },
  { path: 'rateLimits', id: 'owner_searches', ...OWNED_BY_USER, readers: NOBODY },
  { path: 'mediaFiles', data: { ownerId: 'owner' }, readers: NOBODY },
  { path: 'mediaFiles/photo/chunks', readers: NOBODY },
  { path: 'abuseReports', data: { reporterId: 'owner' }, readers: NOBODY },
  { path: 'retainedEvents', data: { senderId: 'owner' }, readers: NOBODY },
  { path: 'pairHistories', id: 'owner_partner', data: { memberIds: MEMBERS }, readers: NOBODY },
  { path: 'emailRecords', readers: NOBODY },
  {
    path: 'inviteLinks',
    data: { inviterId: 'owner' },
    filters: [where('inviterId', '==', 'owner')],
    readers: NOBODY,
  },
  { path: 'pictureChunks', data: { userIds: MEMBERS }, readers: NOBODY },
  { path: 'migrations', readers: NOBODY },
  { path: 'undeclaredCollection', readers: NOBODY },
];

describe.each(COLLECTIONS)('$path', collectionCase => {
  const {
    path,
    id = 'document-1',
    data = {},
    filters = [],
    readers,
    listers = readers,
  } = collectionCase;
  const seedDocument = () => seedDocuments({ [`${path}/${id}`]: data });

  it(`lets [${readers}] get a document`, async () => {
    await seedDocument();

    expect(await getAllowedClients(client => getDoc(doc(client, path, id)))).toEqual(readers);
  });

  it(`lets [${listers}] list the owner's documents`, async () => {
    await seedDocument();

    const allowedClients = await getAllowedClients(client =>
      getDocs(query(collection(client, path), ...filters)),
    );

    expect(allowedClients).toEqual(listers);
  });

  it('lets no client create a server document', async () => {
    expect(await getAllowedClients(client => setDoc(doc(client, path, id), data))).toEqual([]);
  });

  it('lets no client update a server field', async () => {
    await seedDocument();

    const allowedClients = await getAllowedClients(client =>
      updateDoc(doc(client, path, id), { quantity: 99 }),
    );

    expect(allowedClients).toEqual([]);
  });

  it('lets no client delete a server document', async () => {
    await seedDocument();

    expect(await getAllowedClients(client => deleteDoc(doc(client, path, id)))).toEqual([]);
  });
});

it.each(COLLECTIONS.filter(({ filters }) => filters))(
  'denies an unfiltered list of $path',
  async ({ path }) => {
    expect(await getAllowedClients(client => getDocs(collection(client, path)))).toEqual([]);
  },
);

it.each(['events', 'notifications', 'chunks'])(
  'denies a collection group query of %s',
  async name => {
    expect(await getAllowedClients(client => getDocs(collectionGroup(client, name)))).toEqual([]);
  },
);

it('lets no client put a companion in a scene', async () => {
  const path = 'conversations/owner_partner';
  await seedDocuments({ [path]: { memberIds: MEMBERS, status: 'active' } });

  const allowedClients = await getAllowedClients(client =>
    updateDoc(doc(client, path), {
      'companions.owner': { itemId: 'gift_pony', usedAt: new Date() },
    }),
  );

  expect(allowedClients).toEqual([]);
});

it('denies a query for the blocks against a user', async () => {
  const allowedClients = await getAllowedClients(client =>
    getDocs(query(collection(client, 'userBlocks'), where('blockedId', '==', 'partner'))),
  );

  expect(allowedClients).toEqual([]);
});

it.each([
  { path: 'users/owner', readers: OWNER },
  { path: 'matchQueue/owner', readers: OWNER },
  { path: 'dailyActivity/owner_2027-01-09', readers: OWNER },
  { path: 'conversations/owner_partner', readers: MEMBERS },
  { path: 'userBlocks/owner_partner', readers: NOBODY },
])('lets $readers learn that $path does not exist', async ({ path, readers }) => {
  expect(await getAllowedClients(client => getDoc(doc(client, path)))).toEqual(readers);
});

import { context } from './testContext';

export async function getDocument(path) {
  return (await context.database.firestore.doc(path).get()).data();
}

export async function getDocuments(collectionPath) {
  const { docs } = await context.database.firestore.collection(collectionPath).get();
  return docs.map(document => document.data());
}

export async function getCoinBalance(userId) {
  return (await getDocument(`users/${userId}`)).coins;
}

export async function getLedgerSum(userId) {
  const entries = (await getDocuments('coinLedger')).filter(entry => entry.userId === userId);
  return entries.reduce((sum, entry) => sum + entry.delta, 0);
}

/** Returns every document below `parent` by path, whichever collection holds it. */
export async function getAllDocuments(parent = context.database.firestore) {
  const documentsByPath = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const snapshot = await ref.get();
      if (snapshot.exists) documentsByPath[ref.path] = snapshot.data();
      Object.assign(documentsByPath, await getAllDocuments(ref));
    }
  }
  return documentsByPath;
}

/** Returns, as JSON, the documents that the security rules let `userId` read. */
export async function getReadableText(userId) {
  const isReadable = ([path, data]) => {
    const [collection, id] = path.split('/');
    if (collection === 'users') return id === userId;
    if (['friendships', 'conversations'].includes(collection))
      return id.split('_').includes(userId);
    const ownerIds = {
      userBlocks: data.blockerId,
      invites: data.inviterId,
      coinLedger: data.userId,
    };
    return ownerIds[collection] === userId;
  };
  return JSON.stringify(Object.entries(await getAllDocuments()).filter(isReadable));
}

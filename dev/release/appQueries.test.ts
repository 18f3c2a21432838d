import { isQueryIndexed } from '@poppet/backend/src/testing/indexCoverage';
import { createListenerApi } from '@poppet/mobile/src/api/listenerApi';
import { createQueryApi } from '@poppet/mobile/src/api/queryApi';
import { getDocFromServer, getDocsFromServer, onSnapshot } from 'firebase/firestore';

// Builds each query as the description that isQueryIndexed takes.
jest.mock('firebase/firestore', () => {
  const createSource = collectionId => ({
    collectionId,
    scope: 'COLLECTION',
    filters: [],
    orders: [],
  });
  return {
    collection: (_firestore, ...segments) => createSource(segments.at(-1)),
    doc: () => createSource(null),
    documentId: () => '__name__',
    where: (fieldPath, operator) => ({ filters: [{ fieldPath, operator }] }),
    orderBy: (fieldPath, direction) => ({
      orders: [{ fieldPath, mode: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' }],
    }),
    limit: () => ({}),
    startAfter: () => ({}),
    query: (source, ...constraints) => ({
      ...source,
      filters: [source, ...constraints].flatMap(({ filters = [] }) => filters),
      orders: [source, ...constraints].flatMap(({ orders = [] }) => orders),
    }),
    Timestamp: { fromMillis: timeMs => timeMs },
    onSnapshot: jest.fn(),
    getDocFromServer: jest.fn(async () => ({ exists: () => false })),
    getDocsFromServer: jest.fn(async () => ({ docs: [] })),
  };
});
jest.mock('@poppet/mobile/src/api/runRequest', () => ({ runRequest: request => request() }));
jest.mock('@poppet/mobile/src/api/toAppError', () => ({}));

const READ_METHODS = { ...createListenerApi({}), ...createQueryApi({}) };
const SDK_READS = [onSnapshot, getDocFromServer, getDocsFromServer];

beforeEach(() => jest.clearAllMocks());

// The second argument is a time or a cursor, and null selects the first page or a full load.
describe.each([null, 1])('with the second argument %s', argument => {
  const methodNames = Object.keys(READ_METHODS).filter(
    name => argument !== null || name !== 'getNewerEvents',
  );

  it.each(methodNames)('%s has an index', async name => {
    await READ_METHODS[name]('id', argument, {});

    const queries = SDK_READS.flatMap(read => read.mock.calls.map(([query]) => query));
    expect(queries).not.toEqual([]);
    expect(queries.filter(query => !isQueryIndexed(query))).toEqual([]);
  });
});

import { isQueryIndexed } from './indexCoverage';

const NEWEST_FIRST = { fieldPath: 'createdAt', mode: 'DESCENDING' };
const OLDEST_FIRST = { fieldPath: 'createdAt', mode: 'ASCENDING' };
const BY_USER = { fieldPath: 'userId', operator: '==' };

function createQuery(collectionId, fields) {
  return { collectionId, scope: 'COLLECTION', filters: [], orders: [], ...fields };
}

it('accepts a query with a composite index', () => {
  const query = createQuery('coinLedger', { filters: [BY_USER], orders: [NEWEST_FIRST] });

  expect(isQueryIndexed(query)).toBe(true);
});

it('accepts several equalities without a composite index', () => {
  const query = createQuery('coinLedger', {
    filters: [BY_USER, { fieldPath: 'reason', operator: '==' }],
  });

  expect(isQueryIndexed(query)).toBe(true);
});

it('rejects the opposite direction of a composite index', () => {
  const query = createQuery('coinLedger', { filters: [BY_USER], orders: [OLDEST_FIRST] });

  expect(isQueryIndexed(query)).toBe(false);
});

it('rejects an equality and a range without a composite index', () => {
  const query = createQuery('coinLedger', {
    filters: [BY_USER, { fieldPath: 'delta', operator: '>' }],
  });

  expect(isQueryIndexed(query)).toBe(false);
});

it('rejects a subfield of a field that is exempt from indexing', () => {
  const query = createQuery('conversations', {
    filters: [{ fieldPath: 'lastEvent.type', operator: '==' }],
  });

  expect(isQueryIndexed(query)).toBe(false);
});

it('rejects a collection group query without an override', () => {
  const query = createQuery('coinLedger', { scope: 'COLLECTION_GROUP', filters: [BY_USER] });

  expect(isQueryIndexed(query)).toBe(false);
});

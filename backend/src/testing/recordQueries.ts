import { v1 } from 'firebase-admin/firestore';

/** Returns one list of filters for each alternative of an OR, since each needs its own index. */
function listDisjunctions(filter) {
  if (!filter) return [[]];
  if (!filter.compositeFilter) {
    const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
    return [[{ fieldPath: field.fieldPath, operator: op }]];
  }

  const { op, filters } = filter.compositeFilter;
  if (op === 'OR') return filters.flatMap(listDisjunctions);
  return filters
    .map(listDisjunctions)
    .reduce((left, right) => left.flatMap(first => right.map(second => [...first, ...second])));
}

function describeQuery({ from: [source], where, orderBy = [] }) {
  return listDisjunctions(where).map(filters => ({
    collectionId: source.collectionId,
    scope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    filters,
    orders: orderBy.map(({ field, direction }) => ({
      fieldPath: field.fieldPath,
      mode: direction,
    })),
  }));
}

/** Returns a function that lists the queries that the Admin SDK has sent, for `isQueryIndexed`. */
export function recordQueries() {
  const runQuery = jest.spyOn(v1.FirestoreClient.prototype, 'runQuery');
  const runAggregationQuery = jest.spyOn(v1.FirestoreClient.prototype, 'runAggregationQuery');
  return () =>
    [
      ...runQuery.mock.calls.map(([request]) => request),
      ...runAggregationQuery.mock.calls.map(([request]) => request.structuredAggregationQuery),
    ].flatMap(({ structuredQuery }) => describeQuery(structuredQuery));
}

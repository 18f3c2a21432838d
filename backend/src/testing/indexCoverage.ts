import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const DOCUMENT_ID = '__name__';
const CONTAINS = 'CONTAINS';
const EQUALS = 'EQUALS';
const RANGE = 'RANGE';
const DEFAULT_MODES = ['ASCENDING', 'DESCENDING', CONTAINS];

function getFilterMode(operator) {
  if (['==', 'in', 'EQUAL', 'IN', 'IS_NULL'].includes(operator)) return EQUALS;
  return /^array.contains/i.test(operator) ? CONTAINS : RANGE;
}

/** An override also applies to the subfields of its field, unless they have their own. */
function listSingleFieldModes({ collectionId, scope }, fieldPath) {
  const [override] = fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === collectionId)
    .filter(candidate => `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`))
    .sort((first, second) => second.fieldPath.length - first.fieldPath.length);
  if (!override) return scope === 'COLLECTION' ? DEFAULT_MODES : [];
  return override.indexes
    .filter(({ queryScope }) => queryScope === scope)
    .map(({ order, arrayConfig }) => order ?? arrayConfig);
}

/** Returns each index as its list of `{ fieldPath, mode }`. */
function listIndexes(query) {
  const compositeIndexes = indexes
    .filter(index => index.collectionGroup === query.collectionId)
    .filter(index => index.queryScope === query.scope)
    .map(({ fields }) =>
      fields.map(({ fieldPath, order, arrayConfig }) => ({
        fieldPath,
        mode: order ?? arrayConfig,
      })),
    );
  const singleFieldIndexes = [...query.filters, ...query.orders].flatMap(({ fieldPath }) =>
    listSingleFieldModes(query, fieldPath).map(mode => [{ fieldPath, mode }]),
  );
  return [...compositeIndexes, ...singleFieldIndexes];
}

/** Firestore orders by each range field after the explicit orders, in the last direction. */
function listEffectiveOrders({ filters, orders }) {
  const lastDirection = orders.at(-1)?.mode ?? 'ASCENDING';
  const rangeFieldPaths = filters
    .filter(({ operator }) => getFilterMode(operator) === RANGE)
    .map(({ fieldPath }) => fieldPath);
  const implicitOrders = [...new Set(rangeFieldPaths.sort())]
    .filter(fieldPath => !orders.some(order => order.fieldPath === fieldPath))
    .map(fieldPath => ({ fieldPath, mode: lastDirection }));
  return [...orders, ...implicitOrders].filter(({ fieldPath }) => fieldPath !== DOCUMENT_ID);
}

function servesFilter(field, filter) {
  const isArrayFilter = getFilterMode(filter.operator) === CONTAINS;
  return field.fieldPath === filter.fieldPath && isArrayFilter === (field.mode === CONTAINS);
}

/**
 * Returns whether firestore.indexes.json serves `query`, which the emulator does not check.
 * Firestore can merge indexes that end with the query's orders and together cover its equalities.
 *
 * `query` is `{ collectionId, scope, filters: [{ fieldPath, operator }], orders: [{ fieldPath, mode }] }`.
 */
export function isQueryIndexed(query) {
  const orders = listEffectiveOrders(query);
  const equalities = query.filters.filter(
    ({ fieldPath, operator }) => fieldPath !== DOCUMENT_ID && getFilterMode(operator) !== RANGE,
  );
  if (orders.length === 0 && equalities.length === 0) return true;

  const usablePrefixes = listIndexes(query).flatMap(fields => {
    const prefixLength = fields.length - orders.length;
    if (prefixLength < 0) return [];
    const prefix = fields.slice(0, prefixLength);
    const endsWithOrders = JSON.stringify(fields.slice(prefixLength)) === JSON.stringify(orders);
    const hasOnlyEqualities = prefix.every(field =>
      equalities.some(filter => servesFilter(field, filter)),
    );
    return endsWithOrders && hasOnlyEqualities ? [prefix] : [];
  });
  const coveredFields = usablePrefixes.flat();
  return (
    usablePrefixes.length > 0 &&
    equalities.every(filter => coveredFields.some(field => servesFilter(field, filter)))
  );
}

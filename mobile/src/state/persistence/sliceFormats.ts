import * as v from 'valibot';
import type { CollectionState } from '../sync/createCollectionSlice';

/**
 * The id of the value that is stored under the slice's key without a suffix. It is written last.
 */
export const ROOT_ID = '';

/** The stored values of one slice, by id. */
export type SliceValues = Record<string, unknown>;

/** Like `v.is`, and also reports an invalid value. */
export type Validate = <Value>(schema: v.GenericSchema<Value>, value: unknown) => value is Value;

export interface SliceFormat<State> {
  /** An unchanged value keeps its identity, so that it is not written again. */
  toValues(state: State): SliceValues;
  /** Keeps every valid part. Returns undefined for the slice's initial state. */
  fromValues(values: SliceValues, validate: Validate): State | undefined;
}

export function filterValidItems<Item>(
  schema: v.GenericSchema<Item>,
  items: unknown,
  validate: Validate,
): Item[] {
  return validate(v.array(v.unknown()), items) ? items.filter(item => validate(schema, item)) : [];
}

export function createValueFormat<State>(schema: v.GenericSchema<State>): SliceFormat<State> {
  return {
    toValues: state => ({ [ROOT_ID]: state }),
    fromValues: ({ [ROOT_ID]: root }, validate) => (validate(schema, root) ? root : undefined),
  };
}

export function createListFormat<Item>(schema: v.GenericSchema<Item>): SliceFormat<Item[]> {
  return {
    toValues: items => ({ [ROOT_ID]: items }),
    fromValues: (values, validate) => filterValidItems(schema, values[ROOT_ID], validate),
  };
}

export function filterValidEntries<Item>(
  schema: v.GenericSchema<Item>,
  values: SliceValues,
  validate: Validate,
): Record<string, Item> {
  const entries = Object.entries(values).filter((entry): entry is [string, Item] =>
    validate(schema, entry[1]),
  );
  return Object.fromEntries(entries);
}

/** Stores each entry of a record under a key of its own. */
export function createRecordFormat<Item>(
  schema: v.GenericSchema<Item>,
): SliceFormat<Record<string, Item>> {
  return {
    toValues: record => record,
    fromValues: (values, validate) => filterValidEntries(schema, values, validate),
  };
}

const collectionRootSchema = v.object({
  isLoaded: v.boolean(),
  documentCount: v.number(),
  syncedUntil: v.nullable(v.number()),
  removalsSyncedUntil: v.nullable(v.number()),
});

/** Stores each document under a key of its own. */
export function createCollectionFormat<Document>(
  documentSchema: v.GenericSchema<Document>,
): SliceFormat<CollectionState<Document>> {
  const idSchema = v.object({ id: v.string() });
  const schema = v.custom<Document & { id: string }>(
    value => v.is(idSchema, value) && v.is(documentSchema, value),
  );

  return {
    toValues: ({ ids, entities, ...root }) => ({
      ...entities,
      [ROOT_ID]: { ...root, documentCount: ids.length },
    }),

    fromValues({ [ROOT_ID]: root, ...documents }, validate) {
      if (!validate(collectionRootSchema, root)) return undefined;
      const entities = filterValidEntries(schema, documents, validate);
      const ids = Object.keys(entities);
      const { isLoaded, documentCount, removalsSyncedUntil } = root;
      // Without `syncedUntil` the listener reads the whole collection, which restores a lost document.
      const isComplete = [ids, Object.keys(documents)].every(
        ({ length }) => length === documentCount,
      );
      const syncedUntil = isComplete ? root.syncedUntil : null;
      return { ids, entities, isLoaded, syncedUntil, removalsSyncedUntil };
    },
  };
}

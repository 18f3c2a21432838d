import { upgradeAvatar } from '@poppet/core';
import * as v from 'valibot';
import { avatarSchema } from './documentSchemas';
import { ROOT_ID, type SliceValues } from './sliceFormats';

/** Converts one stored value of the slice `sliceName` to the next version, and can split it. */
type Migration = (sliceName: string, id: string, data: unknown) => SliceValues;

const recordSchema = v.record(v.string(), v.unknown());
const collectionSchema = v.object({ isLoaded: v.boolean(), entities: recordSchema });
const outboxSchema = v.looseObject({ entries: v.fallback(v.array(v.unknown()), []) });
const timelinesSchema = v.array(v.looseObject({ conversationId: v.string() }));

function upgradeAvatars(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data), (key, value: unknown) =>
    key === 'avatar' && v.is(avatarSchema, value) ? upgradeAvatar(value) : value,
  );
}

/** An outbox entry of version 1 had at most one file. */
function upgradeOutboxEntry(entry: unknown): unknown {
  if (!v.is(recordSchema, entry)) return entry;
  const { photoFile, ...fields } = entry;
  return { ...fields, files: photoFile ? [photoFile] : [] };
}

/** Version 1 had fewer avatar slots, and one value for each slice, which outgrew Android's row limit. */
function migrateToVersion2(sliceName: string, _id: string, storedData: unknown): SliceValues {
  const data = upgradeAvatars(storedData);
  switch (sliceName) {
    case 'outbox': {
      const outbox = v.parse(outboxSchema, data);
      return { [ROOT_ID]: { ...outbox, entries: outbox.entries.map(upgradeOutboxEntry) } };
    }
    case 'drafts':
    case 'readMarks':
      return v.parse(recordSchema, data);
    case 'ownership':
    case 'blocks':
    case 'friendships':
    case 'conversations':
    case 'notifications': {
      const { isLoaded, entities } = v.parse(collectionSchema, data);
      const documentCount = Object.keys(entities).length;
      const root = { isLoaded, documentCount, syncedUntil: null, removalsSyncedUntil: null };
      return { ...entities, [ROOT_ID]: root };
    }
    case 'timelines': {
      const timelines = v.parse(timelinesSchema, data);
      return {
        ...Object.fromEntries(timelines.map(timeline => [timeline.conversationId, timeline])),
        [ROOT_ID]: timelines.map(({ conversationId }) => conversationId),
      };
    }
    default:
      return { [ROOT_ID]: data };
  }
}

/** The migration at index 0 reads version 1. */
const MIGRATIONS: Migration[] = [migrateToVersion2];

export const STORAGE_VERSION = MIGRATIONS.length + 1;

/** A value of a later version is returned as it is, so that its readable parts survive a downgrade. */
export function migrateValue(
  sliceName: string,
  id: string,
  { version, data }: { version: number; data: unknown },
): SliceValues {
  let values: SliceValues = { [id]: data };
  for (const migrate of MIGRATIONS.slice(version - 1)) {
    const results = Object.entries(values).map(entry => migrate(sliceName, ...entry));
    values = Object.assign({}, ...results);
  }
  return values;
}

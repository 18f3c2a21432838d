import { CATALOG_ITEMS, findFreeRotation, type CatalogItem } from '@poppet/core';
import { writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import type { CatalogDocument } from '../../database/documents';

function buildCatalogDocument(item: CatalogItem): CatalogDocument {
  // The art ships in the app, which finds it by item id, so these URLs name no network resource.
  const artUrl = `poppet://art/${item.id}`;
  const nightChance = item.kind === 'place' ? item.nightChance : 0;
  const freeRotation = findFreeRotation(item.id);
  return {
    id: item.id,
    kind: item.kind,
    slot: item.kind === 'closet' ? item.slot : null,
    name: item.name,
    price: item.price,
    packItemIds: item.kind === 'pack' ? item.packItemIds : [],
    animationUrl: `${artUrl}/animation`,
    thumbUrl: `${artUrl}/thumbnail`,
    nightVariantUrl: nightChance > 0 ? `${artUrl}/night` : null,
    nightChance,
    ...(freeRotation && { freeRotation }),
  };
}

/** Writes the catalog of `core` to Firestore, where the security rules read kinds and prices. */
export async function publishCatalog(database: Database): Promise<{ itemCount: number }> {
  await writeInBatches(database.firestore, CATALOG_ITEMS, (batch, item) =>
    batch.set(database.catalog.doc(item.id), buildCatalogDocument(item)),
  );
  return { itemCount: CATALOG_ITEMS.length };
}

import type { CoinLedgerDocument } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../../database/batches';
import type { ServiceContext } from '../context';

/** The only writer of `coins`, so a balance always equals the sum of its ledger. */
export function addLedgerEntry(
  { database, getTime }: ServiceContext,
  writer: AtomicWriter,
  entry: Omit<CoinLedgerDocument, 'createdAt'>,
  entryRef = database.coinLedger.doc(),
): void {
  writer.create(entryRef, { ...entry, createdAt: getTime() });
  writer.update(database.users.doc(entry.userId), {
    coins: FieldValue.increment(entry.delta),
  });
}

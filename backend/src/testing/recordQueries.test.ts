import { recordQueries } from './recordQueries';
import { context } from './testContext';

it('records the filters and orders of a query in a transaction', async () => {
  const { coinLedger, firestore } = context.database;
  const query = coinLedger.where('userId', '==', 'ruby').orderBy('createdAt', 'desc');
  const listQueries = recordQueries();

  await firestore.runTransaction(transaction => transaction.get(query));

  expect(listQueries()).toEqual([
    {
      collectionId: 'coinLedger',
      scope: 'COLLECTION',
      filters: [{ fieldPath: 'userId', operator: 'EQUAL' }],
      orders: [{ fieldPath: 'createdAt', mode: 'DESCENDING' }],
    },
  ]);
});

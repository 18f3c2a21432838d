import { writeInBatches } from '../database/batches';
import { context } from '../testing/testContext';
import { runMigrations } from './runMigrations';

const { firestore } = context.database;
const IDS = Array.from({ length: 250 }, (_, index) => String(index).padStart(3, '0'));
const migrateDocument = jest.fn();
const MIGRATION = {
  name: 'test',
  getDocuments: () => firestore.collectionGroup('items'),
  migrateDocument,
};

const getMigratedIds = () => migrateDocument.mock.calls.map(([, snapshot]) => snapshot.id);

beforeEach(() =>
  writeInBatches(firestore, IDS, (batch, id) =>
    batch.set(firestore.doc(`lists/a/items/${id}`), {}),
  ),
);

it('migrates each document once, however often it runs', async () => {
  await runMigrations(context, [MIGRATION]);
  await runMigrations(context, [MIGRATION]);

  expect(getMigratedIds()).toEqual(IDS);
});

it('resumes with the page that failed', async () => {
  migrateDocument.mockImplementation(async (_context, { id }) => {
    if (id === '150') throw new Error('interrupted');
  });
  await expect(runMigrations(context, [MIGRATION])).rejects.toThrow('interrupted');
  migrateDocument.mockReset();

  await runMigrations(context, [MIGRATION]);

  expect(getMigratedIds()).toEqual(IDS.slice(100));
});

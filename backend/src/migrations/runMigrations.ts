import { FieldPath } from 'firebase-admin/firestore';
import type { ServiceContext } from '../services/context';
import type { Migration } from './migration';
import { MIGRATIONS } from './migrations';

const PAGE_SIZE = 100;

async function runMigration(context: ServiceContext, migration: Migration): Promise<void> {
  const { database } = context;
  const progressRef = database.migrations.doc(migration.name);
  const query = migration.getDocuments(database).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);

  let progress = (await progressRef.get()).data() ?? { cursorPath: null, completedAt: null };
  while (!progress.completedAt) {
    const { cursorPath } = progress;
    const page = cursorPath ? query.startAfter(database.firestore.doc(cursorPath)) : query;
    const { docs } = await page.get();
    await Promise.all(docs.map(snapshot => migration.migrateDocument(context, snapshot)));

    progress = {
      cursorPath: docs.at(-1)?.ref.path ?? cursorPath,
      completedAt: docs.length < PAGE_SIZE ? context.getTime() : null,
    };
    await progressRef.set(progress);
  }
}

/** Saves its progress after each page, so a second run resumes, and skips what is complete. */
export async function runMigrations(context: ServiceContext, migrations = MIGRATIONS) {
  for (const migration of migrations) await runMigration(context, migration);
}

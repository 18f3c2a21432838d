import { parseArgs } from 'node:util';
import { MIGRATIONS } from '../migrations/migrations';
import { runMigrations } from '../migrations/runMigrations';
import { createScriptContext } from './createScriptContext';

const { values } = parseArgs({ options: { project: { type: 'string' } } });

void runMigrations(createScriptContext(values.project)).then(() =>
  console.log(`All ${MIGRATIONS.length} migrations are complete.`),
);

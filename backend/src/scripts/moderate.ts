import { parseArgs } from 'node:util';
import { runModerationCommand, USAGE } from '../services/moderation/moderationCommands';
import { createScriptContext } from './createScriptContext';

async function runCommandLine(): Promise<string> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help || positionals.length === 0) return USAGE;
  return runModerationCommand(createScriptContext(values.project), positionals);
}

runCommandLine().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs the operator's command on the emulators, and returns what it prints. */
export async function runModeration(...commandLine) {
  const npmArguments = ['run', 'moderate', '--silent', '-w', 'dev', '--', ...commandLine];
  const cwd = path.resolve(__dirname, '../..');
  return (await promisify(execFile)('npm', npmArguments, { cwd })).stdout;
}

import { transformSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ReleaseBundle } from './findBundleViolations';

export const MOBILE_DIRECTORY = join(__dirname, '../../mobile');
const OUTPUT_DIRECTORY = join(__dirname, '../../output/release');

// The flags that the React Native Gradle plugin passes in a release build.
const BUNDLER_FLAGS = ['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
const HERMES_FLAGS = ['-w', '-emit-binary', '-max-diagnostic-width=80', '-O', '-output-source-map'];

const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermesCompilerPath(): string {
  const packageDirectory = dirname(require.resolve('hermes-compiler/package.json'));
  return join(
    packageDirectory,
    'hermesc',
    HERMES_BINARIES[process.platform] ?? 'linux64-bin/hermesc',
  );
}

function getAssetBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.(gif|jpe?g|png|svg|wav|webp)$/.test(path))
    .reduce((totalBytes, path) => totalBytes + statSync(join(directory, path)).size, 0);
}

/** A comment does not reach the bytecode, and Firebase's comments contain an emulator address. */
function stripComments(code: string): string {
  return transformSync(code, { minifyWhitespace: true, legalComments: 'none' }).code;
}

/** Bundles mobile/index.js and compiles it to Hermes bytecode, under output/release. */
export function buildReleaseBundle(platform: string): ReleaseBundle {
  const directory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(directory, 'index.bundle');
  const sourceMapPath = join(directory, 'index.bundle.map');
  const bytecodePath = join(directory, 'index.hbc');
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });

  const bundlerArguments = [
    [require.resolve('expo/bin/cli'), 'export:embed', ...BUNDLER_FLAGS],
    ['--platform', platform],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', sourceMapPath],
    ['--assets-dest', directory],
  ].flat();
  execFileSync(process.execPath, bundlerArguments, { cwd: MOBILE_DIRECTORY, stdio: 'inherit' });
  execFileSync(getHermesCompilerPath(), [...HERMES_FLAGS, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    code: stripComments(readFileSync(bundlePath, 'utf8')),
    sourcePaths: sourceMap.sources,
    bytecodeBytes: statSync(bytecodePath).size,
    assetBytes: getAssetBytes(directory),
  };
}

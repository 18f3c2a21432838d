import { execFileSync } from 'node:child_process';
import { buildReleaseBundle, MOBILE_DIRECTORY } from './buildReleaseBundle';
import { findBundleViolations, formatMegabytes } from './findBundleViolations';

/** `verify` exits with status 0 even if it finds duplicates, so this reads its report. */
function checkAutolinking(): string[] {
  const reportJson = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'verify', '--json'],
    { cwd: MOBILE_DIRECTORY, encoding: 'utf8' },
  );
  const report: { duplicates: { name: string }[] } = JSON.parse(reportJson);
  return report.duplicates.map(({ name }) => `The native module ${name} is installed twice`);
}

function checkBundle(platform: string): string[] {
  const bundle = buildReleaseBundle(platform);
  const bytecodeSize = formatMegabytes(bundle.bytecodeBytes);
  const assetSize = formatMegabytes(bundle.assetBytes);
  console.log(`${platform}: ${bytecodeSize} of bytecode, ${assetSize} of images and sounds`);
  return findBundleViolations(bundle).map(violation => `The ${platform} bundle ${violation}`);
}

const violations = [...checkAutolinking(), ...checkBundle('android'), ...checkBundle('ios')];
violations.forEach(violation => console.error(violation));
process.exitCode = violations.length === 0 ? 0 : 1;

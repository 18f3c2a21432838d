const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_BYTECODE_BYTES = 8 * BYTES_PER_MEGABYTE;
export const MAX_ASSET_BYTES = 2 * BYTES_PER_MEGABYTE;

const DEV_SOURCE_PATTERN =
  /^\/?(dev|e2e|benchmarks)\/|^\/?(animation|core|mobile)\/(.*\/)?testing\//;
const FORBIDDEN_CONTENT = [
  { description: 'a test login', pattern: /@poppet\.test|poppet-demo/ },
  {
    description: 'an emulator address',
    pattern: /demo-poppet|(localhost|127\.0\.0\.1|10\.0\.2\.2):(5001|8080|9099)\b/,
  },
];

export interface ReleaseBundle {
  code: string;
  /** Relative to the repository root. */
  sourcePaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
}

export function formatMegabytes(bytes: number): string {
  return `${(bytes / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function findSizeViolations(name: string, bytes: number, maxBytes: number): string[] {
  if (bytes <= maxBytes) return [];
  return [`has ${formatMegabytes(bytes)} of ${name}, above ${formatMegabytes(maxBytes)}`];
}

/** Returns one message for each reason that `bundle` must not ship. */
export function findBundleViolations(bundle: ReleaseBundle): string[] {
  const sourceViolations = bundle.sourcePaths
    .filter(path => DEV_SOURCE_PATTERN.test(path))
    .map(path => `includes development code: ${path}`);
  const contentViolations = FORBIDDEN_CONTENT.flatMap(({ description, pattern }) => {
    const match = pattern.exec(bundle.code);
    return match ? [`contains ${description}: ${match[0]}`] : [];
  });

  return [
    ...sourceViolations,
    ...contentViolations,
    ...findSizeViolations('bytecode', bundle.bytecodeBytes, MAX_BYTECODE_BYTES),
    ...findSizeViolations('images and sounds', bundle.assetBytes, MAX_ASSET_BYTES),
  ];
}

import { findBundleViolations } from './findBundleViolations';

const VALID_BUNDLE = {
  code: 'const FALLBACK = "http://localhost:8081/";',
  sourcePaths: ['/mobile/index.js', '/node_modules/library/dev/index.js'],
  bytecodeBytes: 8_388_608,
  assetBytes: 2_097_152,
};

it('accepts a bundle of production code at the size limits', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

it.each(['/dev/emulators.ts', '/mobile/src/state/testing/fakeClient.ts'])('rejects %s', path => {
  const violations = findBundleViolations({ ...VALID_BUNDLE, sourcePaths: [path] });

  expect(violations).toEqual([`includes development code: ${path}`]);
});

it.each([
  { code: 'theo@poppet.test', expected: 'contains a test login: @poppet.test' },
  { code: 'poppet-demo', expected: 'contains a test login: poppet-demo' },
  { code: 'demo-poppet', expected: 'contains an emulator address: demo-poppet' },
  { code: 'http://10.0.2.2:9099', expected: 'contains an emulator address: 10.0.2.2:9099' },
])('rejects a bundle that contains $code', ({ code, expected }) => {
  expect(findBundleViolations({ ...VALID_BUNDLE, code })).toEqual([expected]);
});

it.each([
  { size: { bytecodeBytes: 9_437_184 }, expected: 'has 9.00 MB of bytecode, above 8.00 MB' },
  { size: { assetBytes: 3_145_728 }, expected: 'has 3.00 MB of images and sounds, above 2.00 MB' },
])('rejects a bundle that $expected', ({ size, expected }) => {
  expect(findBundleViolations({ ...VALID_BUNDLE, ...size })).toEqual([expected]);
});

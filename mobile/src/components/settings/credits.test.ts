import animationPackage from '../../../../animation/package.json';
import packageLock from '../../../../package-lock.json';
import appPackage from '../../../package.json';
import { ART_CREDITS, LIBRARY_CREDITS } from './credits';

const CREDITED_PACKAGES = [...ART_CREDITS, ...LIBRARY_CREDITS].flatMap(
  ({ packageNames = [], license }) => packageNames.map(name => ({ name, license })),
);

function getDeclaredLicense(packageName) {
  const { packages } = packageLock;
  const path = `node_modules/${packageName}`;
  return (packages[`mobile/${path}`] ?? packages[path]).license;
}

it('credits exactly the third-party production dependencies', () => {
  const dependencies = { ...appPackage.dependencies, ...animationPackage.dependencies };
  const expectedNames = Object.keys(dependencies).filter(name => !name.startsWith('@poppet/'));

  expect(CREDITED_PACKAGES.map(({ name }) => name).sort()).toEqual(expectedNames.sort());
});

it('names the license that each package declares', () => {
  const mismatchedPackages = CREDITED_PACKAGES.filter(
    ({ name, license }) => license !== getDeclaredLicense(name),
  );

  expect(mismatchedPackages).toEqual([]);
});

import { getInviteAppUrl } from '@poppet/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const [SCHEME] = getInviteAppUrl('').split(':');

function readNativeFile(filePath) {
  return readFileSync(path.resolve(__dirname, '../../mobile', filePath), 'utf8');
}

it('declares the scheme of invite links on Android', () => {
  const [activity] = /<activity[^]*<\/activity>/.exec(
    readNativeFile('android/app/src/main/AndroidManifest.xml'),
  );

  expect(activity).toContain(`<data android:scheme="${SCHEME}" />`);
});

it('declares the scheme of invite links on iOS', () => {
  const [schemes] = /CFBundleURLSchemes[^]*?<\/array>/.exec(
    readNativeFile('ios/Poppet/Info.plist'),
  );

  expect(schemes).toContain(`<string>${SCHEME}</string>`);
});

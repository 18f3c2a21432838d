import { createPermissionMethods } from './permissionMethods';

function createMethods({ checkResult, requestResult }) {
  return createPermissionMethods({
    check: async () => checkResult,
    request: async () => requestResult,
  });
}

it.each([
  { checkResult: 'granted', expected: 'granted' },
  { checkResult: 'limited', expected: 'limited' },
  { checkResult: 'denied', expected: 'requestable' },
  { checkResult: 'blocked', expected: 'denied' },
  { checkResult: 'unavailable', expected: 'denied' },
])('reports the system status $checkResult as $expected', async ({ checkResult, expected }) => {
  expect(await createMethods({ checkResult }).getPermission()).toBe(expected);
});

it('reports the first denial on Android as denied', async () => {
  const methods = createMethods({ requestResult: 'denied' });

  expect(await methods.requestPermission()).toBe('denied');
});

it('remembers a denial that the Android check does not report', async () => {
  const methods = createMethods({ checkResult: 'denied', requestResult: 'blocked' });

  await methods.requestPermission();

  expect(await methods.getPermission()).toBe('denied');
});

it('reports a permission that was granted in the system settings after a denial', async () => {
  const methods = createMethods({ checkResult: 'granted', requestResult: 'blocked' });

  await methods.requestPermission();

  expect(await methods.getPermission()).toBe('granted');
});

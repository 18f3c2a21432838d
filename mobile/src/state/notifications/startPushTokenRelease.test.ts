import { AppError } from '@poppet/core';
import { createFakeBackend } from '../testing/fakeBackend';
import { createFakeEnvironment } from '../testing/fakeEnvironment';
import { createFakeServices } from '../testing/fakeServices';
import { flushPromises } from '../testing/flushPromises';
import { startPushTokenRelease } from './startPushTokenRelease';

let backend, environment, services;

async function signOutOffline() {
  environment.setOnline(false);
  backend.endpoints.releasePushToken.mockRejectedValueOnce(new AppError('offline', 'no response'));
  backend.setAuthUser(null);
  await flushPromises();
  backend.endpoints.releasePushToken.mockClear();
}

beforeEach(() => {
  backend = createFakeBackend();
  environment = createFakeEnvironment();
  services = createFakeServices(backend);
  startPushTokenRelease(services, environment);
  services.pushService.onToken.emit({ token: 'device-1', platform: 'ios' });
});

it('keeps the token of a signed-in user', async () => {
  environment.setOnline(false);
  environment.setOnline(true);
  await flushPromises();

  expect(backend.endpoints.releasePushToken).not.toHaveBeenCalled();
});

it('stops the pushes on the device at an offline sign-out', async () => {
  await signOutOffline();

  expect(services.pushService.unregister).toHaveBeenCalled();
});

it('releases the token on the first reconnect after an offline sign-out', async () => {
  await signOutOffline();

  environment.setOnline(true);
  await flushPromises();

  expect(backend.endpoints.releasePushToken.mock.calls).toEqual([
    [{ userId: 'ann', token: 'device-1' }],
  ]);
});

it('releases the token at the next start after an offline sign-out', async () => {
  await signOutOffline();
  const nextBackend = createFakeBackend({ userId: null });
  const { deviceStorage } = services;

  startPushTokenRelease(
    { ...createFakeServices(nextBackend), deviceStorage },
    createFakeEnvironment(),
  );
  await flushPromises();

  expect(nextBackend.endpoints.releasePushToken).toHaveBeenCalledTimes(1);
});

it('deletes the stored registration once it is released', async () => {
  backend.setAuthUser(null);
  await flushPromises();

  expect(await services.deviceStorage.getItem('poppet/pushRegistration')).toBeNull();
});

import { AppError } from '@poppet/core';
import { createTestSession } from '../testing/createTestSession';
import { flushPromises } from '../testing/flushPromises';

const PUSH_TOKEN = { token: 'device-1', platform: 'ios' };

function emitToken({ services }) {
  services.pushService.onToken.emit(PUSH_TOKEN);
  return flushPromises();
}

function reopenApp({ environment }) {
  environment.setForeground(false);
  environment.setForeground(true);
}

it('requests the device token and registers it', async () => {
  const session = await createTestSession();

  await emitToken(session);

  expect(session.services.pushService.register).toHaveBeenCalledTimes(1);
  expect(session.backend.endpoints.registerPushToken.mock.calls).toEqual([[PUSH_TOKEN]]);
});

it('registers nothing before the profile exists', async () => {
  const session = await createTestSession({ user: null });

  await emitToken(session);

  expect(session.backend.endpoints.registerPushToken).not.toHaveBeenCalled();
});

it('repeats a failed registration on the return to the foreground', async () => {
  const session = await createTestSession();
  session.backend.endpoints.registerPushToken.mockRejectedValueOnce(
    new AppError('timeout', 'no response'),
  );
  await emitToken(session);

  reopenApp(session);

  expect(session.backend.endpoints.registerPushToken).toHaveBeenCalledTimes(2);
});

it('does not repeat a registration that still holds', async () => {
  const session = await createTestSession({ user: { pushToken: 'device-1', pushPlatform: 'ios' } });
  await emitToken(session);

  reopenApp(session);

  expect(session.backend.endpoints.registerPushToken).toHaveBeenCalledTimes(1);
});

it('does not compete with another open device', async () => {
  const session = await createTestSession();
  await emitToken(session);

  session.backend.updateUser({
    pushToken: 'device-2',
    pushPlatform: 'ios',
    otherPushDevices: [PUSH_TOKEN],
  });

  expect(session.backend.endpoints.registerPushToken).toHaveBeenCalledTimes(1);
});

it('registers again when the server has removed every device', async () => {
  const session = await createTestSession({ user: { pushToken: 'device-1', pushPlatform: 'ios' } });
  await emitToken(session);

  session.backend.updateUser({ pushToken: null, pushPlatform: null });

  expect(session.backend.endpoints.registerPushToken).toHaveBeenCalledTimes(2);
});

import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNativePushService } from './nativePushService';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.useFakeTimers();

const RESPONSE = {
  notification: { request: { identifier: 'n1', content: { data: { screen: 'friends' } } } },
};
const listener = jest.fn();

beforeEach(() => jest.clearAllMocks());

it.each(['ios', 'android'])('delivers the token of an %s device', platform => {
  createNativePushService().onToken(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  emitToken({ type: platform, data: 'token-1' });

  expect(listener).toHaveBeenCalledWith({ token: 'token-1', platform });
});

it('rejects when the system issues no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('FirebaseApp is missing'));

  await expect(createNativePushService().register()).rejects.toThrow('FirebaseApp is missing');
});

it('times out when the token request never settles', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

  const result = createNativePushService().register();
  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

it('reports a tap while the app is running', () => {
  createNativePushService().onOpen(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener).toHaveBeenCalledWith({ screen: 'friends' });
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  createNativePushService().onOpen(listener);

  expect(listener).toHaveBeenCalledWith({ screen: 'friends' });
});

it('clears the launch response, so that a JavaScript reload does not repeat it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  createNativePushService();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a tap on each of two notifications that share an identifier', () => {
  createNativePushService().onOpen(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  for (const date of [1, 2]) emitResponse({ notification: { ...RESPONSE.notification, date } });

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([
  [
    'a data message',
    { notification: null, data: { push: '{"kind":"clear"}' } },
    [[{ kind: 'clear' }]],
  ],
  ['an iOS alert', { notification: {}, data: { body: { screen: 'friends' } } }, []],
  ['a tap', RESPONSE, []],
])('runs its background task for %s', async (_description, payload, expectedCalls) => {
  createNativePushService().setPushHandler(listener);
  const [taskName, runTask] = defineTask.mock.lastCall;

  await runTask({ data: payload });

  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('stops remote notifications on iOS, where the system displays them', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createNativePushService().unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

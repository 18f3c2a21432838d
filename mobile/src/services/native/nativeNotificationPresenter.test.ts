import notifee, { EventType } from '@notifee/react-native';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { createNativeNotificationPresenter } from './nativeNotificationPresenter';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const TARGET = { screen: 'chat', conversationId: 'a_b' };
const MESSAGE = { title: 'Theo', body: 'poked you', target: TARGET };
const DETAIL = { notification: { id: 'n1', data: TARGET } };
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('shows a pressable banner that carries the target', async () => {
  await createNativeNotificationPresenter().showBanner(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Theo',
    body: 'poked you',
    data: TARGET,
    android: { channelId: 'messages', pressAction: { id: 'default' } },
  });
});

it.each([
  { platform: 'android', expected: '&lt;b>you &amp; me' },
  { platform: 'ios', expected: '<b>you & me' },
])('keeps markup in a message as text on $platform', async ({ platform, expected }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNativeNotificationPresenter().showBanner({ ...MESSAGE, body: '<b>you & me' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expected);
});

it('creates the channel that the Android manifest names for pushes', () => {
  const manifestPath = require.resolve('../../../android/app/src/main/AndroidManifest.xml');
  const [, channelId] = /channel_id"\s+android:value="(\w+)"/.exec(
    readFileSync(manifestPath, 'utf8'),
  );

  createNativeNotificationPresenter();

  expect(notifee.createChannel.mock.lastCall[0].id).toBe(channelId);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', method => {
  createNativeNotificationPresenter().onOpen(listener);
  const [emitEvent] = notifee[method].mock.lastCall;

  emitEvent({ type: EventType.PRESS, detail: DETAIL });

  expect(listener).toHaveBeenCalledWith(TARGET);
});

it('ignores a dismissed banner', () => {
  createNativeNotificationPresenter().onOpen(listener);
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;

  emitEvent({ type: EventType.DISMISSED, detail: DETAIL });

  expect(listener).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(DETAIL);

  const target = await new Promise(resolve => createNativeNotificationPresenter().onOpen(resolve));

  expect(target).toEqual(TARGET);
});

it.each([
  { status: 'granted', expected: 'granted' },
  { status: 'blocked', expected: 'denied' },
])('reports a $status request as $expected', async ({ status, expected }) => {
  requestNotifications.mockResolvedValueOnce({ status });

  expect(await createNativeNotificationPresenter().requestPermission()).toBe(expected);
});

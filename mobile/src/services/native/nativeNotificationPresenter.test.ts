import notifee, { EventType } from '@notifee/react-native';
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
  notifee.createChannel.mockImplementation(async ({ id }) => id);
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'a_b' }, { id: 'a_c' }]);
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

it("gives a notification its conversation's id and thread, so that the next one replaces it", async () => {
  await createNativeNotificationPresenter().showBanner(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'a_b',
    ios: { threadId: 'a_b' },
  });
});

it('replaces a displayed notification without an alert', async () => {
  await createNativeNotificationPresenter().replaceNotification(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    android: { onlyAlertOnce: true },
    ios: { foregroundPresentationOptions: { banner: false, sound: false } },
  });
});

it('does not bring back a notification that the user has dismissed', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([]);

  await createNativeNotificationPresenter().replaceNotification(MESSAGE);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('dismisses only the notifications of the given targets', async () => {
  await createNativeNotificationPresenter().dismissNotifications([TARGET, { screen: 'friends' }]);

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(['a_b']);
});

it('reports a tap on each of two notifications of one conversation', async () => {
  const presenter = createNativeNotificationPresenter();
  presenter.onOpen(listener);
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
  await presenter.showBanner(MESSAGE);
  await presenter.showBanner(MESSAGE);

  for (const [notification] of notifee.displayNotification.mock.calls) {
    emitEvent({ type: EventType.PRESS, detail: { notification } });
  }

  expect(listener).toHaveBeenCalledTimes(2);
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

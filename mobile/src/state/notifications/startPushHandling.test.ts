import { createFakeEnvironment } from '../testing/fakeEnvironment';
import { createFakeServices } from '../testing/fakeServices';
import { startPushHandling } from './startPushHandling';

const TARGET = { screen: 'chat', conversationId: 'ann_theo' };
const SHOW = {
  kind: 'show',
  recipientId: 'ann',
  target: TARGET,
  title: 'Theo',
  body: 'secret',
  eventTime: 100,
};
const UNSEND = { ...SHOW, kind: 'replace', body: 'unsent a message' };
const CLEAR = { kind: 'clear', recipientId: 'ann', target: TARGET, eventTime: 100 };

let environment, services, presenter;

async function receivePushes(...pushes) {
  const [handlePush] = services.pushService.setPushHandler.mock.lastCall;
  await Promise.all(pushes.map(handlePush));
}

const getShownBodies = () => presenter.showBanner.mock.calls.map(([{ body }]) => body);

beforeEach(async () => {
  environment = createFakeEnvironment();
  environment.setForeground(false);
  services = createFakeServices();
  presenter = services.notificationPresenter;
  await services.deviceStorage.setItem('poppet/signedInUserId', 'ann');
  startPushHandling(services, environment);
});

it('shows a repeated push once', async () => {
  await receivePushes(SHOW, SHOW);

  expect(getShownBodies()).toEqual(['secret']);
});

it('shows nothing after a sign-out', async () => {
  await services.deviceStorage.removeItem('poppet/signedInUserId');

  await receivePushes(SHOW);

  expect(getShownBodies()).toEqual([]);
});

it("shows nothing of another account's", async () => {
  await receivePushes({ ...SHOW, recipientId: 'bob' });

  expect(getShownBodies()).toEqual([]);
});

it('leaves the foreground to the banner of the app', async () => {
  environment.setForeground(true);

  await receivePushes(SHOW);

  expect(getShownBodies()).toEqual([]);
});

it('replaces the notification of an unsent message', async () => {
  await receivePushes(SHOW, UNSEND);

  expect(presenter.replaceNotification.mock.calls).toEqual([[UNSEND]]);
});

it('clears the notification of a chat that was read on another phone', async () => {
  await receivePushes(SHOW, CLEAR);

  expect(presenter.dismissNotifications.mock.calls).toEqual([[[TARGET]]]);
});

it.each([UNSEND, CLEAR])('does not show a message whose $kind arrived first', async push => {
  await receivePushes(push, SHOW);

  expect(getShownBodies()).not.toContain('secret');
});

it('keeps a notification that is newer than a late clear', async () => {
  await receivePushes({ ...SHOW, eventTime: 200 }, CLEAR);

  expect(presenter.dismissNotifications).not.toHaveBeenCalled();
});

import { AppState } from 'react-native';
import { createFakePushService } from './fakePushService';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
  Platform: { OS: 'ios' },
}));
jest.useFakeTimers();

const PUSH = { title: 'Theo', body: 'poked you', target: { screen: 'friends' } };

function createFixture() {
  const pushes = [];
  const showPush = jest.fn();
  global.fetch = jest.fn(async () => ({ json: async () => ({ pushes: [...pushes] }) }));
  const pushService = createFakePushService({ functionsUrl: '', token: 'token-1', showPush });
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  return { pushes, showPush, pushService, setAppState };
}

async function sendPushInBackground({ pushes, setAppState }) {
  setAppState('background');
  await jest.advanceTimersByTimeAsync(0);
  pushes.push(PUSH);
  await jest.advanceTimersByTimeAsync(3000);
}

afterEach(() => jest.clearAllTimers());

it('shows only the pushes that arrive in the background, once each', async () => {
  const fixture = createFixture();
  fixture.pushes.push({ ...PUSH, body: 'sent in the foreground' });

  await sendPushInBackground(fixture);

  expect(fixture.showPush.mock.calls.map(([push]) => push.body)).toEqual(['poked you']);
});

it('reports a tap on a push', async () => {
  const fixture = createFixture();
  const listener = jest.fn();
  fixture.pushService.onOpen(listener);
  await sendPushInBackground(fixture);
  const [, openTarget] = fixture.showPush.mock.lastCall;

  openTarget();

  expect(listener).toHaveBeenCalledWith({ screen: 'friends' });
});

it('stops polling in the foreground', async () => {
  const { setAppState } = createFixture();
  setAppState('background');

  setAppState('active');
  await jest.advanceTimersByTimeAsync(3000);

  expect(fetch).toHaveBeenCalledTimes(1);
});

import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { closeServer, listenOnLoopback } from '../testing/loopbackServer';
import { GatewayPushSender } from './gatewayPushSender';

const TARGET = { screen: 'chat', conversationId: 'ann_bob' };
const PUSH = {
  kind: 'show',
  title: 'Ann',
  body: 'poked you',
  target: TARGET,
  eventTime: 1,
  recipientId: 'bob',
  badgeCount: 3,
};
let receivedRequest;
let gatewayResponse;
let host;

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  receivedRequest = { method, url, headers, body: await json(request) };
  response.writeHead(gatewayResponse.status).end(JSON.stringify(gatewayResponse.body));
});

function pushToDevice({ platform = 'ios', credentials = '', push = PUSH } = {}) {
  const sender = new GatewayPushSender(`http://${credentials}${host}/api/push`);
  return sender.sendPush({ token: 'token-1', platform }, push);
}

beforeAll(async () => {
  host = await listenOnLoopback(server);
});
afterAll(() => closeServer(server));
beforeEach(() => {
  gatewayResponse = { status: 200, body: { counts: 1, logs: [], success: 'ok' } };
});

it('posts an iOS alert that replaces the earlier one of its conversation', async () => {
  const result = await pushToDevice();

  expect(result).toBe('sent');
  expect(receivedRequest).toMatchObject({ method: 'POST', url: '/api/push' });
  expect(receivedRequest.body.notifications).toEqual([
    {
      platform: 1,
      topic: 'app.poppet.messenger',
      tokens: ['token-1'],
      title: 'Ann',
      message: 'poked you',
      sound: 'default',
      priority: 'high',
      badge: 3,
      collapse_id: 'ann_bob',
      'thread-id': 'ann_bob',
      data: { body: TARGET },
    },
  ]);
});

it('posts an iOS replacement without a sound', async () => {
  await pushToDevice({ push: { ...PUSH, kind: 'replace' } });

  const [notification] = receivedRequest.body.notifications;
  expect(notification).toMatchObject({ collapse_id: 'ann_bob', interruption_level: 'passive' });
  expect(notification).not.toHaveProperty('sound');
});

it('clears an iOS notification through the background task', async () => {
  const push = { kind: 'clear', target: TARGET, eventTime: 1, recipientId: 'bob', badgeCount: 0 };

  await pushToDevice({ push });

  const [notification] = receivedRequest.body.notifications;
  expect(notification).toMatchObject({ content_available: true, badge: 0 });
  expect(JSON.parse(notification.data.push)).toEqual(push);
});

it('posts an Android data message, with no field that displays or collapses it', async () => {
  await pushToDevice({ platform: 'android' });

  expect(receivedRequest.body.notifications).toEqual([
    {
      platform: 2,
      tokens: ['token-1'],
      android: { priority: 'high' },
      data: { push: JSON.stringify(PUSH) },
    },
  ]);
});

it('sends the credentials in the URL as Basic authentication', async () => {
  await pushToDevice({ credentials: 'poppet:p%40ss@' });

  expect(receivedRequest.headers.authorization).toBe(`Basic ${btoa('poppet:p@ss')}`);
});

it.each(['Unregistered', 'NotRegistered', 'BadDeviceToken', 'Requested entity was not found.'])(
  'reports an invalid token for %j',
  async error => {
    gatewayResponse.body.logs = [{ type: 'failed-push', error }];

    expect(await pushToDevice()).toBe('invalid_token');
  },
);

it.each([
  [{ status: 200, body: { counts: 1, logs: [{ error: 'TooManyRequests' }] } }, 'TooManyRequests'],
  [{ status: 200, body: { counts: 0, logs: [] } }, 'platform ios disabled'],
  [{ status: 503, body: {} }, 'status 503'],
])('rejects for the response %j', async (response, message) => {
  gatewayResponse = response;

  await expect(pushToDevice()).rejects.toThrow(message);
});

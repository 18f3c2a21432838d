import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { closeServer, listenOnLoopback } from '../testing/loopbackServer';
import { GatewayPushSender } from './gatewayPushSender';

const TARGET = { screen: 'chat', conversationId: 'ann_bob' };
let receivedRequest;
let gatewayResponse;
let host;

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  receivedRequest = { method, url, headers, body: await json(request) };
  response.writeHead(gatewayResponse.status).end(JSON.stringify(gatewayResponse.body));
});

function pushToDevice({ platform = 'ios', credentials = '' } = {}) {
  const sender = new GatewayPushSender(`http://${credentials}${host}/api/push`);
  return sender.sendPush(
    { token: 'token-1', platform },
    { title: 'Ann', body: 'poked you', target: TARGET },
  );
}

beforeAll(async () => {
  host = await listenOnLoopback(server);
});
afterAll(() => closeServer(server));
beforeEach(() => {
  gatewayResponse = { status: 200, body: { counts: 1, logs: [], success: 'ok' } };
});

it.each([
  ['ios', { platform: 1, topic: 'app.poppet.messenger', sound: 'default' }],
  ['android', { platform: 2, android: { notification: { channel_id: 'messages' } } }],
])('posts the notification for %s', async (platform, platformFields) => {
  const result = await pushToDevice({ platform });

  expect(result).toBe('sent');
  expect(receivedRequest).toMatchObject({ method: 'POST', url: '/api/push' });
  expect(receivedRequest.body).toEqual({
    notifications: [
      {
        ...platformFields,
        tokens: ['token-1'],
        title: 'Ann',
        message: 'poked you',
        priority: 'high',
        data: { body: TARGET },
      },
    ],
  });
});

it('sends the credentials in the URL as Basic authentication', async () => {
  await pushToDevice({ credentials: 'poppet:p%40ss@' });

  expect(receivedRequest.headers.authorization).toBe(`Basic ${btoa('poppet:p@ss')}`);
});

it.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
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

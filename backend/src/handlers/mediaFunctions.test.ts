import { DAILY_LIMITS, MAX_PHOTO_BYTES } from '@poppet/core';
import express from 'express';
import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { consumeQuota } from '../services/quotas';
import { createSilentAudio } from '../testing/createSilentAudio';
import { createUser, JPEG_BYTES, sendPhoto } from '../testing/fixtures';
import { closeServer, listenOnLoopback } from '../testing/loopbackServer';
import { getDocuments } from '../testing/storedData';
import { context } from '../testing/testContext';
import { createMediaFunctions } from './mediaFunctions';

/** One white pixel. */
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC',
  'base64',
);
const { uploadMedia, media } = createMediaFunctions(() => context);

// Provides `rawBody` and strips the function name from the path, as the Functions runtime does.
const server = createServer(
  express()
    .use(
      express.raw({
        type: () => true,
        limit: '10mb',
        verify: (request, _response, body) => (request.rawBody = body),
      }),
    )
    .use('/uploadMedia', uploadMedia)
    .use('/media', media),
);
let host;

/** The Auth emulator accepts unsigned ID tokens. */
function createIdToken(userId) {
  const { projectId } = context.auth.app.options;
  const iat = Math.floor(Date.now() / 1000);
  const claims = {
    sub: userId,
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    iat,
    auth_time: iat,
    exp: iat + 3600,
  };
  const encodePart = part => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none' })}.${encodePart(claims)}.`;
}

function sendRequest(method, path, { userId, body, headers } = {}) {
  const authorization = userId && { Authorization: `Bearer ${createIdToken(userId)}` };
  return fetch(`http://${host}${path}`, {
    method,
    body,
    headers: { ...authorization, ...headers },
  });
}

async function uploadAsAnn(body) {
  const headers = { 'Content-Type': 'image/jpeg' };
  const response = await sendRequest('POST', '/uploadMedia', { userId: 'ann', body, headers });
  return `/media/${(await response.json()).mediaId}`;
}

function createJpeg(byteCount) {
  return Buffer.concat([JPEG_BYTES, randomBytes(byteCount - JPEG_BYTES.length)]);
}

beforeAll(async () => {
  host = await listenOnLoopback(server);
});
afterAll(() => closeServer(server));
beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it('serves a 5 MB photo byte for byte', async () => {
  const bytes = createJpeg(MAX_PHOTO_BYTES);

  const response = await sendRequest('GET', await uploadAsAnn(bytes));

  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it('serves the detected type with immutable cache headers', async () => {
  const response = await sendRequest('GET', await uploadAsAnn(PNG_BYTES));

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/png',
    'cache-control': 'private, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['more than 5 MB', { userId: 'ann', body: createJpeg(MAX_PHOTO_BYTES + 1) }, 'photo_too_large'],
  ['an SVG file', { userId: 'ann', body: '<svg></svg>' }, 'photo_unsupported_format'],
  ['a truncated header', { userId: 'ann', body: JPEG_BYTES.subarray(0, 12) }, 'photo_unreadable'],
  ['no body', { userId: 'ann' }, 'photo_unsupported_format'],
  ['no token', { body: JPEG_BYTES }, 'unauthenticated'],
  [
    'a malformed token',
    { body: JPEG_BYTES, headers: { Authorization: 'Bearer x' } },
    'unauthenticated',
  ],
])('refuses an upload with %s', async (_description, options, code) => {
  const response = await sendRequest('POST', '/uploadMedia', options);

  expect([response.ok, await response.json()]).toEqual([false, { code }]);
  expect(await getDocuments('mediaFiles')).toEqual([]);
});

it.each([`/media/${'0'.repeat(32)}`, '/media/not-an-id', '/media'])(
  'responds to %s with 404',
  async path => {
    expect((await sendRequest('GET', path)).status).toBe(404);
  },
);

it.each([
  { userId: 'ann', status: 404 },
  { userId: 'bob', status: 200 },
  { userId: undefined, status: 200 },
])("responds with $status after $userId deletes Ann's photo", async ({ userId, status }) => {
  const path = await uploadAsAnn(JPEG_BYTES);

  await sendRequest('DELETE', path, { userId });

  expect((await sendRequest('GET', path)).status).toBe(status);
});

it('does not let the sender delete the file of an event, which could be evidence', async () => {
  const mediaId = await sendPhoto();

  const response = await sendRequest('DELETE', `/media/${mediaId}`, { userId: 'ann' });

  expect(await response.json()).toEqual({ code: 'event_not_deletable' });
  expect((await sendRequest('GET', `/media/${mediaId}`)).status).toBe(200);
});

it('names the allowed method when it refuses another', async () => {
  const response = await sendRequest('GET', '/uploadMedia');

  expect([response.status, response.headers.get('Allow')]).toEqual([405, 'POST']);
});

it('allows a cross-origin upload', async () => {
  const headers = {
    Origin: 'http://localhost:8081',
    'Access-Control-Request-Method': 'POST',
    'Access-Control-Request-Headers': 'authorization',
  };

  const response = await sendRequest('OPTIONS', '/uploadMedia', { headers });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': 'http://localhost:8081',
    'access-control-allow-headers': 'authorization',
  });
});

describe('voice messages', () => {
  function uploadVoice(body) {
    const headers = { 'Content-Type': 'audio/mp4' };
    return sendRequest('POST', '/uploadMedia', { userId: 'ann', body, headers });
  }

  it('serves a recording as audio', async () => {
    const { mediaId } = await (await uploadVoice(await createSilentAudio(3000))).json();

    const response = await sendRequest('GET', `/media/${mediaId}`);

    expect(response.headers.get('Content-Type')).toBe('audio/mp4');
  });

  it('refuses other content that is declared as audio', async () => {
    const response = await uploadVoice('<html></html>');

    expect(await response.json()).toEqual({ code: 'voice_unreadable' });
  });

  it('refuses a recording above the daily limit', async () => {
    const amount = DAILY_LIMITS.voiceUploads;
    await consumeQuota(context, { userId: 'ann', quotaName: 'voiceUploads', amount });

    const response = await uploadVoice(await createSilentAudio(3000));

    expect(await response.json()).toEqual({ code: 'voice_limit_reached' });
  });
});

import { flushPromises } from '../state/testing/flushPromises';
import { HttpMediaStore } from './httpMediaStore';

const MEDIA_ID = '0123456789abcdef0123456789abcdef';
const MEDIA_URL = `https://functions.example.com/media/${MEDIA_ID}`;

const mediaStore = new HttpMediaStore({
  functionsUrl: 'https://functions.example.com',
  auth: { getIdToken: async () => 'id-token' },
});

let requests;

class FakeXmlHttpRequest {
  upload = {};
  headers = {};
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name] = value);
  send = body => requests.push(Object.assign(this, { body }));
  abort = () => this.finish('onabort');

  finish(handlerName, fields?) {
    Object.assign(this, fields)[handlerName]();
    this.onloadend();
  }
}

/** Starts an upload and answers the read of the local file. `outcome` is the result or the error. */
async function startUpload({ size = 1000, ...options } = {}) {
  const outcome = mediaStore
    .upload('file:///photo.jpg', 'image/jpeg', options)
    .catch(error => error);
  requests[0].finish('onload', { status: 200, response: { size } });
  await flushPromises();
  return { outcome, request: requests[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
});

describe('upload', () => {
  it('returns the URL of the photo', async () => {
    const { outcome, request } = await startUpload();

    request.finish('onload', { status: 200, response: { mediaId: MEDIA_ID } });

    expect(await outcome).toEqual({ url: MEDIA_URL });
  });

  it('posts the bytes with the ID token', async () => {
    const { request } = await startUpload();

    request.finish('onload', { status: 200, response: { mediaId: MEDIA_ID } });

    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://functions.example.com/uploadMedia',
      headers: { Authorization: 'Bearer id-token', 'Content-Type': 'image/jpeg' },
      body: { size: 1000 },
    });
  });

  it.each([
    ['photo_limit_reached', 'onload', { status: 429, response: { code: 'photo_limit_reached' } }],
    ['unknown', 'onload', { status: 502, response: null }],
    ['offline', 'onerror', {}],
  ])('rejects with %s after %s %j', async (code, handlerName, fields) => {
    const { outcome, request } = await startUpload();

    request.finish(handlerName, fields);

    expect(await outcome).toMatchObject({ code });
  });

  it('rejects a photo above 5 MB without sending it', async () => {
    const { outcome, request } = await startUpload({ size: 5 * 1024 * 1024 + 1 });

    expect(await outcome).toMatchObject({ code: 'photo_too_large' });
    expect(request).toBeUndefined();
  });

  it('rejects a file that cannot be read', async () => {
    const result = mediaStore.upload('file:///missing.jpg', 'image/jpeg');

    requests[0].finish('onerror');

    await expect(result).rejects.toMatchObject({ code: 'photo_unreadable' });
  });

  it('reports a stalled read of the file as a timeout, which the outbox retries', async () => {
    const outcome = mediaStore.upload('file:///photo.jpg', 'image/jpeg').catch(error => error);

    jest.advanceTimersByTime(15_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  it('times out after 15 s without progress', async () => {
    const { outcome } = await startUpload();

    jest.advanceTimersByTime(15_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  it('completes a slow upload that makes progress', async () => {
    const onProgress = jest.fn();
    const { outcome, request } = await startUpload({ onProgress });

    for (const loaded of [500, 1000]) {
      jest.advanceTimersByTime(10_000);
      request.upload.onprogress({ loaded, total: 1000 });
    }
    request.finish('onload', { status: 200, response: { mediaId: MEDIA_ID } });

    expect(await outcome).toEqual({ url: MEDIA_URL });
    expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
  });
});

it('never sends the ID token to another host', async () => {
  const result = mediaStore.remove(`https://other.example.com/media/${MEDIA_ID}`);

  await expect(result).rejects.toMatchObject({ code: 'invalid_request' });
  expect(requests).toEqual([]);
});

it.each([
  [MEDIA_URL, true],
  [`${MEDIA_URL}?redirect=1`, false],
  [`https://functions.example.com.other.example/media/${MEDIA_ID}`, false],
  ['https://functions.example.com/media/../deleteAccount', false],
  ['file:///photo.jpg', false],
])('recognizes %s as its own URL: %s', (url, expected) => {
  expect(mediaStore.isOwnUrl(url)).toBe(expected);
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakePushSender } from './fakePushSender';

const DEVICE = { token: 'token-1', platform: 'ios' };
const MESSAGE = { title: 'Theo', body: 'two\nlines', target: { screen: 'friends' } };

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'poppet-pushes-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

it('lists a push that another instance sent', async () => {
  await new FakePushSender(directory).sendPush(DEVICE, MESSAGE);

  expect(new FakePushSender(directory).getPushes('token-1')).toEqual([MESSAGE]);
});

it('lists no push of another token', async () => {
  const pushSender = new FakePushSender(directory);

  await pushSender.sendPush(DEVICE, MESSAGE);

  expect(pushSender.getPushes('token-2')).toEqual([]);
});

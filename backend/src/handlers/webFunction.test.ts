import { COMMUNITY_RULES, PRIVACY_POLICY } from '@poppet/core';
import escapeHtml from 'escape-html';
import express from 'express';
import { createServer } from 'node:http';
import { getInviteLink } from '../services/invites/inviteLinks';
import { exportClip } from '../services/pictures/exportClip';
import { createUser, updateUser } from '../testing/fixtures';
import { closeServer, listenOnLoopback } from '../testing/loopbackServer';
import { context, renderer } from '../testing/testContext';
import { createWebFunction } from './webFunction';

const server = createServer(express().use('/web', createWebFunction(() => context).web));
let host;

function fetchUrl(url) {
  return fetch(url.replace('https://functions.poppet.test', `http://${host}`));
}

const fetchPath = path => fetch(`http://${host}/web/${path}`);

beforeAll(async () => {
  host = await listenOnLoopback(server);
});
afterAll(() => closeServer(server));
beforeEach(async () => {
  renderer.renderPicture.mockResolvedValue({ mimeType: 'image/gif', bytes: Buffer.from('GIF89a') });
  await createUser('ann');
});

describe('the invite page', () => {
  it('opens the app, links to the download and has a preview image', async () => {
    const { url, code } = await getInviteLink(context, 'ann');

    const page = await (await fetchUrl(url)).text();

    expect(page).toContain(`href="poppet://invite/${code}"`);
    expect(page).toContain(`href="https://poppet.test/download?invite=${code}"`);
    expect(page).toContain(`<meta property="og:image" content="${url}/preview.jpg"`);
  });

  it('keeps markup in a name as text', async () => {
    const { url } = await getInviteLink(context, 'ann');
    await updateUser('ann', { displayName: '"><script>' });

    const page = await (await fetchUrl(url)).text();

    expect(page).toContain('<bdi>&quot;&gt;&lt;script&gt;</bdi>');
    expect(page).not.toContain('<script');
  });

  it('renders the picture of an avatar once for all links', async () => {
    for (let count = 0; count < 2; count++) {
      const { url } = await getInviteLink(context, 'ann');
      await fetchUrl(`${url}/wave.gif`);
    }

    expect(renderer.renderPicture.mock.calls).toEqual([[{ type: 'inviteWave', avatar: null }]]);
  });
});

it('serves an exported clip', async () => {
  const { url } = await exportClip(context, 'ann', { itemId: 'action_poke' });

  const response = await fetchUrl(url);

  expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
    'image/gif',
    'GIF89a',
  ]);
});

it.each([
  'invite/000000000000',
  'invite/000000000000/wave.gif',
  'invite/%00',
  'mascot/angry.png',
  `clips/${'0'.repeat(64)}.gif`,
  '',
])('responds to /%s with a page of status 404', async path => {
  const response = await fetchPath(path);

  expect([response.status, await response.text()]).toEqual([
    404,
    expect.stringContaining('doesn&#39;t work'),
  ]);
});

it.each([
  ['privacy', PRIVACY_POLICY.topics],
  ['community', COMMUNITY_RULES.topics],
  ['delete-account', PRIVACY_POLICY.topics.filter(({ id }) => id === 'deletion')],
])("shows the app's text and the support address on /%s", async (path, topics) => {
  const page = await (await fetchPath(path)).text();

  expect(topics.filter(({ text }) => !page.includes(escapeHtml(text)))).toEqual([]);
  expect(page).toMatch(/>\s*support@poppet\.test\s*</);
});

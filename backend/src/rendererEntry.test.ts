import { DEFAULT_AVATAR } from '@poppet/core';
import { execFileSync, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist');

/** Uses a child process, because Jest's sandbox makes the loops over pixels ten times slower. */
function renderPicture(picture) {
  const script = `require('./rendererEntry.js').renderPicture(${JSON.stringify(picture)}).then(file => process.stdout.write(file.bytes))`;
  return execFileSync(process.execPath, ['--eval', script], {
    cwd: BUNDLE_DIRECTORY,
    maxBuffer: Infinity,
  });
}

function renderAction(itemId, placeId) {
  const request = { type: 'action', itemId, from: 'user', sentence: '' };
  return renderPicture({
    type: 'scene',
    request,
    user: DEFAULT_AVATAR,
    partner: 'mascot',
    placeId,
    isNight: false,
  });
}

beforeAll(() => {
  execSync('npm run build:backend', { cwd: path.resolve(__dirname, '../..'), stdio: 'pipe' });
});

it('keeps the art and the graphics library out of the bundle that every function loads', () => {
  const bundle = readFileSync(path.join(BUNDLE_DIRECTORY, 'index.js'), 'utf8');

  expect(bundle.match(/@napi-rs\/canvas|fluent-emoji|animation\/engine/g)).toBeNull();
});

it('renders a busy clip in a busy place as an endless GIF of at most 2 MB', async () => {
  const bytes = renderAction('action_fireworks', 'place_new_york');

  const { format, loop, pages } = await sharp(bytes).metadata();
  expect({ format, loop }).toEqual({ format: 'gif', loop: 0 });
  expect(pages).toBeGreaterThan(40);
  expect(bytes.length).toBeLessThanOrEqual(2_000_000);
});

it('renders a mood on a transparent background, in the last frame too', async () => {
  const bytes = renderPicture({
    type: 'sticker',
    avatar: DEFAULT_AVATAR,
    moodId: 'mood_happy',
  });

  const { pages } = await sharp(bytes).metadata();
  const alpha = (await sharp(bytes, { page: pages - 1 }).stats()).channels[3];
  expect([alpha.min, alpha.max]).toEqual([0, 255]);
  expect(alpha.mean).toBeLessThan(160);
});

it('renders a link preview in the size that messengers expect', async () => {
  const bytes = renderPicture({ type: 'invitePreview', avatar: DEFAULT_AVATAR });

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
});

// Usage: npm run -s sheet:gifs -- [--place place_paris] [--night] [part of an item id ...]
import { renderPicture } from '@poppet/backend/src/renderer/renderPicture';
import type { Picture } from '@poppet/backend/src/services/picture';
import { ITEMS_BY_KIND } from '@poppet/core';
import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { SAMPLE_AVATARS } from '../sampleAvatars';

const OUTPUT_DIRECTORY = 'output/gifs';
const MICROSECONDS_PER_MS = 1000;

const { values: options, positionals: idParts } = parseArgs({
  allowPositionals: true,
  options: {
    place: { type: 'string', default: 'place_beach' },
    night: { type: 'boolean', default: false },
  },
});

function describeItem(kind: string, itemId: string): Picture {
  const { ruby, theo } = SAMPLE_AVATARS;
  if (kind === 'mood') return { type: 'sticker', avatar: ruby, moodId: itemId };
  const type = kind === 'gift' ? 'giftUse' : 'action';
  const request = { type, itemId, from: 'user', sentence: '' } as const;
  return {
    type: 'scene',
    request,
    user: ruby,
    partner: theo,
    placeId: options.place,
    isNight: options.night,
  };
}

/** Writes the GIF that `exportClip` returns for each item, and prints its size and CPU time. */
async function renderGifs(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const { action, gift, mood } = ITEMS_BY_KIND;
  for (const { kind, id } of [...action, ...gift, ...mood]) {
    if (idParts.length > 0 && !idParts.some(idPart => id.includes(idPart))) continue;
    const startUsage = process.cpuUsage();
    const { bytes } = await renderPicture(describeItem(kind, id));
    const { user, system } = process.cpuUsage(startUsage);

    const filePath = `${OUTPUT_DIRECTORY}/${id}.gif`;
    await writeFile(filePath, bytes);
    const { width, height, pages } = await sharp(bytes).metadata();
    const cpuMs = Math.round((user + system) / MICROSECONDS_PER_MS);
    console.log(
      `${filePath}: ${width}×${height}, ${pages} frames, ${bytes.length} bytes, ${cpuMs} ms of CPU`,
    );
  }
}

void renderGifs();

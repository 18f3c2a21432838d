import { POSES } from '@poppet/animation/content/poses/poses';
import { createFrameComposer } from '@poppet/animation/content/stills/createFrameComposer';
import { prepareStill } from '@poppet/animation/content/stills/prepareStill';
import { ALL_CLIPS } from '@poppet/animation/content/testing/allClips';
import { findProblemsOnEveryBuild } from '@poppet/animation/content/testing/extremeBuilds';
import type { Clip } from '@poppet/animation/engine/clips/format/clip';
import { WORLD_BOUNDS, type ByRole } from '@poppet/animation/engine/clips/world';
import { composeTile } from '@poppet/animation/engine/stills/composeTile';
import {
  createBackdrop,
  createView,
  drawFrame,
  drawLayers,
} from '@poppet/backend/src/renderer/drawFrame';
import type { Avatar } from '@poppet/core';
import { parseArgs } from 'node:util';
import { getAvatarPair } from './clipSheetPairs';
import { saveContactSheet, type SheetCell } from './saveContactSheet';

const MAX_PRINTED_PROBLEMS = 6;
const FRAME_WIDTH = 624;
const BACKDROP_WIDTH = 1080;
const WIDE_CAMERA = { x: 0, y: 0, zoom: 1, shake: { x: 0, y: 0 } };
const STRIP_LAYOUT = { columnCount: 5, cellWidth: 312, cellHeight: 224 };
const CLOSE_UP_LAYOUT = { columnCount: 3, cellWidth: 520, cellHeight: 374 };
const TILE_LAYOUT = { columnCount: 8, cellWidth: 190, cellHeight: 160 };

const { positionals: idFilters, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string', default: 'clips' },
    frames: { type: 'string', default: '10' },
    times: { type: 'string' },
    place: { type: 'string', default: 'place_beach' },
    pair: { type: 'string', default: 'plain' },
    mirror: { type: 'boolean', default: false },
    night: { type: 'boolean', default: false },
    wide: { type: 'boolean', default: false },
    blind: { type: 'boolean', default: false },
    check: { type: 'boolean', default: false },
    tiles: { type: 'boolean', default: false },
    poses: { type: 'boolean', default: false },
  },
});

const direction = options.mirror ? -1 : 1;
const pairs = options.pair.split(',').map(name => getAvatarPair(name, options.mirror));

const backdrop = createBackdrop(options.place, options.night, BACKDROP_WIDTH);

/** The frames are evenly spaced, but the one nearest to the key moment moves onto it. */
function getFrameTimes({ durationMs, keyMs }: Clip): number[] {
  if (options.times)
    return options.times.split(',').map(time => (time === 'key' ? keyMs : Number(time)));
  const length = Number(options.frames);
  const intervalMs = durationMs / (length + 1);
  const keyIndex = Math.round(keyMs / intervalMs) - 1;
  return Array.from({ length }, (_, index) =>
    index === keyIndex ? keyMs : Math.round(intervalMs * (index + 1)),
  );
}

function renderStrip(id: string, clip: Clip, avatars: ByRole<Avatar>): Promise<SheetCell>[] {
  const composeFrame = createFrameComposer(clip, avatars, direction);
  return getFrameTimes(clip).map(async timeMs => {
    const frame = composeFrame(timeMs);
    const camera = options.wide ? WIDE_CAMERA : frame.camera;
    const context = createView(WORLD_BOUNDS, FRAME_WIDTH);
    await drawFrame(context, { ...frame, camera }, WORLD_BOUNDS, backdrop);
    return {
      label: options.blind ? `${timeMs}` : `${id} ${timeMs}${timeMs === clip.keyMs ? ' key' : ''}`,
      image: await context.canvas.encode('png'),
    };
  });
}

async function renderTile(id: string, clip: Clip, avatars: ByRole<Avatar>): Promise<SheetCell> {
  const { fittedClip, figures } = prepareStill(clip, avatars);
  const { layers, bounds } = composeTile(fittedClip, figures, direction);
  const context = createView(bounds, 2 * TILE_LAYOUT.cellWidth);
  await drawLayers(context, layers);
  return { label: id, image: await context.canvas.encode('png') };
}

function listPoseClips(): [string, Clip][] {
  return Object.entries(POSES).map(([name, pose]) => [
    name,
    { durationMs: 1000, keyMs: 500, sender: [{ atMs: 500, pose }] },
  ]);
}

const clips = (options.poses ? listPoseClips() : ALL_CLIPS).filter(
  ([id]) => idFilters.length === 0 || idFilters.some(text => id.includes(text)),
);
for (const [id, clip] of clips) {
  try {
    for (const problem of findProblemsOnEveryBuild(clip).slice(0, MAX_PRINTED_PROBLEMS))
      console.warn(`${id}: ${problem}`);
  } catch (error) {
    console.error(`${id} does not compile: ${String(error)}`);
    process.exit(1);
  }
}

const showsTiles = options.tiles || options.poses;
const frameLayout = options.times ? CLOSE_UP_LAYOUT : STRIP_LAYOUT;
const renderCells = showsTiles ? renderTile : renderStrip;
if (!options.check) {
  void Promise.all(
    clips.flatMap(([id, clip]) => pairs.flatMap(pair => renderCells(id, clip, pair))),
  ).then(cells => saveContactSheet(options.name, cells, showsTiles ? TILE_LAYOUT : frameLayout));
}

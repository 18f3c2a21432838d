import { drawPlace } from '@poppet/animation/content/places/drawPlace';
import { POSES } from '@poppet/animation/content/poses/poses';
import { prepareStill } from '@poppet/animation/content/stills/prepareStill';
import { ALL_CLIPS } from '@poppet/animation/content/testing/allClips';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import type { Clip } from '@poppet/animation/engine/clips/format/clip';
import { sampleClip } from '@poppet/animation/engine/clips/sampler/sampleClip';
import { findClipProblems } from '@poppet/animation/engine/clips/testing/findClipProblems';
import { WORLD_BOUNDS } from '@poppet/animation/engine/clips/world';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { composeStill } from '@poppet/animation/engine/stills/composeStill';
import { composeTile } from '@poppet/animation/engine/stills/composeTile';
import { parseArgs } from 'node:util';
import { getAvatarPair } from './clipSheetPairs';
import { renderClipFrame } from './renderClipFrame';
import { saveContactSheet, type SheetCell } from './saveContactSheet';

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
    tiles: { type: 'boolean', default: false },
    poses: { type: 'boolean', default: false },
  },
});

const direction = options.mirror ? -1 : 1;
const avatars = getAvatarPair(options.pair, options.mirror);
const backdrop = transformShapes(
  { x: WORLD_BOUNDS.x, y: WORLD_BOUNDS.y, scale: WORLD_BOUNDS.width / PLACE_BOUNDS.width },
  drawPlace(options.place, false),
);

function getFrameTimes({ durationMs }: Clip): number[] {
  if (options.times) return options.times.split(',').map(Number);
  const length = Number(options.frames);
  return Array.from({ length }, (_, index) =>
    Math.round((durationMs * (index + 1)) / (length + 1)),
  );
}

function renderStrip([id, clip]: [string, Clip]): Promise<SheetCell>[] {
  const { fittedClip, layersByRole } = prepareStill(clip, avatars);
  const { motion, sprites } = compileClip(fittedClip);
  return getFrameTimes(clip).map(async timeMs => {
    const layers = composeStill(sampleClip(motion, timeMs, direction), sprites, layersByRole);
    layers.unshift({ type: 'shapes', shapes: [backdrop] });
    return { label: `${id} ${timeMs}`, svg: await renderClipFrame(layers, WORLD_BOUNDS) };
  });
}

async function renderTile([id, clip]: [string, Clip]): Promise<SheetCell> {
  const { fittedClip, layersByRole } = prepareStill(clip, avatars);
  const { layers, bounds } = composeTile(fittedClip, layersByRole, direction);
  return { label: id, svg: await renderClipFrame(layers, bounds) };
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
    for (const problem of findClipProblems(clip)) console.warn(`${id}: ${problem}`);
  } catch (error) {
    console.error(`${id} does not compile: ${String(error)}`);
    process.exit(1);
  }
}

const showsTiles = options.tiles || options.poses;
const frameLayout = options.times ? CLOSE_UP_LAYOUT : STRIP_LAYOUT;
void Promise.all(showsTiles ? clips.map(renderTile) : clips.flatMap(renderStrip)).then(cells =>
  saveContactSheet(options.name, cells, showsTiles ? TILE_LAYOUT : frameLayout),
);

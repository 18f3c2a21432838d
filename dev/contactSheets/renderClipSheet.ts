import { drawPlace } from '@poppet/animation/content/places/drawPlace';
import { POSES } from '@poppet/animation/content/poses/poses';
import { prepareStill } from '@poppet/animation/content/stills/prepareStill';
import { ALL_CLIPS } from '@poppet/animation/content/testing/allClips';
import { findProblemsOnEveryBuild } from '@poppet/animation/content/testing/extremeBuilds';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import type { Clip } from '@poppet/animation/engine/clips/format/clip';
import { getVisibleBounds } from '@poppet/animation/engine/clips/sampler/sampleCamera';
import { sampleClip } from '@poppet/animation/engine/clips/sampler/sampleClip';
import { WORLD_BOUNDS, type ByRole } from '@poppet/animation/engine/clips/world';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { composeStill } from '@poppet/animation/engine/stills/composeStill';
import { composeTile } from '@poppet/animation/engine/stills/composeTile';
import type { Avatar } from '@poppet/core';
import { parseArgs } from 'node:util';
import { getAvatarPair } from './clipSheetPairs';
import { renderClipFrame } from './renderClipFrame';
import { saveContactSheet, type SheetCell } from './saveContactSheet';

const MAX_PRINTED_PROBLEMS = 6;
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

function drawBackdrop(isNight: boolean, opacity: number): Shape[] {
  const scale = WORLD_BOUNDS.width / PLACE_BOUNDS.width;
  const transform = { x: WORLD_BOUNDS.x, y: WORLD_BOUNDS.y, scale };
  if (opacity === 0) return [];
  return [{ ...transformShapes(transform, drawPlace(options.place, isNight)), opacity }];
}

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
  const { fittedClip, figures } = prepareStill(clip, avatars);
  const { sender, receiver } = figures;
  const { motion, sprites } = compileClip(fittedClip, {
    sender: sender.rig,
    receiver: receiver.rig,
  });
  return getFrameTimes(clip).map(async timeMs => {
    const frame = sampleClip(motion, timeMs, direction);
    const layers = composeStill(frame, sprites, {
      sender: sender.layers,
      receiver: receiver.layers,
    });
    const otherOpacity = options.night ? frame.daylight.day : frame.daylight.night;
    const shapes = [
      ...drawBackdrop(options.night, 1),
      ...drawBackdrop(!options.night, otherOpacity),
    ];
    const bounds = options.wide ? WORLD_BOUNDS : getVisibleBounds(frame.camera, WORLD_BOUNDS);
    return {
      label: options.blind ? `${timeMs}` : `${id} ${timeMs}${timeMs === clip.keyMs ? ' key' : ''}`,
      svg: await renderClipFrame([{ type: 'shapes', shapes }, ...layers], bounds),
    };
  });
}

async function renderTile(id: string, clip: Clip, avatars: ByRole<Avatar>): Promise<SheetCell> {
  const { fittedClip, figures } = prepareStill(clip, avatars);
  const { layers, bounds } = composeTile(fittedClip, figures, direction);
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

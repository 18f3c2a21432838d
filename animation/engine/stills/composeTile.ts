import { compileClip } from '../clips/compiler/compileClip';
import type { Clip } from '../clips/format/clip';
import { filterProps } from '../clips/format/filterProps';
import { sampleClip } from '../clips/sampler/sampleClip';
import type { ByRole, Direction } from '../clips/world';
import type { Figure } from '../rig/avatarLayer';
import type { Bounds } from '../shapes/shape';
import { composeStill, type StillLayer } from './composeStill';
import { measureStill } from './measureStill';
import { mergeDrawings } from './mergeDrawings';

const MOOD_TILE = { y: -448, width: 344, height: 464 };

/** Every mood has the same size and ground line, so a grid shows the avatar at one scale. */
function getMoodTileBounds({ x, width }: Bounds): Bounds {
  return { ...MOOD_TILE, x: x + (width - MOOD_TILE.width) / 2 };
}

/** Returns the key moment of `clip`, cropped to the avatars that take part in it. */
export function composeTile(
  clip: Clip,
  { sender, receiver }: ByRole<Figure>,
  direction: Direction,
): { layers: StillLayer[]; bounds: Bounds } {
  const { motion, sprites } = compileClip(
    filterProps(clip, prop => !prop.isLighting),
    { sender: sender.rig, receiver: receiver.rig },
  );
  const frame = sampleClip(motion, motion.keyMs, direction);
  const visibleLayers = {
    sender: sender.layers,
    ...(motion.hasReceiver && { receiver: receiver.layers }),
  };
  const bounds = measureStill(frame, sprites, visibleLayers);
  return {
    layers: mergeDrawings(composeStill(frame, sprites, visibleLayers)),
    bounds: 'isLoop' in clip ? getMoodTileBounds(bounds) : bounds,
  };
}

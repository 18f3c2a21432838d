import type { Bounds } from '../../art/shape';
import type { AvatarLayer } from '../../avatar/avatarLayers';
import type { Clip } from '../clips/clip';
import { filterProps } from '../clips/filterProps';
import { compileClip } from '../compiler/compileClip';
import { sampleClip } from '../sampler/sampleClip';
import type { ByRole, Direction } from '../stage';
import { composeStill, type StillLayer } from './composeStill';
import { measureStill } from './measureStill';

const MOOD_TILE = { y: -448, width: 344, height: 464 };

/** Every mood has the same size and ground line, so a grid shows the avatar at one scale. */
function getMoodTileBounds({ x, width }: Bounds): Bounds {
  return { ...MOOD_TILE, x: x + (width - MOOD_TILE.width) / 2 };
}

/** Returns the key moment of `clip`, cropped to the avatars that take part in it. */
export function composeTile(
  clip: Clip,
  cast: ByRole<AvatarLayer[]>,
  direction: Direction,
): { layers: StillLayer[]; bounds: Bounds } {
  const { motion, sprites } = compileClip(filterProps(clip, prop => !prop.isLighting));
  const frame = sampleClip(motion, motion.keyMs, direction);
  const visibleCast = motion.hasReceiver ? cast : { sender: cast.sender };
  const bounds = measureStill(frame, sprites, visibleCast);
  return {
    layers: composeStill(frame, sprites, visibleCast),
    bounds: 'isLoop' in clip ? getMoodTileBounds(bounds) : bounds,
  };
}

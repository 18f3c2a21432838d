import type { Bounds } from '../../art/shape';
import type { AvatarLayer } from '../../avatar/avatarLayers';
import type { Clip } from '../clips/clip';
import { compileClip } from '../compiler/compileClip';
import { sampleClip } from '../sampler/sampleClip';
import type { ByRole, Direction } from '../stage';
import { composeStill, type StillLayer } from './composeStill';
import { measureStill } from './measureStill';

/** Returns the key moment of `clip`, cropped to the avatars that take part in it. */
export function composeTile(
  clip: Clip,
  cast: ByRole<AvatarLayer[]>,
  direction: Direction,
): { layers: StillLayer[]; bounds: Bounds } {
  const props = clip.props?.filter(prop => !prop.isLighting);
  const { motion, sprites } = compileClip({ ...clip, props });
  const frame = sampleClip(motion, motion.keyMs, direction);
  return {
    layers: composeStill(frame, sprites, motion.hasReceiver ? cast : { sender: cast.sender }),
    bounds: measureStill(frame, sprites, motion.hasReceiver ? ['sender', 'receiver'] : ['sender']),
  };
}

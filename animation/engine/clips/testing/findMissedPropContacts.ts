import { attachBone, type Rig } from '../../rig/rig';
import { compileClip } from '../compiler/compileClip';
import type { Clip, Prop } from '../format/clip';
import type { SpriteFrame } from '../sampler/frame';
import { locateTarget } from '../sampler/locateTarget';
import { sampleActors } from '../sampler/sampleActors';
import { samplePropBody } from '../sampler/sampleProp';
import type { ByRole } from '../world';
import { describeTarget, MAX_CONTACT_DISTANCE } from './findMissedContacts';

/** A round image that fills its square. */
const DEFAULT_CONTACT_AREA = { x: 0, y: 0, radius: 0.42 };

function locateContactArea({ size, contactArea = DEFAULT_CONTACT_AREA }: Prop, frame: SpriteFrame) {
  const { x, y, radius } = contactArea;
  const offset = { x: x * size * frame.scaleX, y: y * size * frame.scaleY };
  return {
    ...attachBone({ ...frame, lengthScale: 1 }, offset, 0),
    radius: radius * size * Math.min(Math.abs(frame.scaleX), Math.abs(frame.scaleY)),
  };
}

/** Checks the `contact` of each prop keyframe at the time of that keyframe. */
export function findMissedPropContacts(clip: Clip, rigs?: ByRole<Rig>): string[] {
  const { motion } = compileClip(clip, rigs);
  return (clip.props ?? []).flatMap((prop, index) =>
    prop.keyframes.flatMap(({ atMs, contact }) => {
      if (!contact) return [];
      const actors = sampleActors(motion.actors, atMs);
      const propMotion = motion.props[index];
      const frame = propMotion && samplePropBody(propMotion, actors, atMs);
      if (!frame?.opacity) return `prop ${index} is invisible at its contact at ${atMs} ms`;

      const area = locateContactArea(prop, frame);
      const target = locateTarget(contact, actors);
      const distance = Math.hypot(target.x - area.x, target.y - area.y) - area.radius;
      if (distance <= MAX_CONTACT_DISTANCE) return [];
      const offset = `${Math.round(target.x - area.x)}, ${Math.round(target.y - area.y)}`;
      return `prop ${index} misses ${describeTarget(contact)} by ${Math.round(distance)} at ${atMs} ms: the target is at ${offset} from its contactArea`;
    }),
  );
}

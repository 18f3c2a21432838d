import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import type { Accent } from '../../effects/accents';
import { LOOK_AT_PET, type PetAct } from '../../pets/pet';
import { OFFERING_PERCH, ON_PERCH } from '../../pets/petPoses';
import { positionHand } from '../../poses/hands';
import { POSES } from '../../poses/poses';

const LANDING_MS = 1050;
export const PERCH_END_MS = 1400;

/** The first part of a clip, in which a pet flies over the partner and lands on the sender's hand. */
export const PERCH = {
  sender: [
    { atMs: 300, pose: POSES.lookUp, expression: 'surprised', lookAt: LOOK_AT_PET },
    {
      atMs: 800,
      holdMs: LANDING_MS - 800,
      pose: OFFERING_PERCH,
      expression: 'happy',
      advance: -20,
      faceOffsetY: -4,
    },
    { atMs: LANDING_MS + 120, faceOffsetY: 0, leadArm: positionHand(100, 18, 'flat') },
    { atMs: PERCH_END_MS, ease: 'overshoot', pose: OFFERING_PERCH },
  ] satisfies ActorKeyframe[],
  receiver: [
    {
      atMs: 420,
      holdMs: 160,
      pose: POSES.land,
      expression: 'surprised',
      lookAt: LOOK_AT_PET,
      faceOffsetY: -6,
    },
    {
      atMs: 1100,
      holdMs: PERCH_END_MS - 1100,
      pose: POSES.leanIn,
      expression: 'happy',
      advance: -24,
    },
  ] satisfies ActorKeyframe[],
  acts: [
    { atMs: 0, behavior: 'travel' },
    { atMs: LANDING_MS, behavior: 'idle' },
  ] satisfies PetAct[],
  petKeyframes: [
    { atMs: 20, scaleX: -1, degrees: -20, at: targetWorld(420, -300) },
    { atMs: 560, arc: 30, at: targetWorld(100, -320) },
    {
      atMs: LANDING_MS,
      ease: 'decelerate',
      holdMs: PERCH_END_MS - LANDING_MS,
      degrees: 0,
      at: targetSender('leadHand', ON_PERCH),
    },
  ] satisfies Prop['keyframes'],
  accent: { atMs: LANDING_MS, sound: 'pop', impact: 'tap' } satisfies Accent,
};

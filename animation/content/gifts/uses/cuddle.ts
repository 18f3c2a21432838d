import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Effect, Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Accent } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LOOK_AT_PET, type PetAct, createTurn } from '../../pets/pet';
import { CRADLING, INVITING, IN_ARMS } from '../../pets/petPoses';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';

const CATCH_MS = 1250;
export const CUDDLE_END_MS = 2050;

/** The first part of a clip, in which a pet runs up and leaps into the sender's arms. */
export const CUDDLE = {
  sender: [
    { atMs: 240, expression: 'happy', lookAt: LOOK_AT_PET, headTurn: -1, faceOffsetY: 5 },
    { atMs: 760, holdMs: 260, pose: INVITING, advance: -14 },
    { atMs: CATCH_MS, pose: CRADLING, expression: 'laughing', squash: 0.05 },
    ...repeatKeyframes(
      { fromMs: 1450, toMs: CUDDLE_END_MS, count: 2 },
      { expression: 'content', squash: 0, headDegrees: 13 },
      { headDegrees: 6 },
    ),
  ] satisfies ActorKeyframe[],
  receiver: [
    {
      atMs: 600,
      holdMs: 400,
      expression: 'surprised',
      lookAt: LOOK_AT_PET,
      faceOffsetY: 5,
      ...ARMS.out,
    },
    { atMs: 1500, holdMs: CUDDLE_END_MS - 1500, pose: POSES.adore, expression: 'happy' },
  ] satisfies ActorKeyframe[],
  acts: [
    { atMs: 0, behavior: 'travel' },
    { atMs: 780, behavior: 'lookUp' },
    { atMs: 960, behavior: 'leap' },
    { atMs: CATCH_MS, behavior: 'nuzzle' },
  ] satisfies PetAct[],
  petKeyframes: [
    { atMs: 20, layer: 'front', at: targetWorld(-420, 6) },
    { atMs: 400, arc: 30, at: targetWorld(-200, 6) },
    { atMs: 760, arc: 30, at: targetWorld(20, 6) },
    createTurn(800, 'left'),
    { atMs: 960, scaleY: 0.86 },
    {
      atMs: CATCH_MS,
      arc: 44,
      holdMs: CUDDLE_END_MS - CATCH_MS,
      scaleY: 1,
      layer: 'held',
      at: targetSender('chest', IN_ARMS),
    },
  ] satisfies Prop['keyframes'],
  hearts: {
    ...EFFECTS.risingHearts,
    atMs: CATCH_MS,
    durationMs: 600,
    at: targetWorld(-16, -270),
    spread: 50,
  } satisfies Effect,
  accent: { atMs: CATCH_MS, sound: 'squeak', impact: 'tap' } satisfies Accent,
};

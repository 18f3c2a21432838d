import megaphoneImage from '@lobehub/fluent-emoji-3d/assets/1f4e3.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetReceiver,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { drawPomPomTuft, POM_POM_HANDLE } from './props/party';

const REVEAL_MS = 200;
const STAR_JUMP_MS = 1800;
const TOSS_MS = 2480;
const SHAKING = { fromMs: 400, toMs: TOSS_MS + 400, count: 9 };
const TUFT = drawPomPomTuft('#FF3D8B', '#FFD84D');

const CHANT_FORWARD: PoseSpec = {
  expression: 'happy',
  torsoDegrees: -6,
  leadArm: positionHand(108, -44, 'grip'),
  rearArm: positionHand(-62, 40, 'grip'),
  ...LEGS.kneeUp,
};
const CHANT_BACKWARD: PoseSpec = {
  expression: 'talking',
  torsoDegrees: 6,
  leadArm: positionHand(70, 40, 'grip'),
  rearArm: positionHand(-112, -50, 'grip'),
  ...LEGS.heelUp,
};
const HIGH_V: PoseSpec = { leadArm: CHANT_FORWARD.leadArm, rearArm: CHANT_BACKWARD.rearArm };
const STAR_JUMP: PoseSpec = {
  ...HIGH_V,
  expression: 'laughing',
  lift: 84,
  leadLeg: { hipDegrees: -60, kneeDegrees: 0 },
  rearLeg: { hipDegrees: 60, kneeDegrees: 0 },
};

/** The pom-pom leans by `degrees`, and is tossed out of the scene at `exitX`. */
function createPomPom(hand: Target, degrees: number, exitX: number): Prop {
  return {
    art: POM_POM_HANDLE,
    size: 100,
    pivot: { x: 0, y: 0.34 },
    exit: 'cut',
    parts: [-1, 0, 1].map(side => ({
      art: TUFT,
      joint: { x: 0, y: 0.22 },
      keyframes: repeatKeyframes(
        SHAKING,
        { degrees: side * 40 + 18, scaleY: 1.05 },
        { degrees: side * 76 - 18, scaleY: 0.85 },
      ),
    })),
    keyframes: [
      ...createRetrieval(REVEAL_MS, { at: hand, degrees, holdMs: TOSS_MS - REVEAL_MS - 200 }),
      { atMs: TOSS_MS + 520, ease: 'linear', arc: 40, degrees: 300, at: targetWorld(exitX, -560) },
    ],
  };
}

export const CHEER: ActionArt = {
  icon: megaphoneImage,
  durationMs: 3200,
  keyMs: STAR_JUMP_MS + 60,
  sender: [
    { atMs: REVEAL_MS, pose: ARMS.behindBack, expression: 'smug', lookAt: 'partner', advance: -20 },
    ...repeatKeyframes(
      { fromMs: 460, toMs: 1300, count: 2 },
      { pose: CHANT_FORWARD, arc: 14, holdMs: 100 },
      { pose: CHANT_BACKWARD, arc: 14, holdMs: 100 },
    ),
    { atMs: STAR_JUMP_MS - 240, pose: POSES.crouch },
    { atMs: STAR_JUMP_MS, ease: 'decelerate', holdMs: 100, pose: STAR_JUMP },
    {
      atMs: 2120,
      ease: 'accelerate',
      holdMs: 180,
      pose: POSES.kneel,
      expression: 'happy',
      leadArm: CHANT_BACKWARD.leadArm,
      rearArm: CHANT_FORWARD.rearArm,
    },
    { atMs: TOSS_MS, ease: 'accelerate', holdMs: 400, expression: 'laughing', ...ARMS.raised },
  ],
  receiver: [
    { atMs: 260, holdMs: 260, pose: POSES.sad, advance: -14 },
    {
      atMs: 720,
      ease: 'overshoot',
      pose: POSES.stand,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
    },
    { atMs: 1040, expression: 'happy', lookAt: 'partner', ...ARMS.guard },
    ...createNodding({ fromMs: 1160, toMs: 1560, count: 2 }),
    {
      atMs: STAR_JUMP_MS,
      ease: 'overshoot',
      holdMs: 300,
      pose: ARMS.flexed,
      expression: 'happy',
      headDegrees: -12,
      ...LEGS.apart,
    },
    { atMs: 2280, expression: 'determined', squash: 0.06, headDegrees: 0, ...ARMS.guard },
    {
      atMs: TOSS_MS + 40,
      ease: 'overshoot',
      holdMs: 380,
      pose: POSES.proud,
      expression: 'laughing',
      squash: -0.05,
      rearArm: positionHand(-112, -56),
    },
  ],
  props: [createPomPom(LEAD_HAND, 40, 20), createPomPom(REAR_HAND, -40, -300)],
  effects: [
    {
      ...EFFECTS.starBurst,
      atMs: STAR_JUMP_MS - 160,
      at: targetReceiver('head'),
      count: 7,
      size: 40,
      distance: 160,
      lifetimeMs: 750,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 600, toMs: 1350, zoom: 1.16, x: -20, y: -190 }),
  haptics: [
    { atMs: 460, type: 'selection' },
    { atMs: 1020, type: 'selection' },
    { atMs: STAR_JUMP_MS, type: 'success' },
  ],
  sounds: [
    { atMs: STAR_JUMP_MS - 200, name: 'fanfare' },
    { atMs: TOSS_MS, name: 'whoosh' },
  ],
};

import uniformImage from '@lobehub/fluent-emoji-3d/assets/1f94b.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';

const HIT_MS = 1050;
const RELEASE_MS = 1200;
const CRASH_MS = 1560;

const CRANE_STANCE: PoseSpec = {
  expression: 'determined',
  squash: -0.03,
  leadArm: { shoulderDegrees: -104, elbowDegrees: -10, wristDegrees: 70, handShape: 'open' },
  rearArm: { shoulderDegrees: 104, elbowDegrees: 10, wristDegrees: -70, handShape: 'open' },
  ...LEGS.kneeUp,
};

export const KICK: ActionArt = {
  icon: uniformImage,
  durationMs: 3000,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 360, ease: 'overshoot', holdMs: 280, pose: CRANE_STANCE },
    { atMs: 860, pose: POSES.crouch, advance: -16 },
    {
      atMs: HIT_MS,
      arc: 30,
      holdMs: RELEASE_MS - HIT_MS,
      pose: POSES.kick,
      advance: 100,
      lift: 40,
      rootDegrees: -24,
      leadArm: ARMS.swungBack.leadArm,
      leadLeg: { reach: targetPartner('hip', { x: 6 }) },
      rearLeg: { hipDegrees: 10, kneeDegrees: 80 },
    },
    { atMs: 1460, ease: 'accelerate', holdMs: 120, pose: POSES.land, advance: 44, travel: 'slide' },
    { atMs: 1820, pose: ARMS.clasped, expression: 'content' },
    { atMs: 2120, holdMs: 220, torsoDegrees: 18, headDegrees: 8, faceOffsetY: 6 },
    { atMs: 2580, pose: POSES.stand, expression: 'smug' },
  ],
  receiver: [
    { atMs: 480, moveMs: 260, holdMs: 340, pose: POSES.think },
    { atMs: HIT_MS, pose: POSES.gasp },
    { atMs: HIT_MS + 50, ease: 'decelerate', holdMs: 100, pose: POSES.knockedBack },
    { atMs: CRASH_MS, arc: 70, pose: POSES.sit, advance: -80, squash: 0.16 },
    ...createReeling({ fromMs: 1740, toMs: 2400, count: 2 }),
    { atMs: 2620, pose: POSES.crouch, expression: 'angry' },
  ],
  effects: [
    { ...EFFECTS.impact, atMs: HIT_MS, at: targetReceiver('hip', { x: -16 }), size: 74 },
    { ...EFFECTS.dust, atMs: CRASH_MS, at: targetReceiver('ground', { y: -10 }), distance: 80 },
    createDizzyStars(CRASH_MS, 1000),
  ],
  haptics: [
    { atMs: HIT_MS, type: 'heavy' },
    { atMs: CRASH_MS, type: 'light' },
  ],
  shakes: [{ atMs: HIT_MS, strength: 8 }],
};

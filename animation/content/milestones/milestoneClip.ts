import type { ActorKeyframe } from '../../engine/clips/format/actorKeyframe';
import type { Clip } from '../../engine/clips/format/clip';
import { targetWorld } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { ARMS, LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import { createRotatingRays } from '../props/rays';
import { drawNumberBalloons } from './numberBalloons';

/** The counts of days together that a chat celebrates. */
export const MILESTONE_DAY_COUNTS = [7, 30, 100];

const RISEN_MS = 1000;
const JUMP_MS = 1440;
const CLASP_MS = 2150;
const RELEASE_MS = 2950;
const BALLOONS = { prop: 'balloons' };
const BALLOON_CENTER = targetWorld(0, -386);

/** The avatar watches the balloons rise, jumps, and poses hand in hand under them. */
function createCelebrating(delayMs: number, handX: number): ActorKeyframe[] {
  return [
    {
      atMs: 380 + delayMs,
      moveMs: 220,
      pose: POSES.gasp,
      lookAt: BALLOONS,
      advance: -34,
      headDegrees: 8,
    },
    { atMs: RISEN_MS - 80, expression: 'surprised', headDegrees: -14, faceOffsetY: -6 },
    { atMs: JUMP_MS - 230 + delayMs, pose: POSES.crouch, expression: 'happy', lookAt: 'partner' },
    {
      atMs: JUMP_MS + delayMs,
      ease: 'decelerate',
      holdMs: 70,
      pose: POSES.cheer,
      expression: 'laughing',
      lift: 58,
      ...LEGS.heelUp,
    },
    {
      atMs: 1780 + delayMs,
      ease: 'accelerate',
      pose: POSES.land,
      expression: 'laughing',
      advance: -6,
    },
    {
      atMs: CLASP_MS,
      ease: 'overshoot',
      holdMs: RELEASE_MS - CLASP_MS,
      pose: POSES.stand,
      view: 'front',
      headTurn: 0,
      expression: 'happy',
      lookAt: 'viewer',
      advance: 22,
      headDegrees: 7,
      leadArm: { reach: targetWorld(handX, -176), handShape: 'grip' },
      rearArm: ARMS.wide.rearArm,
      ...LEGS.apart,
    },
  ];
}

export function createMilestoneClip(dayCount: number): Clip {
  return {
    durationMs: 3500,
    keyMs: CLASP_MS + 300,
    sender: createCelebrating(0, -6),
    receiver: createCelebrating(50, 6),
    props: [
      createRotatingRays({
        color: '#FFE27A',
        size: 400,
        at: BALLOON_CENTER,
        fromMs: RISEN_MS,
        toMs: RELEASE_MS,
      }),
      {
        name: BALLOONS.prop,
        art: drawNumberBalloons(dayCount),
        size: 230,
        hasText: true,
        exit: 'cut',
        keyframes: [
          { atMs: 220, scale: 0.45, degrees: -10, layer: 'front', at: targetWorld(0, -50) },
          { atMs: RISEN_MS, ease: 'overshoot', scale: 1, degrees: 5, at: BALLOON_CENTER },
          { atMs: 1700, layer: 'behind', degrees: -4, at: targetWorld(0, -394) },
          { atMs: 2400, degrees: 3, at: BALLOON_CENTER },
          { atMs: RELEASE_MS, degrees: -2 },
          { atMs: 3420, ease: 'accelerate', degrees: 8, at: targetWorld(20, -600) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.confettiBurst,
        atMs: RISEN_MS,
        at: BALLOON_CENTER,
        count: 8,
        size: 32,
        distance: 220,
        layer: 'behind',
      },
      {
        ...EFFECTS.starBurst,
        atMs: CLASP_MS,
        at: BALLOON_CENTER,
        count: 8,
        size: 36,
        distance: 230,
        lifetimeMs: 800,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: RISEN_MS, type: 'success' }],
    sounds: [
      { atMs: 220, name: 'slideUp' },
      { atMs: RISEN_MS, name: 'fanfare' },
      { atMs: CLASP_MS, name: 'sparkle' },
    ],
  };
}

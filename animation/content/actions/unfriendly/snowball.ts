import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import {
  type RelativeTarget,
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { SNOW_SPHERE, SNOWMAN_BODY, CARROT_NOSE } from './props/snow';

const RETRIEVE_MS = 180;
const ROLL_MS = 760;
const HEAVE_MS = 1340;
const THROW_MS = 1500;
const HIT_MS = 1780;
const SNOWMAN_MS = HIT_MS + 130;
const CARROT_MS = 2520;
const SNEEZE_MS = 3050;

const SNOW_SPRAY = {
  type: 'burst',
  particles: [drawPuff('#FFFFFF'), snowflakeImage],
} satisfies Partial<Effect>;

function holdBall(leadTarget: RelativeTarget, rearTarget: RelativeTarget): PoseSpec {
  return {
    leadArm: { reach: leadTarget, handShape: 'open' },
    rearArm: { reach: rearTarget, handShape: 'open' },
  };
}

export const SNOWBALL: ActionArt = {
  icon: snowflakeImage,
  durationMs: 3500,
  keyMs: HIT_MS + 50,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), expression: 'smug', lookAt: 'partner' },
    { atMs: 380, holdMs: 140, pose: POSES.brandish, advance: -50 },
    {
      atMs: ROLL_MS,
      pose: ARMS.forward,
      expression: 'determined',
      lookAt: { prop: 'ball' },
      advance: -96,
      torsoDegrees: 30,
      headDegrees: -24,
      ...LEGS.bent,
    },
    {
      atMs: 1100,
      advance: -66,
      torsoDegrees: 16,
      headDegrees: -14,
      ...holdBall(targetWorld(-104, -118), targetWorld(-122, -96)),
    },
    {
      atMs: HEAVE_MS,
      holdMs: 50,
      expression: 'hurt',
      torsoDegrees: -16,
      headDegrees: -8,
      squash: 0.08,
      ...holdBall(targetSelf('belly', { x: 96, y: 20 }), targetSelf('belly', { x: 44, y: 6 })),
    },
    {
      atMs: THROW_MS,
      ease: 'accelerate',
      holdMs: 380,
      pose: POSES.followThrough,
      expression: 'happy',
      lookAt: 'partner',
      rearArm: ARMS.forward.rearArm,
    },
    { ...createReachBehind(2120), expression: 'smug', advance: 10 },
    {
      atMs: CARROT_MS,
      holdMs: 100,
      pose: POSES.lunge,
      advance: 72,
      headDegrees: -18,
      leadArm: { reach: targetPartner('nose', { x: 44, y: 4 }), handShape: 'grip' },
    },
    {
      atMs: 2880,
      holdMs: SNEEZE_MS - 2880,
      pose: POSES.proud,
      expression: 'laughing',
      advance: 10,
    },
    { atMs: SNEEZE_MS + 90, holdMs: 100, pose: POSES.recoil },
  ],
  receiver: [
    { atMs: 420, moveMs: 200, pose: POSES.pointAndLaugh, lookAt: { prop: 'ball' } },
    ...createBouncing({ fromMs: 500, toMs: 860, count: 2 }),
    { atMs: 1100, pose: POSES.stand, expression: 'surprised' },
    { atMs: 1440, holdMs: HIT_MS - 1480, pose: POSES.cower },
    { atMs: HIT_MS, holdMs: 40, pose: POSES.recoil, headTurn: 1 },
    {
      atMs: SNOWMAN_MS + 60,
      ease: 'decelerate',
      pose: ARMS.behindBack,
      expression: 'surprised',
      lookAt: 'partner',
      advance: -20,
      travel: 'slide',
    },
    { atMs: 2300, moveMs: 100, holdMs: 360, expression: 'bored' },
    { atMs: SNEEZE_MS - 90, expression: 'sleepy', headDegrees: -16 },
    {
      atMs: SNEEZE_MS,
      ease: 'accelerate',
      holdMs: 160,
      pose: POSES.leanIn,
      expression: 'hurt',
      ...ARMS.out,
    },
  ],
  props: [
    {
      name: 'ball',
      art: SNOW_SPHERE,
      size: 150,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, {
          at: targetSender('leadHand', { x: 6, y: -18 }),
          scale: 0.3,
          holdMs: 140,
        }),
        { atMs: ROLL_MS, arc: 20, at: targetWorld(-124, -20) },
        { atMs: 1100, at: targetWorld(-56, -68), scale: 1, degrees: 360 },
        { atMs: HEAVE_MS, holdMs: 100, at: targetSender('belly', { x: 100, y: -30 }) },
        {
          atMs: HIT_MS,
          arc: 70,
          at: targetReceiver('ribs', { x: 38, y: 10 }),
          contact: targetReceiver('ribs'),
          degrees: 540,
          scaleX: 0.85,
          scaleY: 1.1,
        },
        { atMs: SNOWMAN_MS, at: targetReceiver('belly'), scale: 1.2 },
      ],
    },
    {
      art: SNOWMAN_BODY,
      size: 236,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        { atMs: SNOWMAN_MS, at: targetReceiver('ground', { y: -94 }), scaleX: 1.3 },
        { atMs: 2400, ease: 'elastic', holdMs: SNEEZE_MS - 2400, scaleX: 1 },
        {
          atMs: SNEEZE_MS + 160,
          ease: 'accelerate',
          at: targetReceiver('ground', { y: -14 }),
          scaleX: 1.3,
          scaleY: 0.2,
        },
      ],
    },
    {
      art: CARROT_NOSE,
      size: 120,
      keyframes: [
        ...createRetrieval(2120, { at: targetSender('leadHand', { x: 34 }) }),
        { atMs: CARROT_MS, holdMs: SNEEZE_MS - CARROT_MS, at: targetReceiver('nose') },
        { atMs: 3400, arc: 120, at: targetWorld(-420, -380), degrees: -300 },
      ],
    },
  ],
  effects: [
    {
      ...SNOW_SPRAY,
      atMs: HIT_MS - 40,
      at: targetReceiver('chest'),
      count: 7,
      size: 56,
      distance: 190,
      layer: 'behind',
    },
    {
      ...SNOW_SPRAY,
      atMs: SNEEZE_MS - 20,
      at: targetReceiver('belly'),
      count: 6,
      size: 60,
      distance: 130,
      lifetimeMs: 420,
    },
  ],
  camera: createPushIn({ fromMs: HIT_MS, toMs: 2700, x: 10, zoom: 1.16 }),
  ...createAccentTracks([
    { atMs: THROW_MS, sound: 'whoosh' },
    { atMs: HIT_MS, sound: 'crunch', impact: 'heavy' },
    { atMs: CARROT_MS, sound: 'pop', impact: 'tap' },
    { atMs: SNEEZE_MS, sound: 'splat', impact: 'light' },
  ]),
};

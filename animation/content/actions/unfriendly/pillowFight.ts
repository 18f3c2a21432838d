import featherImage from '@lobehub/fluent-emoji-3d/assets/1fab6.webp';
import type { ArmSpec, ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe, Prop } from '../../../engine/clips/format/clip';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { drawFoldedPillow, drawPillow, DOWN_FEATHER, PILLOW_NECK } from './props/pillow';

const RETRIEVE_MS = 200;
const FIRST_HIT_MS = 700;
const RETURN_HIT_MS = 1400;
const LAST_HIT_MS = 2100;
const COLLAPSE_MS = 2560;
const TOSS_MS = 2950;
const SWING_MS = 130;
const CONTACT_MS = 130;

const HOLDING_LOW: ArmSpec = {
  shoulderDegrees: -30,
  elbowDegrees: -30,
  handShape: 'grip',
  layer: 'front',
};

function createSwing(hitMs: number): ActorKeyframe[] {
  return [
    {
      atMs: hitMs - SWING_MS,
      pose: POSES.brandish,
      expression: 'determined',
      torsoDegrees: -17,
      leadArm: { shoulderDegrees: -96, elbowDegrees: -20, handShape: 'grip' },
      ...LEGS.kneeUp,
    },
    {
      atMs: hitMs,
      ease: 'accelerate',
      holdMs: CONTACT_MS,
      pose: POSES.swing,
      expression: 'happy',
      advance: 4,
      travel: 'slide',
      leadArm: { reach: targetPartner('cheek', { x: 84, y: 20 }), handShape: 'grip' },
    },
    { atMs: hitMs + 380, pose: POSES.brandish, expression: 'laughing', leadArm: HOLDING_LOW },
  ];
}

function createFlinch(hitMs: number): ActorKeyframe {
  return {
    atMs: hitMs,
    moveMs: 50,
    holdMs: CONTACT_MS,
    pose: POSES.recoil,
    torsoDegrees: -3,
    headTurn: 0,
    leadArm: HOLDING_LOW,
  };
}

/** Both throw their pillows over their shoulders. */
const COLLAPSE: ActorKeyframe[] = [
  {
    atMs: COLLAPSE_MS + 100,
    arc: 24,
    pose: POSES.sit,
    expression: 'laughing',
    advance: -40,
    leadArm: HOLDING_LOW,
  },
  {
    atMs: TOSS_MS,
    moveMs: 160,
    holdMs: 220,
    expression: 'happy',
    lookAt: targetWorld(0, -400),
    headDegrees: -10,
    ...ARMS.raised,
  },
];

/** `direction` is 1 for the sender's pillow and -1 for the receiver's. */
function createPillow(color: string, direction: 1 | -1, hitTimesMs: number[]): Prop {
  const [targetOwner, targetOpponent] =
    direction === 1 ? [targetSender, targetReceiver] : [targetReceiver, targetSender];
  const createSwaps = (opacityOnContact: 0 | 1) =>
    hitTimesMs.flatMap(hitMs => [
      { atMs: hitMs, moveMs: 10, opacity: opacityOnContact },
      { atMs: hitMs + CONTACT_MS + 70, moveMs: 10, opacity: 1 - opacityOnContact },
    ]);
  return {
    art: PILLOW_NECK,
    parts: [
      { art: drawPillow(color), joint: { x: -0.36, y: 0 }, swing: 1, keyframes: createSwaps(0) },
      { art: drawFoldedPillow(color), keyframes: [{ atMs: 0, opacity: 0 }, ...createSwaps(1)] },
    ],
    size: 124,
    entrance: 'cut',
    pivot: { x: -0.42, y: 0 },
    keyframes: [
      ...createRetrieval(RETRIEVE_MS, {
        at: targetOwner('leadHand'),
        scaleX: direction,
        degrees: direction === 1 ? -40 : -70,
      }),
      ...hitTimesMs.flatMap((hitMs): PropKeyframe[] => [
        { atMs: hitMs - SWING_MS, moveMs: 180, degrees: -70 * direction },
        {
          atMs: hitMs,
          ease: 'accelerate',
          degrees: -6 * direction,
          contact: targetOpponent('cheek'),
        },
        { atMs: hitMs + CONTACT_MS, ease: 'decelerate', scaleX: 1.1 * direction, scaleY: 1.1 },
        { atMs: hitMs + 380, degrees: 70 * direction, scaleX: direction, scaleY: 1 },
      ]),
      { atMs: TOSS_MS, moveMs: 400, degrees: -60 * direction },
      {
        atMs: 3320,
        arc: 150,
        at: targetWorld(-480 * direction, -380),
        degrees: -300 * direction,
        layer: 'behind',
      },
    ],
  };
}

export const PILLOW_FIGHT: ActionArt = {
  icon: featherImage,
  durationMs: 3500,
  keyMs: LAST_HIT_MS + 80,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), lookAt: 'partner' },
    ...createSwing(FIRST_HIT_MS),
    createFlinch(RETURN_HIT_MS),
    ...createSwing(LAST_HIT_MS),
    ...COLLAPSE,
  ],
  receiver: [
    { ...createReachBehind(RETRIEVE_MS), lookAt: 'partner' },
    {
      atMs: 420,
      pose: POSES.brandish,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      leadArm: HOLDING_LOW,
    },
    createFlinch(FIRST_HIT_MS),
    ...createSwing(RETURN_HIT_MS),
    createFlinch(LAST_HIT_MS),
    ...COLLAPSE,
  ],
  props: [
    createPillow('#7CC4FF', -1, [RETURN_HIT_MS]),
    createPillow('#FF9DBB', 1, [FIRST_HIT_MS, LAST_HIT_MS]),
  ],
  effects: [
    {
      type: 'burst',
      particles: [DOWN_FEATHER],
      atMs: LAST_HIT_MS - 40,
      at: targetWorld(50, -250),
      count: 6,
      size: 46,
      distance: 200,
      spinDegrees: 200,
      lifetimeMs: 700,
      layer: 'behind',
    },
    {
      ...EFFECTS.confettiFall,
      particles: [DOWN_FEATHER],
      atMs: LAST_HIT_MS + 100,
      at: targetWorld(0, -420),
      count: 6,
      size: 42,
      spinDegrees: 120,
      spread: 400,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: LAST_HIT_MS, toMs: LAST_HIT_MS + 260, x: 10 }),
  ...createAccentTracks(
    [FIRST_HIT_MS, RETURN_HIT_MS, LAST_HIT_MS].map(atMs => ({
      atMs,
      sound: 'thud',
      impact: 'light',
    })),
  ),
};

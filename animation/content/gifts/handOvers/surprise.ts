import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import type { Point } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { createSwaying } from '../../poses/moves';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import { findEntry } from '../../resolveEntry';
import { type HandOver, LOOK_AT_GIFT } from './handOver';

const REVEAL_MS = 860;
const TAKE_MS = 1700;
const STOW_MS = 3200;
const MEETING_POINT = targetWorld(10, -128);

interface Handle {
  pivot: Point;
  size: number;
  uprightDegrees: number;
}

const DEFAULT_HANDLE: Handle = { size: 116, pivot: { x: 0, y: 0.34 }, uprightDegrees: 0 };

const HANDLES: Record<string, Handle> = {
  gift_balloon: { size: 170, pivot: { x: -0.24, y: 0.42 }, uprightDegrees: -24 },
  gift_flowers: { size: 130, pivot: { x: 0.26, y: 0.26 }, uprightDegrees: 50 },
  gift_lollipop: { size: 110, pivot: { x: 0.3, y: 0.3 }, uprightDegrees: 45 },
  gift_microphone: { size: 104, pivot: { x: -0.22, y: 0.22 }, uprightDegrees: -45 },
  gift_violin: { size: 140, pivot: { x: 0.26, y: -0.26 }, uprightDegrees: 135 },
  gift_umbrella: { size: 150, pivot: { x: 0, y: 0.34 }, uprightDegrees: 0 },
  gift_wand: { size: 116, pivot: { x: -0.33, y: 0.33 }, uprightDegrees: -45 },
};

const HOLDING_OUT: ArmSpec = { reach: MEETING_POINT, handShape: 'grip' };

const GIVER: ActorKeyframe[] = [
  { atMs: 240, pose: POSES.shy, lookAt: 'partner' },
  { atMs: REVEAL_MS - 100, holdMs: 100, advance: 10, torsoDegrees: -5 },
  {
    atMs: 1160,
    ease: 'overshoot',
    holdMs: TAKE_MS - 1100,
    pose: POSES.kneel,
    expression: 'happy',
    leadArm: HOLDING_OUT,
    rearArm: HAND_ON_HEART,
  },
  { atMs: 2200, holdMs: 300, pose: POSES.shy, expression: 'happy', advance: -14 },
  { atMs: 2800, holdMs: 360, pose: POSES.giggle },
];

const TAKING: ActorKeyframe[] = [
  {
    atMs: 400,
    holdMs: 400,
    pose: POSES.leanIn,
    expression: 'confused',
    lookAt: 'partner',
    headDegrees: -14,
  },
  { atMs: 1100, ease: 'overshoot', holdMs: 260, pose: POSES.gasp, lookAt: LOOK_AT_GIFT },
  {
    atMs: TAKE_MS,
    holdMs: 60,
    pose: POSES.offer,
    advance: 0,
    leadArm: { ...HOLDING_OUT, reach: targetWorld(14, -144) },
  },
];

/** In a gift to oneself, the owner presents the gift and then reacts to it. */
const PRETENDING: ActorKeyframe[] = [
  { atMs: 300, holdMs: REVEAL_MS - 300, pose: POSES.whistle },
  {
    atMs: 1100,
    ease: 'overshoot',
    holdMs: 160,
    leadArm: { ...positionHand(104, -6, 'grip'), layer: 'front' },
  },
  {
    atMs: 1440,
    ease: 'overshoot',
    holdMs: 320,
    expression: 'surprised',
    lookAt: LOOK_AT_GIFT,
    headTurn: 1,
    rearArm: { ...HAND_ON_HEART, layer: 'front' },
  },
];

const ONLOOKER: ActorKeyframe[] = [
  { atMs: 500, holdMs: 400, pose: POSES.think, lookAt: 'partner' },
  { atMs: 1300, holdMs: 400, pose: POSES.offer, lookAt: LOOK_AT_GIFT, advance: -56 },
  { atMs: 2100, holdMs: 300, pose: POSES.shrug },
  { atMs: 2700, holdMs: 460, pose: POSES.giggle },
];

/** The gift comes from behind the back. */
export const createSurprise: HandOver = ({ id, image }, roles) => {
  const { isForFriend, side, targetOwner, targetOwnerSide, assignRoles } = roles;
  const { uprightDegrees, ...handle } = findEntry(HANDLES, id) ?? DEFAULT_HANDLE;
  return {
    durationMs: 3450,
    keyMs: TAKE_MS,
    ...assignRoles({
      owner: [
        ...(isForFriend ? TAKING : PRETENDING),
        {
          atMs: 2060,
          pose: POSES.adore,
          expression: 'content',
          advance: 0,
          leadArm: positionHand(88, 26, 'grip'),
          rearArm: HAND_ON_HEART,
        },
        ...createSwaying({ fromMs: 2260, toMs: 2900, count: 2 }),
        { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
      ],
      other: isForFriend ? GIVER : ONLOOKER,
    }),
    props: [
      {
        name: LOOK_AT_GIFT.prop,
        art: image,
        ...handle,
        contactArea: { ...handle.pivot, radius: 0.15 },
        keyframes: [
          ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: uprightDegrees + 26 }),
          { atMs: 1400, ease: 'elastic', holdMs: TAKE_MS - 1400, degrees: uprightDegrees },
          { atMs: TAKE_MS + 60, at: targetOwner('leadHand'), contact: LEAD_HAND },
          { atMs: 2260, degrees: uprightDegrees - side * 10 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.sparkleBurst,
        atMs: 1100,
        at: targetSender('leadHand', { y: -60 }),
        layer: 'behind',
      },
      {
        ...EFFECTS.risingHearts,
        atMs: 2000,
        durationMs: 600,
        at: targetOwnerSide(20, -290),
        spread: 50,
      },
    ],
    camera: createPushIn({ fromMs: 1300, toMs: 2500, x: 0 }),
    ...createAccentTracks([
      { atMs: REVEAL_MS + 100, sound: 'whoosh' },
      { atMs: TAKE_MS, sound: 'chime', impact: 'tap' },
    ]),
  };
};

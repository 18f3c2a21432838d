import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { CRADLING } from '../../pets/petPoses';
import { REAR_HAND } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createStowing } from '../../poses/stowing';
import { GIFT_BASE, type HandOver, LOOK_AT_GIFT } from './handOver';
import { drawBox, drawLid } from './packaging';

const GRIP_MS = 420;
const SLIP_MS = 1380;
const STOP_MS = 1700;
const OPEN_MS = 2100;
const CATCH_MS = 2600;
const STOW_MS = 3300;
const BOX_SIZE = 170;
const ROPE_LENGTH = 90;
const ROPE_HEIGHT = 118;
const BOX_AT_CENTER = targetWorld(0, 4);
const BOX_ON_ROPE = targetSender('ground', { x: 200, y: 4 });

const HAULING: PoseSpec = {
  expression: 'determined',
  torsoDegrees: 8,
  leadArm: { reach: targetSelf('ground', { x: 78, y: -ROPE_HEIGHT + 8 }), handShape: 'fist' },
  rearArm: { reach: targetSelf('ground', { x: 52, y: -ROPE_HEIGHT }), handShape: 'fist' },
  ...LEGS.lunging,
};

const DRAGGING: ActorKeyframe[] = [
  { atMs: GRIP_MS, pose: HAULING, facing: 'away', advance: -100 },
  { atMs: 700, expression: 'hurt', advance: -40, rootDegrees: -14, torsoDegrees: 0 },
  { atMs: 880, expression: 'determined', rootDegrees: 0, torsoDegrees: 10 },
  { atMs: 1200, expression: 'hurt', advance: 10, rootDegrees: -18, torsoDegrees: 0 },
  {
    atMs: SLIP_MS + 100,
    ease: 'decelerate',
    pose: POSES.jump,
    expression: 'surprised',
    advance: -20,
    lift: 76,
    ...LEGS.tucked,
  },
  { atMs: STOP_MS + 60, ease: 'accelerate', pose: POSES.land, facing: 'partner', advance: -76 },
];

const WATCHING: ActorKeyframe[] = [
  { atMs: 500, holdMs: 700, pose: POSES.leanIn, expression: 'confused', lookAt: 'partner' },
  {
    atMs: STOP_MS,
    ease: 'decelerate',
    holdMs: 60,
    pose: POSES.startled,
    advance: -36,
    lookAt: BOX_AT_CENTER,
  },
];

const ROPE: Shape[] = [
  strokePath('M-48 24L48 -14', '#9A6A3A', 8),
  strokePath('M-48 24L48 -14', '#E8BE82', 4.5),
];

/** The sender drags in a heavy box, which breaks free and slides to the center. */
export const createHeavyBox: HandOver = ({ image }, roles) => {
  const { isForFriend, side, targetOwner, assignRoles } = roles;
  const opening: ActorKeyframe[] = [
    {
      atMs: OPEN_MS - 100,
      holdMs: 100,
      pose: POSES.leanIn,
      expression: 'happy',
      advance: -36,
      lookAt: BOX_AT_CENTER,
      leadArm: { reach: targetWorld(side * 66, -108), handShape: 'flat' },
    },
    {
      atMs: 2400,
      pose: CRADLING,
      expression: 'surprised',
      lookAt: LOOK_AT_GIFT,
      headDegrees: -10,
      faceOffsetY: -6,
    },
    { atMs: CATCH_MS + 80, pose: CRADLING, expression: 'hurt', squash: 0.07, ...LEGS.knockKneed },
    {
      atMs: 2900,
      holdMs: 140,
      expression: 'laughing',
      advance: -50,
      squash: 0,
      torsoDegrees: -10,
      ...LEGS.apart,
    },
    { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy' },
  ];
  const resting: ActorKeyframe[] = [
    {
      atMs: OPEN_MS,
      holdMs: 200,
      advance: -76,
      pose: isForFriend ? POSES.sit : POSES.think,
      lookAt: LOOK_AT_GIFT,
    },
    {
      atMs: 2800,
      holdMs: 300,
      pose: isForFriend ? POSES.sit : POSES.laugh,
      expression: 'laughing',
    },
  ];
  return {
    durationMs: 3500,
    keyMs: 2860,
    ...assignRoles({
      owner: [...(isForFriend ? WATCHING : DRAGGING), ...opening],
      other: [...(isForFriend ? DRAGGING : WATCHING), ...resting],
    }),
    props: [
      {
        art: ROPE,
        size: ROPE_LENGTH + 10,
        pivot: { x: 0.48, y: -0.14 },
        entrance: 'fade',
        exit: 'fade',
        keyframes: [
          { atMs: GRIP_MS, holdMs: 1200 - GRIP_MS, at: REAR_HAND },
          { atMs: SLIP_MS, arc: 30, degrees: 120, at: targetWorld(-190, -20) },
        ],
      },
      {
        name: LOOK_AT_GIFT.prop,
        art: image,
        size: 140,
        pivot: GIFT_BASE,
        entrance: 'cut',
        keyframes: [
          { atMs: OPEN_MS, scale: 0.6, at: BOX_AT_CENTER },
          { atMs: CATCH_MS, arc: 220, scale: 1, at: targetOwner('chest', { x: 84, y: 48 }) },
          { atMs: 3040 },
          ...createStowing(STOW_MS, targetOwner('belly')),
        ],
      },
      {
        art: drawBox('#3DDC97', '#12A374'),
        size: BOX_SIZE,
        pivot: GIFT_BASE,
        entrance: 'cut',
        exit: 'fade',
        parts: [
          {
            art: drawLid('#62EBB0'),
            keyframes: [
              { atMs: OPEN_MS },
              { atMs: 2500, ease: 'decelerate', x: -side * 60, y: -520, degrees: -side * 140 },
              { atMs: 2520, opacity: 0 },
            ],
          },
        ],
        keyframes: [
          { atMs: GRIP_MS, at: BOX_ON_ROPE },
          { atMs: 1200, degrees: 5 },
          { atMs: STOP_MS, ease: 'decelerate', degrees: 0, at: BOX_AT_CENTER },
          { atMs: OPEN_MS, moveMs: 100, scaleY: 0.88 },
          { atMs: 2300, ease: 'overshoot', holdMs: 200, scaleY: 1 },
          { atMs: 2760, ease: 'accelerate', scaleX: 1.3, scaleY: 0.06 },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.dust, atMs: STOP_MS - 100, at: BOX_AT_CENTER, distance: 100 },
      { ...EFFECTS.confettiBurst, atMs: OPEN_MS, at: targetWorld(0, -130), count: 6 },
      { ...EFFECTS.dust, atMs: 2740, at: BOX_AT_CENTER, distance: 100 },
    ],
    camera: createPushIn({ fromMs: 2700, toMs: 3050, x: 0, zoom: 1.12 }),
    ...createAccentTracks([
      { atMs: 1200, sound: 'whoosh' },
      { atMs: STOP_MS, sound: 'thud', impact: 'light' },
      { atMs: OPEN_MS, sound: 'pop' },
      { atMs: CATCH_MS, sound: 'thud', impact: 'light' },
    ]),
  };
};

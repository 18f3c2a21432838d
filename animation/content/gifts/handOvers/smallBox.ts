import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetPartner,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import { GIFT_BASE, type HandOver, LOOK_AT_GIFT } from './handOver';
import { drawBox, drawLid } from './packaging';

const HOLD_MS = 1000;
const SHAKING = { fromMs: 1160, toMs: 1500, count: 2 };
const OPEN_MS = 1700;
const CATCH_MS = 2300;
const STOW_MS = 3250;
const ON_PALM = { x: 14, y: -8 };

const GIVER: ActorKeyframe[] = [
  { ...createReachBehind(160), expression: 'smug', lookAt: 'partner' },
  { atMs: 480, pose: POSES.present, advance: 10, leadArm: positionHand(84, 14, 'open') },
  { atMs: 800, holdMs: 120, pose: POSES.offer, leadArm: { reach: targetWorld(-12, -136) } },
  {
    atMs: 1300,
    holdMs: 400,
    pose: POSES.shy,
    expression: 'happy',
    advance: -24,
    lookAt: LOOK_AT_GIFT,
  },
];

const ONLOOKER: ActorKeyframe[] = [
  { atMs: 500, holdMs: 300, pose: POSES.lookUp },
  { atMs: 1300, holdMs: 400, pose: POSES.think, advance: -14, lookAt: LOOK_AT_GIFT },
];

const TAKING: ActorKeyframe[] = [
  { atMs: 480, ease: 'overshoot', pose: POSES.gasp, lookAt: targetPartner('leadHand') },
  {
    atMs: 820,
    holdMs: HOLD_MS - 820,
    pose: POSES.offer,
    leadArm: { reach: targetWorld(22, -134) },
  },
];

const CATCHING: ActorKeyframe[] = [
  {
    atMs: 360,
    holdMs: 440,
    pose: POSES.lookUp,
    expression: 'surprised',
    leadArm: positionHand(96, -10, 'open'),
  },
  { atMs: HOLD_MS, pose: POSES.offer, squash: 0.05, leadArm: positionHand(92, 30, 'open') },
];

/** The owner shakes a small box, whose lid pops off. */
export const createSmallBox: HandOver = ({ image }, roles) => {
  const { isForFriend, side, targetOwner, targetOwnerSide, assignRoles } = roles;
  const palm = targetOwner('leadHand', ON_PALM);
  const delivery: Prop['keyframes'] = isForFriend
    ? [
        ...createRetrieval(160, { at: targetSender('leadHand', ON_PALM) }),
        { atMs: 900, moveMs: 80, at: palm, contact: LEAD_HAND },
      ]
    : [
        { atMs: 300, degrees: 60, at: targetWorld(0, -540) },
        { atMs: 800, ease: 'accelerate', degrees: 0, at: palm },
      ];
  const flight: Prop['keyframes'] = [
    { atMs: OPEN_MS, scale: 0.4, layer: 'behind', at: palm },
    { atMs: 2020, ease: 'decelerate', scale: 1.15, at: targetOwnerSide(0, -300) },
    { atMs: CATCH_MS, ease: 'accelerate', scale: 1, at: palm },
  ];
  return {
    durationMs: 3500,
    keyMs: 2860,
    ...assignRoles({
      owner: [
        ...(isForFriend ? TAKING : CATCHING),
        ...repeatKeyframes(
          SHAKING,
          {
            expression: 'confused',
            lookAt: targetSelf('leadHand'),
            squash: 0,
            headDegrees: 9,
            leadArm: positionHand(96, -20, 'open'),
          },
          { headDegrees: 5, leadArm: positionHand(96, 6, 'open') },
        ),
        {
          atMs: 1940,
          pose: POSES.lookUp,
          expression: 'surprised',
          lookAt: LOOK_AT_GIFT,
          advance: -20,
          leadArm: positionHand(104, -10, 'open'),
        },
        {
          atMs: CATCH_MS + 60,
          pose: POSES.offer,
          squash: 0.05,
          leadArm: positionHand(104, 24, 'open'),
        },
        {
          atMs: 2620,
          holdMs: 340,
          expression: 'loving',
          squash: 0,
          rearArm: HAND_ON_HEART,
          ...LEGS.heelUp,
        },
        { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
      ],
      other: [
        ...(isForFriend ? GIVER : ONLOOKER),
        {
          atMs: 1960,
          holdMs: 200,
          pose: POSES.lookUp,
          expression: isForFriend ? 'happy' : 'surprised',
        },
        { atMs: 2560, holdMs: 560, pose: isForFriend ? POSES.proud : POSES.gasp },
      ],
    }),
    props: [
      createRotatingRays({
        color: '#FFD84D',
        size: 270,
        at: targetOwner('leadHand', { x: 14, y: -56 }),
        fromMs: CATCH_MS,
        toMs: 2900,
      }),
      {
        name: LOOK_AT_GIFT.prop,
        art: image,
        size: 112,
        pivot: GIFT_BASE,
        entrance: 'cut',
        keyframes: [
          ...flight,
          { atMs: 2380, scaleY: 0.88 },
          { atMs: 2600, ease: 'overshoot', scaleY: 1 },
          ...createStowing(STOW_MS),
        ],
      },
      {
        art: drawBox('#8F84FF', '#5B4FE0'),
        size: 92,
        pivot: GIFT_BASE,
        exit: 'fade',
        parts: [
          {
            art: drawLid('#A79EFF'),
            keyframes: [
              { atMs: OPEN_MS },
              { atMs: 2050, ease: 'decelerate', x: -side * 70, y: -420, degrees: -side * 200 },
              { atMs: 2150, opacity: 0 },
            ],
          },
        ],
        keyframes: [
          ...delivery,
          { atMs: HOLD_MS },
          ...repeatKeyframes(SHAKING, { degrees: 12 }, { degrees: -12 }),
          { atMs: 1620, degrees: 0, scaleX: 1.2, scaleY: 0.8 },
          { atMs: OPEN_MS, holdMs: 180, scaleX: 1, scaleY: 1 },
          { atMs: 2300, arc: 40, degrees: -side * 90, at: targetOwnerSide(0, -30) },
          {
            atMs: 2800,
            ease: 'decelerate',
            layer: 'behind',
            degrees: -side * 500,
            at: targetOwnerSide(-420, -30),
          },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.confettiBurst, atMs: OPEN_MS, at: palm, distance: 170, layer: 'behind' },
    ],
    camera: createPushIn({ fromMs: 2400, toMs: 2950, x: 0, zoom: 1.18 }),
    ...createAccentTracks([
      { atMs: OPEN_MS, sound: 'pop', impact: 'light' },
      { atMs: CATCH_MS, sound: 'sparkle', impact: 'tap' },
    ]),
  };
};

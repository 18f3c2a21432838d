import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetPartner, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import { GIFT_BASE, type HandOver, LOOK_AT_GIFT } from './handOver';
import { TRAY, TRAY_COVER } from './packaging';

const UNCOVER_MS = 1100;
const TAKE_MS = 2100;
const STOW_MS = 3250;
const TRAY_SIZE = 150;
const ON_TRAY = targetSender('leadHand', { x: 20, y: -20 });
const UNDER_TRAY = targetSender('leadHand', { x: 20, y: -8 });

const CARRYING: PoseSpec = {
  expression: 'content',
  torsoDegrees: -3,
  headDegrees: -10,
  leadArm: positionHand(96, 30, 'flat'),
  rearArm: ARMS.behindBack.rearArm,
};

const UNCOVERING: ActorKeyframe[] = [
  createReachBehind(140),
  { atMs: 420, pose: CARRYING, advance: -30 },
  { atMs: 820, advance: -6 },
  {
    atMs: UNCOVER_MS - 120,
    expression: 'smug',
    lookAt: 'partner',
    squash: 0.05,
    leadArm: positionHand(96, 48, 'flat'),
  },
  { atMs: UNCOVER_MS, ease: 'decelerate', squash: -0.03, leadArm: positionHand(100, 8, 'flat') },
  {
    atMs: 1400,
    holdMs: 300,
    pose: CARRYING,
    expression: 'happy',
    lookAt: LOOK_AT_GIFT,
    rearArm: ARMS.wide.rearArm,
  },
];

const SNIFFING: ActorKeyframe[] = [
  {
    atMs: 700,
    holdMs: 300,
    pose: POSES.leanIn,
    expression: 'content',
    advance: -20,
    lookAt: LOOK_AT_GIFT,
  },
  { atMs: 1340, ease: 'overshoot', holdMs: 360, pose: POSES.gasp },
];

/** The gift is served on a tray, whose cover is flipped off. */
export const createServing: HandOver = ({ image }, roles) => {
  const { isForFriend, targetOwner, assignRoles } = roles;
  const palm = targetOwner('leadHand', { x: 12, y: -8 });
  const taking: ActorKeyframe = isForFriend
    ? {
        atMs: TAKE_MS,
        pose: POSES.offer,
        advance: 4,
        leadArm: { reach: targetPartner('leadHand', { x: 44, y: -26 }) },
      }
    : { atMs: TAKE_MS, pose: CARRYING, expression: 'content', headDegrees: 8 };
  const bowing: ActorKeyframe[] = [
    { atMs: TAKE_MS + 100, pose: CARRYING },
    { atMs: 2560, pose: REACHING_BEHIND, advance: -66 },
    { atMs: 2900, holdMs: 240, pose: POSES.bow },
  ];
  const begging: ActorKeyframe[] = [
    { atMs: TAKE_MS, holdMs: 400, pose: ARMS.clasped, expression: 'pleading' },
    { atMs: 2900, holdMs: 240, pose: POSES.sad, ...ARMS.onBelly },
  ];
  const trayStowMs = isForFriend ? 2560 : STOW_MS;
  const serving: PropKeyframe[] = isForFriend
    ? [{ atMs: TAKE_MS }, { atMs: TAKE_MS + 160, at: palm }]
    : [];
  return {
    durationMs: 3500,
    keyMs: 1600,
    ...assignRoles({
      owner: [
        ...(isForFriend ? SNIFFING : UNCOVERING),
        taking,
        ...repeatKeyframes(
          { fromMs: 2400, toMs: 2960, count: 2 },
          {
            expression: 'content',
            advance: -10,
            headDegrees: 6,
            leadArm: positionHand(98, 16, 'flat'),
            rearArm: positionHand(-4, 22, 'flat'),
          },
          { headDegrees: 0, rearArm: positionHand(8, 40, 'flat') },
        ),
        { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
      ],
      other: isForFriend ? [...UNCOVERING, ...bowing] : [...SNIFFING, ...begging],
    }),
    props: [
      {
        name: LOOK_AT_GIFT.prop,
        art: image,
        size: 104,
        pivot: GIFT_BASE,
        entrance: 'cut',
        keyframes: [
          { atMs: UNCOVER_MS, scale: 0.6, at: ON_TRAY },
          { atMs: 1400, arc: 30, ease: 'overshoot', scale: 1 },
          ...serving,
          ...createStowing(STOW_MS),
        ],
      },
      {
        art: TRAY,
        size: TRAY_SIZE,
        pivot: GIFT_BASE,
        parts: [
          {
            art: TRAY_COVER,
            keyframes: [
              { atMs: UNCOVER_MS },
              { atMs: 1600, ease: 'decelerate', x: 40, y: -440, degrees: 160 },
              { atMs: 1620, opacity: 0 },
            ],
          },
        ],
        keyframes: [...createRetrieval(140, { at: UNDER_TRAY }), ...createStowing(trayStowMs)],
      },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: 1250,
        durationMs: 600,
        at: targetSender('leadHand', { x: 20, y: -80 }),
        distance: 70,
        lifetimeMs: 500,
      },
    ],
    camera: createPushIn({ fromMs: 1400, toMs: 2300, x: 0 }),
    ...createAccentTracks([
      { atMs: UNCOVER_MS, sound: 'chime', impact: 'tap' },
      { atMs: 2500, sound: 'gulp' },
    ]),
  };
};

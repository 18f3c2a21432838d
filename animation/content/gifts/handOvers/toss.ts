import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { INVITING } from '../../pets/petPoses';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import { type HandOver, LOOK_AT_GIFT } from './handOver';

const RELEASE_MS = 860;
const FUMBLE_MS = 1520;
const CATCH_MS = 2060;
const STOW_MS = 3050;
const ON_PALM = { x: 10, y: -36 };

const TOSSING: ActorKeyframe[] = [
  { ...createReachBehind(140), lookAt: 'partner' },
  {
    atMs: 380,
    holdMs: 80,
    pose: POSES.present,
    advance: -70,
    leadArm: positionHand(92, 4, 'open'),
  },
  {
    atMs: 700,
    pose: POSES.crouch,
    expression: 'determined',
    leadArm: positionHand(70, 56, 'open'),
  },
  {
    atMs: RELEASE_MS,
    ease: 'accelerate',
    holdMs: 160,
    pose: POSES.followThrough,
    expression: 'happy',
    lookAt: LOOK_AT_GIFT,
    leadArm: positionHand(100, -36, 'open'),
  },
];

const READYING: ActorKeyframe[] = [
  { atMs: 440, expression: 'surprised', lookAt: LOOK_AT_GIFT },
  { atMs: RELEASE_MS, holdMs: 160, pose: INVITING, advance: -70, faceOffsetY: -2 },
];

const WATCHING_CATCH: ActorKeyframe[] = [
  { atMs: 1300, holdMs: 200, pose: POSES.lookUp, expression: 'happy', advance: -56 },
  { atMs: 1720, holdMs: 300, pose: POSES.gasp, expression: 'scared' },
  { atMs: 2280, pose: POSES.pleased, expression: 'laughing' },
  ...createApplauding({ fromMs: 2400, toMs: 2980, count: 3 }),
];

/** The gift is tossed, fumbled and caught. */
export const createToss: HandOver = ({ image }, roles) => {
  const { isForFriend, side, targetOwner, assignRoles } = roles;
  const palm = targetOwner('leadHand', ON_PALM);
  const contact = targetOwner('leadHand');
  return {
    durationMs: 3300,
    keyMs: 2600,
    ...assignRoles({
      owner: [
        ...(isForFriend ? READYING : TOSSING),
        { atMs: 1300, pose: POSES.lookUp, expression: 'surprised', advance: -70, ...ARMS.wide },
        { atMs: FUMBLE_MS, leadArm: positionHand(100, -20, 'open') },
        { atMs: 1720, expression: 'scared', torsoDegrees: -10, ...LEGS.kneeUp },
        {
          atMs: CATCH_MS,
          holdMs: 120,
          pose: POSES.lunge,
          expression: 'determined',
          advance: -36,
          headDegrees: 0,
          leadArm: positionHand(104, 20, 'open'),
        },
        {
          atMs: 2480,
          ease: 'overshoot',
          holdMs: 280,
          pose: POSES.present,
          expression: 'laughing',
          leadArm: positionHand(104, -34, 'open'),
        },
        { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
      ],
      other: [...(isForFriend ? TOSSING : READYING), ...WATCHING_CATCH],
    }),
    props: [
      {
        name: LOOK_AT_GIFT.prop,
        art: image,
        size: 88,
        keyframes: [
          ...createRetrieval(140, { at: targetSender('leadHand', ON_PALM) }),
          { atMs: RELEASE_MS },
          { atMs: FUMBLE_MS, arc: 170, degrees: 360, at: palm, contact },
          { atMs: CATCH_MS, arc: 130, degrees: 360 - side * 360, at: palm, contact },
          { atMs: CATCH_MS + 70, scaleX: 1.12, scaleY: 0.88 },
          { atMs: 2400, ease: 'overshoot', scaleX: 1, scaleY: 1 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [{ ...EFFECTS.flash, atMs: CATCH_MS, at: palm, size: 150 }],
    camera: createPushIn({ fromMs: CATCH_MS, toMs: 2700, x: 0, zoom: 1.18 }),
    ...createAccentTracks([
      { atMs: RELEASE_MS, sound: 'whoosh' },
      { atMs: FUMBLE_MS, sound: 'boing', impact: 'tap' },
      { atMs: CATCH_MS, sound: 'smack', impact: 'light' },
    ]),
  };
};

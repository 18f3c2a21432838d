import trophyImage from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES, createSmilingApplause } from '../uses/partnerResponses';

const HOIST_MS = 1560;
const STOW_MS = 3240;

const HOISTING: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: -5,
  headDegrees: -10,
  leadArm: positionHand(104, -72, 'grip'),
  rearArm: ARMS.flexed.rearArm,
};

export const TROPHY: GiftArt = {
  image: trophyImage,
  use: {
    durationMs: 3500,
    keyMs: 2080,
    sender: [
      ...createTakingOut({ advance: -24 }),
      // The weight pulls the arm down before the lift.
      {
        atMs: 660,
        ease: 'accelerate',
        expression: 'surprised',
        torsoDegrees: 14,
        squash: 0.05,
        leadArm: positionHand(84, 56, 'grip'),
        ...LEGS.bent,
      },
      { atMs: 860, expression: 'determined', rearArm: positionHand(52, 56, 'grip') },
      ...createTrembling({ fromMs: 920, toMs: 1300, count: 3 }),
      ...repeatKeyframes(
        { fromMs: HOIST_MS, toMs: 2340, count: 2 },
        { pose: HOISTING, ease: 'decelerate', lift: 36, ...LEGS.jumping },
        { pose: HOISTING, ease: 'accelerate', squash: 0.06, ...LEGS.apart },
      ),
      {
        atMs: 2680,
        holdMs: 320,
        pose: POSES.stand,
        expression: 'kissing',
        leadArm: { ...positionHandAtMouth(44, 52), handShape: 'grip' },
        ...LEGS.heelUp,
      },
      { ...createLeadReachBehind(STOW_MS), expression: 'content' },
    ],
    receiver: [
      { atMs: 560, moveMs: 280, pose: WATCHING_POSES.amazed, lookAt: LEAD_HAND },
      {
        atMs: 1000,
        holdMs: 300,
        pose: ARMS.clasped,
        expression: 'determined',
        torsoDegrees: 8,
        ...LEGS.bent,
      },
      { atMs: HOIST_MS + 80, ease: 'decelerate', pose: POSES.cheer, advance: -24 },
      { atMs: 1860, ease: 'accelerate', pose: POSES.land },
      ...createSmilingApplause(2040, 3200),
    ],
    props: [
      {
        art: trophyImage,
        size: 132,
        pivot: { x: 0, y: 0.1 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: LEAD_HAND }),
          { atMs: 660, holdMs: 640, degrees: 30 },
          { atMs: HOIST_MS, holdMs: 780, degrees: 14 },
          { atMs: 2680, degrees: 8 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.confettiFall,
        atMs: 1400,
        durationMs: 1100,
        at: targetWorld(0, -460),
        count: 14,
        lifetimeMs: 950,
      },
    ],
    camera: createPushIn({ x: 0, y: -204, zoom: 1.16, fromMs: 700, toMs: 2950 }),
    ...createAccentTracks([
      { atMs: HOIST_MS - 60, sound: 'fanfare', impact: 'light' },
      { atMs: 2680, sound: 'kiss' },
    ]),
  },
};

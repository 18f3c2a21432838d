import cakeImage from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { createLitCake } from '../../props/cake';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES, createSmilingApplause } from '../uses/partnerResponses';

const BLOW_MS = 1560;
const TASTE_MS = 2460;
const STOW_MS = 3240;

const ARM_UNDER_CAKE: ArmSpec = {
  reach: targetWorld(-48, -112),
  handShape: 'flat',
  wristDegrees: -24,
};
const CAKE_ON_PALM = targetSender('leadHand', { x: 24, y: -8 });

export const CAKE: GiftArt = {
  image: cakeImage,
  use: {
    durationMs: 3500,
    keyMs: BLOW_MS + 60,
    sender: [
      ...createTakingOut({ advance: -10, leadArm: ARM_UNDER_CAKE }),
      { atMs: 800, moveMs: 200, holdMs: 240, expression: 'content', rearArm: HAND_ON_HEART },
      { atMs: 1400, expression: 'chewing', torsoDegrees: -8, headDegrees: -9, squash: -0.06 },
      {
        atMs: BLOW_MS,
        ease: 'accelerate',
        holdMs: 400,
        expression: 'kissing',
        torsoDegrees: 5,
        headDegrees: -4,
        squash: 0,
        rearArm: ARMS.swungBack.rearArm,
      },
      {
        atMs: 2160,
        holdMs: 300,
        expression: 'laughing',
        torsoDegrees: -4,
        rearArm: ARMS.raised.rearArm,
      },
      {
        atMs: 2720,
        holdMs: 260,
        expression: 'angry',
        lookAt: 'partner',
        rearArm: ARMS.onHips.rearArm,
      },
      { ...createLeadReachBehind(STOW_MS), expression: 'smug' },
    ],
    receiver: [
      { atMs: 400, pose: POSES.pleased, advance: -30 },
      ...createSmilingApplause(600, 1320),
      { atMs: BLOW_MS + 100, holdMs: 240, pose: WATCHING_POSES.amazed },
      { atMs: 2160, pose: WATCHING_POSES.hungry, expression: 'smug', advance: -4 },
      {
        atMs: TASTE_MS,
        holdMs: 80,
        torsoDegrees: 6,
        leadArm: { reach: targetSender('leadHand', { x: 70, y: -68 }), handShape: 'point' },
      },
      {
        atMs: 2800,
        holdMs: 420,
        pose: POSES.stand,
        expression: 'content',
        headDegrees: -6,
        leadArm: { ...positionHandAtMouth(10, 4), handShape: 'point' },
        ...LEGS.heelUp,
      },
    ],
    props: [
      {
        ...createLitCake(BLOW_MS, 70),
        size: 118,
        pivot: { x: 0, y: 0.46 },
        keyframes: [...createRetrieval(TAKE_MS, { at: CAKE_ON_PALM }), ...createStowing(STOW_MS)],
      },
      {
        art: drawPuff('#FFF3D6'),
        size: 26,
        entrance: 'cut',
        keyframes: [
          {
            atMs: TASTE_MS,
            holdMs: 80,
            layer: 'front',
            at: targetSender('leadHand', { x: 70, y: -68 }),
          },
          { atMs: 2800, holdMs: 160, at: targetReceiver('mouth', { x: 8 }) },
        ],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [drawPuff('#FFFFFF')],
        atMs: BLOW_MS - 40,
        durationMs: 340,
        at: targetSender('mouth', { x: 14 }),
        to: targetWorld(30, -218),
        count: 3,
        size: 22,
        distance: 0,
        lifetimeMs: 260,
      },
      {
        ...EFFECTS.steam,
        particles: [drawPuff('#B9B4C7')],
        atMs: 1860,
        durationMs: 400,
        lifetimeMs: 600,
        at: targetWorld(-24, -220),
        size: 22,
        spread: 60,
      },
      {
        ...EFFECTS.confettiBurst,
        atMs: 2020,
        at: targetWorld(-10, -300),
        count: 7,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, x: 20, fromMs: 700, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: BLOW_MS, sound: 'whoosh' },
      { atMs: 2020, sound: 'fanfare', impact: 'tap' },
    ]),
  },
};

import chocolateImage from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CHEWING, createEating } from '../uses/eat';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const THEFT_MS = 2160;
const GULP_MS = 2680;

const HOLDING_LOOSELY: ArmSpec = { reach: targetWorld(-22, -150), handShape: 'grip' };

export const CHOCOLATE: GiftArt = {
  image: chocolateImage,
  use: createEating({
    food: {
      art: chocolateImage,
      size: 92,
      pivot: { x: 0.3, y: 0.32 },
      tip: { x: -0.24, y: -0.26 },
    },
    heldDegrees: 40,
    biteDegrees: -22,
    crumbColor: '#6B3A2A',
    leftover: {
      art: LEFTOVERS.chocolate,
      keyframes: [
        { atMs: 1400, holdMs: THEFT_MS - 1400, degrees: 50 },
        { atMs: THEFT_MS + 80, at: targetReceiver('leadHand') },
        { atMs: GULP_MS, degrees: 110 },
        ...createStowing(3000),
      ],
    },
    watching: WATCHING_POSES.hungry,
    ending: {
      durationMs: 3500,
      keyMs: 1760,
      sender: [
        ...CHEWING,
        {
          atMs: 1440,
          expression: 'loving',
          lookAt: 'natural',
          torsoDegrees: 5,
          headDegrees: 6,
          rearArm: ARMS.onCheeks.rearArm,
          ...LEGS.knockKneed,
        },
        {
          atMs: 1860,
          holdMs: 400,
          expression: 'content',
          torsoDegrees: -5,
          headDegrees: -14,
          squash: 0.08,
          leadArm: HOLDING_LOOSELY,
          ...LEGS.kneeling,
        },
        {
          atMs: 2560,
          holdMs: 200,
          expression: 'confused',
          lookAt: LEAD_HAND,
          headDegrees: 0,
          leadArm: { handShape: 'open' },
        },
        { atMs: 3060, holdMs: 180, pose: POSES.angry, lookAt: 'partner' },
      ],
      receiver: [
        { atMs: 1760, expression: 'smug', advance: 24 },
        {
          atMs: THEFT_MS,
          holdMs: 80,
          pose: POSES.lunge,
          advance: 56,
          leadArm: { reach: targetPartner('leadHand', { x: 14, y: -12 }), handShape: 'grip' },
        },
        {
          atMs: GULP_MS - 120,
          holdMs: 160,
          pose: POSES.stand,
          expression: 'laughing',
          advance: 10,
          leadArm: { ...positionHandAtMouth(58, 26), handShape: 'grip' },
        },
        {
          atMs: 3000,
          holdMs: 260,
          pose: ARMS.behindBack,
          expression: 'chewing',
          lookAt: 'natural',
          headTurn: -1,
        },
      ],
      effects: [
        {
          ...EFFECTS.risingHearts,
          atMs: 1340,
          durationMs: 700,
          lifetimeMs: 700,
          at: targetSender('headTop'),
          count: 4,
          spread: 180,
          layer: 'behind',
        },
      ],
      camera: createPushIn({ x: 0, y: -178, zoom: 1.28, fromMs: 600, toMs: 3000 }),
      accents: [
        { atMs: 1440, sound: 'slideDown' },
        { atMs: GULP_MS, sound: 'crunch' },
      ],
    },
  }),
};

import partyImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import { targetSender } from '../../engine/clips/format/targets';
import { ARMS, LEGS } from '../poses/limbs';
import { PARTY_HAT } from '../props/clothing';
import { attachProp } from './attachProp';
import { createSwayCycle } from './loopMoves';
import type { MoodArt } from './moodArt';
import { CONFETTI_CLUSTER_ART } from './props/backdrops';
import { PARTY_HORN_ART } from './props/handhelds';

const DURATION_MS = 2400;

export const PARTY: MoodArt = {
  icon: partyImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: DURATION_MS / 2,
  sender: createSwayCycle(DURATION_MS, {
    back: {
      expression: 'kissing',
      torsoDegrees: -6,
      headDegrees: -5,
      ...ARMS.raised,
      leadLeg: { hipDegrees: -48, kneeDegrees: 62 },
    },
    dip: { squash: 0.03, ...ARMS.shrugging, ...LEGS.bent },
    forward: {
      expression: 'laughing',
      torsoDegrees: 4,
      headDegrees: 6,
      ...ARMS.flexed,
      rearArm: ARMS.raised.rearArm,
      ...LEGS.heelUp,
    },
  }),
  props: [
    attachProp({
      art: PARTY_HAT,
      worn: { by: 'sender' },
      size: 96,
      degrees: 14,
      at: targetSender('headTop', { x: 28, y: -34 }),
    }),
    {
      art: PARTY_HORN_ART,
      size: 100,
      pivot: { x: -0.48, y: 0 },
      rotatesWithBone: true,
      keyframes: [
        {
          atMs: 0,
          holdMs: 300,
          at: targetSender('mouth', { x: 6, y: 2 }),
          degrees: 24,
          layer: 'front',
        },
        { atMs: 800, holdMs: 1100, scaleX: 0.45 },
      ],
    },
  ],
  effects: [
    {
      type: 'fall',
      particles: [CONFETTI_CLUSTER_ART],
      at: targetSender('ground', { x: -10, y: -340 }),
      count: 2,
      size: 290,
      distance: 190,
      spread: 20,
      lifetimeMs: 3000,
      spinDegrees: 50,
      layer: 'behind',
    },
  ],
};

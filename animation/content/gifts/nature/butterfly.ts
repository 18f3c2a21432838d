import butterflyImage from '@lobehub/fluent-emoji-3d/assets/1f98b.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { BUTTERFLY } from '../../pets/butterfly';
import { createPetProp, createTurn } from '../../pets/pet';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { PERCH, PERCH_END_MS } from '../uses/perch';

const KISS_MS = 1950;
const LEAVE_MS = 2450;

export const BUTTERFLY_GIFT: GiftArt = {
  image: butterflyImage,
  use: {
    durationMs: 3500,
    keyMs: PERCH_END_MS,
    sender: [
      ...PERCH.sender,
      { atMs: KISS_MS, moveMs: 360, pose: POSES.pleased, expression: 'surprised', squash: -0.04 },
      { atMs: 2200, holdMs: 250, pose: POSES.shy, expression: 'laughing', headDegrees: 0 },
      { atMs: 2800, pose: POSES.wave, faceOffsetY: -6 },
      ...createWaving({ fromMs: 2920, toMs: 3280, count: 2 }),
    ],
    receiver: [
      ...PERCH.receiver,
      { atMs: 2100, holdMs: 400, pose: POSES.adore, expression: 'happy' },
      { atMs: 2850, pose: POSES.lookUp, expression: 'surprised' },
      { atMs: 3150, holdMs: 130, pose: POSES.wave, facing: 'away', faceOffsetY: -6 },
    ],
    props: [
      createPetProp(BUTTERFLY, {
        acts: [
          ...PERCH.acts,
          { atMs: 1550, behavior: 'travel' },
          { atMs: KISS_MS, behavior: 'rejoice' },
          { atMs: LEAVE_MS, behavior: 'travel' },
        ],
        keyframes: [
          ...PERCH.petKeyframes,
          {
            atMs: KISS_MS,
            moveMs: 400,
            arc: 50,
            holdMs: LEAVE_MS - KISS_MS,
            at: targetSender('nose', { x: 52, y: 26 }),
          },
          createTurn(LEAVE_MS + 20, 'right'),
          { atMs: 2850, arc: -30, degrees: -16, at: targetWorld(50, -340) },
          { atMs: 3480, arc: 30, at: targetWorld(410, -370) },
        ],
      }),
    ],
    effects: [{ ...EFFECTS.heart, atMs: KISS_MS, at: targetWorld(-20, -330), size: 44 }],
    camera: createPushIn({ fromMs: 1300, toMs: LEAVE_MS, x: -10 }),
    ...createAccentTracks([PERCH.accent, { atMs: KISS_MS, sound: 'kiss', impact: 'tap' }]),
  },
};

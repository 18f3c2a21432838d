import kittenImage from '@lobehub/fluent-emoji-3d/assets/1f408.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { KITTEN } from '../../pets/kitten';
import { createPetProp, createTurn } from '../../pets/pet';
import { INVITING } from '../../pets/petPoses';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { CUDDLE, CUDDLE_END_MS } from '../uses/cuddle';

const RUB_MS = 2400;
const LEAVE_MS = 2950;

export const KITTEN_GIFT: GiftArt = {
  image: kittenImage,
  use: {
    durationMs: 3500,
    keyMs: 1660,
    sender: [
      ...CUDDLE.sender,
      { atMs: 2300, pose: INVITING, expression: 'surprised' },
      {
        atMs: 2700,
        holdMs: 520,
        pose: POSES.proud,
        expression: 'bored',
        headDegrees: 6,
        faceOffsetY: 4,
      },
    ],
    receiver: [
      ...CUDDLE.receiver,
      {
        atMs: RUB_MS + 100,
        holdMs: 340,
        pose: POSES.gasp,
        expression: 'loving',
        headDegrees: 8,
        faceOffsetY: 6,
      },
      { atMs: 3100, holdMs: 160, pose: POSES.shrug, expression: 'smug', lookAt: 'partner' },
    ],
    props: [
      createPetProp(KITTEN, {
        acts: [
          ...CUDDLE.acts,
          { atMs: CUDDLE_END_MS, behavior: 'leap' },
          { atMs: RUB_MS, behavior: 'rejoice' },
          { atMs: LEAVE_MS, behavior: 'travel' },
        ],
        keyframes: [
          ...CUDDLE.petKeyframes,
          createTurn(CUDDLE_END_MS + 20, 'right'),
          { atMs: RUB_MS, arc: 40, layer: 'front', at: targetWorld(46, 6) },
          ...repeatKeyframes(
            { fromMs: 2540, toMs: LEAVE_MS, count: 2 },
            { at: targetWorld(66, 6) },
            { at: targetWorld(54, 6) },
          ),
          { atMs: 3480, ease: 'linear', at: targetWorld(420, 6) },
        ],
      }),
    ],
    effects: [
      CUDDLE.hearts,
      { ...EFFECTS.heart, atMs: RUB_MS, at: targetWorld(20, -140), size: 44 },
    ],
    camera: createPushIn({ fromMs: 1400, toMs: 2700, x: -10 }),
    ...createAccentTracks([CUDDLE.accent, { atMs: RUB_MS, sound: 'chime' }]),
  },
};

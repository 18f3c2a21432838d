import bunnyImage from '@lobehub/fluent-emoji-3d/assets/1f407.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { BUNNY } from '../../pets/bunny';
import { createPetProp } from '../../pets/pet';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { CUDDLE, CUDDLE_END_MS } from '../uses/cuddle';

const LANDING_MS = 2340;
const HOP_TIMES = [2640, 2940];
const PAWS_UP: PoseSpec = {
  expression: 'laughing',
  leadArm: { ...positionHand(58, -4, 'relaxed'), wristDegrees: 70 },
  rearArm: { ...positionHand(22, 0, 'relaxed'), wristDegrees: 70 },
  ...LEGS.bent,
};

/** Both avatars hop along with the bunny. */
const HOPPING: ActorKeyframe[] = [
  { atMs: LANDING_MS, pose: PAWS_UP },
  ...HOP_TIMES.map(atMs => ({ atMs, moveMs: 270, arc: 44 })),
  { atMs: 3180, holdMs: 100, pose: POSES.giggle, lookAt: 'partner' },
];

export const BUNNY_GIFT: GiftArt = {
  image: bunnyImage,
  use: {
    durationMs: 3500,
    keyMs: 1660,
    sender: [...CUDDLE.sender, ...HOPPING],
    receiver: [...CUDDLE.receiver, ...HOPPING],
    props: [
      createPetProp(BUNNY, {
        acts: [...CUDDLE.acts, { atMs: CUDDLE_END_MS, behavior: 'travel' }],
        keyframes: [
          ...CUDDLE.petKeyframes,
          { atMs: LANDING_MS, arc: 40, layer: 'front', at: targetWorld(4, 6) },
          ...HOP_TIMES.map(atMs => ({ atMs, moveMs: 270, arc: 70 })),
          { atMs: 3210, arc: 50, at: targetWorld(-210, 6) },
          { atMs: 3480, arc: 50, at: targetWorld(-430, 6) },
        ],
      }),
    ],
    effects: [CUDDLE.hearts],
    camera: createPushIn({ fromMs: 1400, toMs: CUDDLE_END_MS, x: -10 }),
    ...createAccentTracks([
      CUDDLE.accent,
      ...HOP_TIMES.map((atMs): Accent => ({ atMs: atMs - 270, sound: 'boing' })),
    ]),
  },
};

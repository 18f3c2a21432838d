import roseImage from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawPetal } from '../../effects/particleArt';
import { LEAD_HAND, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART, createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { SNIFF, createScent, createSniffedKeyframes } from '../uses/sniff';

const BITE_MS = 1600;
const KNEEL_MS = 2450;
const TAKE_MS = 3000;
const STOW_MS = 3300;
const TANGO: PoseSpec = {
  expression: 'smug',
  torsoDegrees: -6,
  headDegrees: -6,
  leadArm: { shoulderDegrees: -80, elbowDegrees: 0, handShape: 'flat' },
  rearArm: { shoulderDegrees: 126, elbowDegrees: 34, handShape: 'open' },
  ...LEGS.lunging,
};

/** The image has leaves where a hand or the teeth hold the stem. */
const LONG_STEMMED_ROSE: Shape[] = [
  strokePath('M0 -16V48', '#2F9E52', 3.6),
  fillPath('M0 4Q6 -10 20 -8Q16 6 0 4Z', '#4CC368'),
  fillPath('M-11 -42Q0 -52 11 -42V-26H-11Z', '#B3123A'),
  fillPath('M17 -44C20 -24 12 -13 0 -13C-10 -18 -6 -40 17 -44Z', '#E8294F'),
  fillPath(
    'M-17 -44C-20 -24 -12 -13 2 -13C12 -20 4 -40 -17 -44Z',
    createVerticalGradient('#FF6B7F', '#E8294F'),
  ),
  fillPath('M-9 -17Q0 -12 9 -17Q6 -8 0 -8Q-6 -8 -9 -17Z', '#2F9E52'),
];

export const ROSE: GiftArt = {
  image: roseImage,
  use: {
    durationMs: 3500,
    keyMs: 2000,
    sender: [
      ...SNIFF.sender,
      {
        atMs: BITE_MS,
        pose: POSES.stand,
        expression: 'smug',
        lookAt: 'partner',
        leadArm: positionHandAtMouth(24, 14),
      },
      { atMs: 1900, ease: 'overshoot', holdMs: 160, pose: TANGO, advance: 14 },
      { atMs: 2240, pose: TANGO, advance: -10, ...LEGS.kneeUp },
      {
        atMs: KNEEL_MS,
        ease: 'accelerate',
        holdMs: 300,
        pose: POSES.kneel,
        advance: 10,
        ...ARMS.wide,
      },
      { atMs: TAKE_MS, pose: POSES.stand, leadArm: positionHandAtMouth(24, 14) },
      { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', advance: 0 },
    ],
    receiver: [
      ...SNIFF.receiver,
      { atMs: 1900, holdMs: 300, pose: POSES.gasp, advance: -30 },
      { atMs: 2550, pose: POSES.leanBack, expression: 'shy', rearArm: HAND_ON_HEART },
      ...createApplauding({ fromMs: 2750, toMs: 3250, count: 2 }),
    ],
    props: [
      {
        art: LONG_STEMMED_ROSE,
        size: 124,
        pivot: { x: 0, y: 0.3 },
        keyframes: [
          ...createSniffedKeyframes(0),
          {
            atMs: BITE_MS,
            holdMs: TAKE_MS - BITE_MS,
            degrees: 84,
            at: targetSender('mouth', { x: -4, y: 2 }),
          },
          { atMs: TAKE_MS + 80, at: LEAD_HAND },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      createScent('#FFB3C0'),
      {
        type: 'burst',
        particles: [drawPetal('#F0324B')],
        atMs: KNEEL_MS,
        at: targetSender('chin'),
        count: 9,
        size: 30,
        distance: 190,
        lifetimeMs: 850,
        spinDegrees: 200,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ fromMs: 900, toMs: 2700, x: -10, zoom: 1.18 }),
    ...createAccentTracks([
      { atMs: 1900, sound: 'strum' },
      { atMs: KNEEL_MS, sound: 'clap', impact: 'light' },
    ]),
  },
};

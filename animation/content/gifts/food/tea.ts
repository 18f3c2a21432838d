import teaImage from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillRoundedPath,
  listShapes,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawGlow, drawPetal } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { createDrinking } from '../uses/drink';
import { CLOSE_UP, GRIPPING_OUT } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const STOW_MS = 3260;
const AFLOAT_MS = 2100;

const LOTUS_POSE: PoseSpec = {
  expression: 'content',
  leadArm: GRIPPING_OUT,
  rearArm: ARMS.shrugging.rearArm,
  leadLeg: { hipDegrees: -68, kneeDegrees: 146 },
  rearLeg: { hipDegrees: 68, kneeDegrees: -146 },
};

/** The image's cup is fixed to its saucer and has no handle. */
const TEACUP = listShapes({
  handle: strokePath('M24 -10Q46 -12 42 6T16 18', '#CFC4E6', 7),
  body: outlinePath(
    'M-44 -20H30Q30 32 -7 32T-44 -20Z',
    createVerticalGradient('#FFFFFF', '#D9CFEE'),
    '#A99BCB',
    2,
  ),
  tea: outlinePath(createEllipsePath(-7, -20, 36, 8), '#8FBF3F', '#FFFFFF', 3),
  string: strokePath('M-18 -14V2', '#8F8B9E', 2),
  label: fillRoundedPath('M-26 2H-10V18H-26Z', '#3FB24F'),
});

export const TEA: GiftArt = {
  image: teaImage,
  use: createDrinking({
    cup: { art: TEACUP, size: 80, pivot: { x: 0.5, y: 0.04 }, tip: { x: -0.42, y: -0.24 } },
    uprightDegrees: 0,
    tiltedDegrees: -14,
    openingPose: { expression: 'angry', rearArm: ARMS.onHips.rearArm, ...LEGS.apart },
    watching: WATCHING_POSES.wary,
    cupKeyframes: createStowing(STOW_MS),
    ending: {
      durationMs: 3500,
      keyMs: 2400,
      sender: [
        { atMs: AFLOAT_MS, pose: LOTUS_POSE, lift: 106 },
        { atMs: 2450, lift: 94 },
        { atMs: 2800, lift: 104 },
        createLeadReachBehind(STOW_MS),
      ],
      receiver: [
        { atMs: 1800, pose: WATCHING_POSES.amazed },
        // The partner sweeps a hand under the floating sender.
        ...repeatKeyframes(
          { fromMs: 2200, toMs: 2760, count: 2 },
          {
            pose: POSES.kneel,
            expression: 'confused',
            advance: 80,
            faceOffsetY: -5,
            leadArm: positionHand(104, 24, 'flat'),
          },
          { leadArm: positionHand(70, 34, 'flat') },
        ),
        { atMs: 3100, holdMs: 140, pose: POSES.shrug, advance: 20 },
      ],
      props: [
        {
          art: drawGlow('#FFF6B8'),
          size: 440,
          entrance: 'fade',
          exit: 'fade',
          keyframes: [{ atMs: 1800, holdMs: 1100, layer: 'behind', at: targetSender('chin') }],
        },
      ],
      effects: [
        {
          ...EFFECTS.anger,
          atMs: 200,
          lifetimeMs: 700,
          at: targetSender('temple', { x: 12, y: -22 }),
        },
        {
          type: 'orbit',
          particles: ['#58C46B', '#9BDB5A'].map(drawPetal),
          atMs: 1700,
          durationMs: 1300,
          at: targetSender('seat'),
          count: 6,
          size: 28,
          distance: 104,
          lifetimeMs: 1800,
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 1450 }),
      accents: [{ atMs: 1700, sound: 'chime' }],
    },
  }),
};

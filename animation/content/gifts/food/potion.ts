import potionImage from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { createDrinking } from '../uses/drink';
import { FLICKING_UP, createDiscard } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const SHRINK_MS = 1820;
const REGROW_MS = 2960;

/** The image's glass disappears against the sky, so the clip draws it with an outline. */
const VIAL = listShapes({
  glass: outlinePath('M-13 -40H13V32A13 13 0 0 1 -13 32Z', '#E6F7FF', '#4A6FA5', 3),
  potion: fillPath(
    'M-10 -22H10V32A10 10 0 0 1 -10 32Z',
    createVerticalGradient('#B6F542', '#2FCB4A'),
  ),
  bubbles: fillPath(createEllipsePath(3, -10, 3) + createEllipsePath(-3, 4, 4), '#FFFFFF', 0.8),
  rim: strokePath('M-16 -42H16', '#4A6FA5', 6),
});

export const POTION: GiftArt = {
  image: potionImage,
  use: createDrinking({
    cup: { art: VIAL, size: 92, pivot: { x: 0, y: 0.48 }, tip: { x: 0, y: -0.44 } },
    uprightDegrees: 0,
    tiltedDegrees: -92,
    openingPose: { expression: 'confused', torsoDegrees: -5, headDegrees: -6 },
    watching: WATCHING_POSES.wary,
    cupKeyframes: createDiscard(1580),
    ending: {
      durationMs: 3500,
      keyMs: 2400,
      sender: [
        { atMs: 1600, expression: 'surprised', squash: -0.12, leadArm: FLICKING_UP },
        {
          atMs: SHRINK_MS,
          ease: 'decelerate',
          holdMs: 160,
          pose: POSES.shrug,
          lookAt: 'partner',
          scale: 0.42,
        },
        { atMs: 2200, pose: ARMS.crossed, expression: 'angry', faceOffsetY: -5, advance: 50 },
        ...repeatKeyframes({ fromMs: 2320, toMs: 2740, count: 2 }, { squash: 0.14 }, { squash: 0 }),
        {
          atMs: REGROW_MS,
          ease: 'overshoot',
          holdMs: 260,
          pose: POSES.proud,
          scale: 1,
          advance: 10,
        },
      ],
      receiver: [
        { atMs: SHRINK_MS, moveMs: 180, holdMs: 100, pose: WATCHING_POSES.amazed, faceOffsetY: 6 },
        {
          atMs: 2280,
          holdMs: 460,
          pose: POSES.kneel,
          expression: 'happy',
          lookAt: targetPartner('head'),
          advance: 76,
          torsoDegrees: 4,
          faceOffsetY: 5,
          leadArm: { reach: targetPartner('headTop', { x: 30, y: -4 }), handShape: 'flat' },
        },
        {
          atMs: REGROW_MS + 40,
          ease: 'decelerate',
          holdMs: 160,
          pose: POSES.sit,
          expression: 'surprised',
          advance: 10,
          travel: 'slide',
        },
      ],
      effects: [SHRINK_MS - 160, REGROW_MS - 180].map(atMs => ({
        ...EFFECTS.dust,
        particles: ['#9BF05A', '#C9A2FF'].map(drawPuff),
        atMs,
        at: targetSender('chest'),
        count: 6,
        size: 68,
        distance: 120,
        layer: 'behind',
      })),
      camera: [
        { atMs: 700, moveMs: 400, holdMs: 800, zoom: 1.3, at: targetWorld(0, -185) },
        { atMs: 2280, holdMs: 400, zoom: 1.42, at: targetWorld(-24, -152) },
        { atMs: REGROW_MS, zoom: 1 },
      ],
      accents: [
        { atMs: 1620, sound: 'slideDown', impact: 'tap' },
        { atMs: REGROW_MS - 200, sound: 'slideUp', impact: 'light' },
      ],
    },
  }),
};

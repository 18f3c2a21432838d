import coffeeImage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import lightningImage from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { createDrinking } from '../uses/drink';
import { CLOSE_UP } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const JOLT_MS = 1660;
const CATCH_MS = 2400;
const STOW_MS = 3200;

/** The image shows its cup from above, so the clip draws one from the side. */
const MUG = listShapes({
  handle: strokePath('M22 -14Q44 -16 44 4T20 20', '#CFC4E6', 8),
  body: outlinePath(
    'M-38 -28H26V18Q26 36 8 36H-20Q-38 36 -38 18Z',
    createVerticalGradient('#FFFFFF', '#D9CFEE'),
    '#A99BCB',
    2,
  ),
  coffee: outlinePath(createEllipsePath(-6, -28, 31, 8), '#6B3A2A', '#FFFFFF', 3),
  bean: fillPath(createEllipsePath(-6, 8, 10, 13), '#8A5238'),
  crease: strokePath('M-6 -4Q-12 6 -6 8T-6 20', '#F3E3D3', 2),
});

export const COFFEE: GiftArt = {
  image: coffeeImage,
  use: createDrinking({
    cup: { art: MUG, size: 78, pivot: { x: 0.5, y: 0.08 }, tip: { x: -0.36, y: -0.32 } },
    uprightDegrees: 0,
    tiltedDegrees: -14,
    openingPose: {
      expression: 'sleepy',
      squash: 0.06,
      torsoDegrees: 8,
      headDegrees: 12,
      faceOffsetY: 5,
      ...LEGS.knockKneed,
    },
    watching: WATCHING_POSES.curious,
    cupKeyframes: [
      { atMs: JOLT_MS - 40 },
      {
        atMs: CATCH_MS,
        arc: 180,
        degrees: 360,
        at: targetReceiver('leadHand', { x: -40, y: -34 }),
      },
      ...createStowing(STOW_MS),
    ],
    ending: {
      durationMs: 3450,
      keyMs: 1040,
      sender: [
        {
          atMs: JOLT_MS,
          moveMs: 110,
          ease: 'decelerate',
          holdMs: 160,
          pose: POSES.jump,
          expression: 'surprised',
          lookAt: 'partner',
          squash: -0.12,
          ...LEGS.apart,
        },
        { atMs: 1980, ease: 'accelerate', pose: POSES.land, advance: -36 },
        ...repeatKeyframes(
          { fromMs: 2080, toMs: 3180, count: 5 },
          { pose: ARMS.guard, expression: 'happy', lift: 12, ...LEGS.kneeUp },
          { pose: ARMS.swungBack, ...LEGS.heelUp },
        ),
      ],
      receiver: [
        {
          atMs: JOLT_MS + 100,
          moveMs: 140,
          pose: POSES.startled,
          lookAt: targetWorld(0, -400),
          faceOffsetY: -6,
        },
        {
          atMs: CATCH_MS - 80,
          holdMs: 80,
          pose: POSES.lunge,
          expression: 'scared',
          lookAt: targetSelf('leadHand'),
          leadArm: positionHand(88, 0, 'flat'),
        },
        { atMs: 2540, ease: 'decelerate', squash: 0.06, leadArm: positionHand(84, 26, 'flat') },
        {
          atMs: 2800,
          holdMs: 160,
          pose: POSES.facepalm,
          lookAt: 'partner',
          leadArm: positionHand(80, 16, 'flat'),
        },
        createLeadReachBehind(STOW_MS),
      ],
      effects: [
        {
          ...EFFECTS.snore,
          durationMs: 300,
          lifetimeMs: 700,
          at: targetSender('temple', { x: 20, y: -20 }),
        },
        {
          type: 'twinkle',
          particles: [lightningImage],
          atMs: JOLT_MS - 60,
          durationMs: 1300,
          at: targetSender('head'),
          count: 5,
          size: 60,
          distance: 124,
          lifetimeMs: 380,
          layer: 'behind',
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 1400 }),
      accents: [
        { atMs: JOLT_MS - 60, sound: 'zap', impact: 'light' },
        { atMs: CATCH_MS, sound: 'click' },
      ],
    },
  }),
};

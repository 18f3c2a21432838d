import eggImage from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import { targetPartner, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { fillPath, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawPetal } from '../../effects/particleArt';
import { CHICK } from '../../pets/chick';
import { createCoat } from '../../pets/features';
import { LOOK_AT_PET, PET_FEET, createPetProp } from '../../pets/pet';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const HATCH_MS = 1400;
const DROP_MS = 1900;
const LEAVE_MS = 2650;
const ON_PALM = targetSender('leadHand', { x: 14, y: -6 });
const PALM_UP = positionHand(98, 14, 'flat');
const SHELL = createCoat('#FFD29A', '#E0904F');
const CRACK = 'L23 0L12 12L0 0L-12 12L-23 0L-35 10';

const UPPER_SHELL: Shape[] = [
  outlinePath(`M35 10${CRACK}C-35 -20 -18 -46 0 -46C18 -46 35 -20 35 10Z`, SHELL, SHELL, 1),
  strokePath('M-20 -14Q-17 -28 -8 -34', '#FFFFFF', 4, 0.6),
];
const LOWER_SHELL: Shape[] = [fillPath(`M35 10${CRACK}C-35 58 35 58 35 10Z`, SHELL)];

export const EGG: GiftArt = {
  image: eggImage,
  use: {
    durationMs: 3500,
    keyMs: 1620,
    sender: [
      createReachBehind(140),
      {
        atMs: 420,
        holdMs: 140,
        pose: POSES.offer,
        lookAt: LEAD_HAND,
        advance: -14,
        leadArm: PALM_UP,
      },
      { atMs: 800, holdMs: 200, expression: 'confused', headDegrees: 12 },
      { atMs: 1200, holdMs: 200, expression: 'scared', headDegrees: -10, ...LEGS.knockKneed },
      {
        atMs: 1540,
        ease: 'decelerate',
        holdMs: 200,
        pose: POSES.leanBack,
        expression: 'surprised',
        lookAt: LOOK_AT_PET,
        leadArm: PALM_UP,
      },
      { atMs: 2100, pose: POSES.adore, leadArm: PALM_UP },
      {
        atMs: LEAVE_MS - 100,
        expression: 'content',
        headDegrees: 10,
        leadArm: positionHand(84, 14, 'flat'),
      },
      { atMs: 2900, pose: POSES.gasp },
      { atMs: 3200, holdMs: 100, pose: POSES.lunge, facing: 'away', advance: -40 },
    ],
    receiver: [
      {
        atMs: 700,
        holdMs: HATCH_MS - 700,
        pose: POSES.leanIn,
        expression: 'confused',
        lookAt: targetPartner('leadHand'),
        advance: -10,
      },
      { atMs: 1560, ease: 'decelerate', pose: POSES.startled, lookAt: LOOK_AT_PET, advance: -30 },
      { atMs: 2000, holdMs: 600, pose: POSES.gasp, expression: 'happy' },
      { atMs: 2950, holdMs: 300, pose: POSES.point, expression: 'surprised' },
    ],
    props: [
      createPetProp(CHICK, {
        acts: [
          { atMs: HATCH_MS, behavior: 'lookUp' },
          { atMs: DROP_MS, behavior: 'rejoice' },
          { atMs: 2250, behavior: 'nuzzle' },
          { atMs: LEAVE_MS, behavior: 'travel' },
        ],
        keyframes: [
          { atMs: HATCH_MS, scale: 0.6, scaleX: -1, at: ON_PALM },
          {
            atMs: 1600,
            ease: 'overshoot',
            holdMs: DROP_MS - 1600,
            scale: 1,
            at: targetSender('leadHand', { x: 14, y: -16 }),
          },
          { atMs: 2200, arc: 50, holdMs: LEAVE_MS - 2200, at: ON_PALM },
          { atMs: 2900, arc: 30, layer: 'front', at: targetWorld(-90, 6) },
          { atMs: 3480, ease: 'linear', at: targetWorld(-400, 6) },
        ],
      }),
      {
        art: LOWER_SHELL,
        size: 104,
        pivot: PET_FEET,
        exit: 'fade',
        parts: [
          {
            art: UPPER_SHELL,
            keyframes: [
              { atMs: HATCH_MS },
              { atMs: 1800, arc: 110, x: 50, y: 20, degrees: 170 },
              { atMs: DROP_MS, ease: 'linear', y: 110, opacity: 0 },
            ],
          },
        ],
        keyframes: [
          ...createRetrieval(140, { at: ON_PALM }),
          ...repeatKeyframes(
            { fromMs: 560, toMs: 1280, count: 4 },
            { degrees: 16 },
            { degrees: -12 },
          ),
          { atMs: HATCH_MS, degrees: 0, scaleX: 1.15, scaleY: 0.88 },
          { atMs: 1520, holdMs: DROP_MS - 1520, scaleX: 1, scaleY: 1 },
          { atMs: 2200, arc: 20, degrees: 70, at: targetWorld(0, -20) },
        ],
      },
    ],
    effects: [
      {
        type: 'burst',
        particles: [drawPetal('#EBA968')],
        atMs: 2200,
        at: targetWorld(20, -16),
        size: 24,
        distance: 60,
        spinDegrees: 240,
      },
      { ...EFFECTS.heart, atMs: 2150, at: targetWorld(0, -300), size: 48 },
    ],
    camera: createPushIn({ fromMs: 900, toMs: 2500, x: 0 }),
    ...createAccentTracks([
      { atMs: HATCH_MS, sound: 'crunch', impact: 'light' },
      { atMs: DROP_MS, sound: 'squeak' },
    ]),
  },
};

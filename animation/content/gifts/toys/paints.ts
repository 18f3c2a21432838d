import paletteImage from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import brushImage from '@lobehub/fluent-emoji-3d/assets/1f58c-fe0f.webp';
import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetPartner,
  targetReceiver,
  targetSelf,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawDot } from '../../effects/particleArt';
import { LEAD_HAND, REAR_HAND, positionHand } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { createSlide } from '../../props/slide';
import type { GiftArt } from '../giftArt';
import { TAKE_MS } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const CANVAS = { x: -8, y: -176 };
const EASEL_SIZE = 256;
const FIRST_STROKE_MS = 620;
const STROKE_INTERVAL_MS = 440;
const STROKE_MS = 300;
const DAB_MS = 2620;
const STOW_MS = 3240;

const EASEL: Shape[] = [
  strokePath('M-4 -47L-20 48M4 -47L20 48M-15 26H15', '#B9773F', 3.5),
  {
    type: 'rect',
    x: -27,
    y: -42,
    width: 54,
    height: 44,
    rx: 2,
    fill: createVerticalGradient('#FFFFFF', '#F0EAF7'),
  },
  { type: 'rect', x: -30, y: 1, width: 60, height: 4, rx: 2, fill: '#9A5C2C' },
];

/** The radii are in the units of the easel's square. */
const RAINBOW_BANDS = ['#FF4F6B', '#FFC83D', '#3D9BF5'].map((color, index) => ({
  color,
  radius: 19 - index * 5,
  startMs: FIRST_STROKE_MS + index * STROKE_INTERVAL_MS,
}));

/** Puts the tip of the brush at an offset from the center of the rainbow, in the units of a radius. */
function positionBrush(x: number, y: number): ArmSpec {
  const scale = EASEL_SIZE / 100;
  return {
    reach: targetWorld(CANVAS.x + x * scale - 62, CANVAS.y + y * scale + 50),
    handShape: 'grip',
  };
}

export const PAINTS: GiftArt = {
  image: paletteImage,
  use: {
    durationMs: 3500,
    keyMs: 1800,
    sender: [
      createReachBehind(TAKE_MS),
      {
        atMs: 420,
        expression: 'determined',
        lookAt: targetWorld(CANVAS.x, CANVAS.y),
        advance: -34,
        leadArm: positionHand(60, 10, 'grip'),
        rearArm: { ...positionHand(-78, 26, 'grip'), bend: 'backward' },
      },
      ...RAINBOW_BANDS.flatMap(({ radius, startMs }): ActorKeyframe[] => [
        { atMs: startMs, torsoDegrees: -4, leadArm: positionBrush(-radius, 0) },
        {
          atMs: startMs + STROKE_MS / 2,
          ease: 'linear',
          torsoDegrees: 0,
          leadArm: positionBrush(0, -radius),
        },
        {
          atMs: startMs + STROKE_MS,
          ease: 'linear',
          torsoDegrees: 7,
          leadArm: positionBrush(radius, 0),
        },
      ]),
      {
        atMs: 2060,
        holdMs: 200,
        expression: 'smug',
        lookAt: 'partner',
        torsoDegrees: -6,
        leadArm: positionHand(44, 56, 'grip'),
      },
      {
        atMs: DAB_MS,
        holdMs: 80,
        expression: 'happy',
        advance: 30,
        torsoDegrees: 4,
        leadArm: { reach: targetPartner('nose', { x: 66, y: 30 }), handShape: 'grip' },
      },
      {
        atMs: 2940,
        holdMs: 80,
        expression: 'laughing',
        advance: 0,
        torsoDegrees: -7,
        leadArm: positionHand(44, 56, 'grip'),
      },
      createReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, holdMs: 300, pose: WATCHING_POSES.curious, advance: -20 },
      { atMs: 1200, holdMs: 300, pose: POSES.think, lookAt: targetWorld(CANVAS.x, CANVAS.y) },
      { atMs: 1800, holdMs: 400, pose: POSES.gasp, expression: 'happy' },
      { atMs: 2480, holdMs: DAB_MS - 2480, pose: WATCHING_POSES.curious, advance: 14 },
      {
        atMs: 2800,
        holdMs: 160,
        pose: POSES.leanBack,
        expression: 'surprised',
        lookAt: targetSelf('nose', { x: 20 }),
      },
      { atMs: 3160, holdMs: 120, pose: POSES.giggle },
    ],
    props: [
      {
        art: EASEL,
        size: EASEL_SIZE,
        parts: RAINBOW_BANDS.map(({ color, radius, startMs }) => ({
          art: [strokePath(`M${-radius} -11A${radius} ${radius} 0 0 1 ${radius} -11`, color, 4.6)],
          joint: { x: -radius / 100, y: 0 },
          keyframes: [
            { atMs: 0, scaleX: 0, opacity: 0 },
            { atMs: startMs, moveMs: 1, opacity: 1 },
            { atMs: startMs + STROKE_MS, ease: 'linear', scaleX: 1 },
          ],
        })),
        ...createSlide({
          from: targetWorld(-440, -124),
          to: targetWorld(CANVAS.x, -124),
          arrivalMs: 440,
          departureMs: 3060,
        }),
      },
      {
        art: paletteImage,
        size: 92,
        pivot: { x: 0.2, y: 0.06 },
        keyframes: [...createRetrieval(TAKE_MS, { at: REAR_HAND }), ...createStowing(STOW_MS)],
      },
      {
        art: brushImage,
        size: 84,
        pivot: { x: 0.2, y: -0.28 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: LEAD_HAND, degrees: -154 }),
          ...createStowing(STOW_MS),
        ],
      },
      {
        art: drawDot('#3D9BF5'),
        size: 26,
        exit: 'fade',
        keyframes: [{ atMs: DAB_MS + 80, holdMs: 460, at: targetReceiver('nose') }],
      },
    ],
    camera: createPushIn({ x: -14, fromMs: 800, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: 1820, sound: 'chime' },
      { atMs: DAB_MS, sound: 'squeak', impact: 'tap' },
    ]),
  },
};

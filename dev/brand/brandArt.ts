import { createFigure } from '@poppet/animation/content/closet/avatarLayers';
import { FRONT_POSE, type Pose } from '@poppet/animation/engine/rig/pose';
import { drawLayer, HEAD_BONES } from '@poppet/animation/engine/rig/poseLayers';
import { HEAD_SCALE } from '@poppet/animation/engine/rig/proportions';
import {
  createGlowGradient,
  createVerticalGradient,
} from '@poppet/animation/engine/shapes/gradients';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import type { Avatar } from '@poppet/core';
import { SAMPLE_AVATARS } from '../sampleAvatars';

/** The side of the visible icon in drawing units. Every drawing is centered on the origin. */
export const ICON_SIDE = 256;

const LOGO_AVATAR: Avatar = {
  ...SAMPLE_AVATARS.mika,
  slots: {
    ...SAMPLE_AVATARS.mika.slots,
    skin: 'skin_honey',
    mouth: 'mouth_smile',
  },
};

const BUBBLE_PATH =
  'M -84 60 A 106 96 0 1 1 -50 87 Q -72 104 -96 104 Q -104 103 -99 96 Q -86 80 -84 60 Z';

function drawLogoHead(): Shape[] {
  const pose: Pose = { ...FRONT_POSE, expression: 'winking' };
  return createFigure(LOGO_AVATAR).layers.flatMap(layer =>
    HEAD_BONES.includes(layer.bone) ? drawLayer(layer, pose) : [],
  );
}

export const ICON_BACKGROUND: Shape = {
  type: 'rect',
  x: -192,
  y: -192,
  width: 384,
  height: 384,
  fill: createVerticalGradient('#A38BFF', '#6C63FF', '#3A2BC9'),
};

export const ROUND_ICON_BACKGROUND: Shape = {
  type: 'circle',
  r: 158,
  fill: createVerticalGradient('#9480FF', '#6C63FF', '#473AD8'),
};

/** A head that pops out of a speech bubble. */
export const LOGO: Shape[] = [
  { type: 'path', d: BUBBLE_PATH, fill: '#2A1C9E', opacity: 0.3, transform: { y: 7 } },
  {
    type: 'path',
    d: BUBBLE_PATH,
    fill: createVerticalGradient('#FFFFFF', '#FFFFFF', '#DCD7FF'),
    transform: { y: 2 },
  },
  { type: 'ellipse', cx: 6, cy: 62, rx: 72, ry: 34, fill: createGlowGradient('#4B3FD6', 0.7) },
  transformShapes({ x: 11, y: 69, rotate: -8, scale: 1.04 / HEAD_SCALE }, drawLogoHead()),
];

const GLYPH_PATHS = {
  bubble: 'M -76 62 A 92 84 0 1 1 -44 89 Q -64 104 -88 104 Q -95 103 -91 97 Q -78 82 -76 62 Z',
  hairline: 'M -82 2 Q -22 -14 0 -54 Q 22 -14 82 2 Q 26 -4 0 -34 Q -26 -4 -82 2 Z',
  openEye: 'M -47 18 A 13 15 0 1 0 -21 18 A 13 15 0 1 0 -47 18 Z',
  winkingEye: 'M 15 20 Q 35 -7 55 20 A 6.5 6.5 0 0 1 45 28 Q 35 14 25 28 A 6.5 6.5 0 0 1 15 20 Z',
  mouth: 'M -21 49 Q 0 54 21 49 Q 27 48 26 54 C 21 84 -21 84 -26 54 Q -27 48 -21 49 Z',
};

/** The logo in one color, for the icons that Android tints. */
export const GLYPH: Shape[] = [
  { type: 'circle', cx: -68, cy: -66, r: 35, fill: '#FFFFFF' },
  { type: 'circle', cx: 68, cy: -66, r: 35, fill: '#FFFFFF' },
  { type: 'path', d: Object.values(GLYPH_PATHS).join(' '), fillRule: 'evenodd', fill: '#FFFFFF' },
];

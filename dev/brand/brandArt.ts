import type { Avatar } from '@poppet/core';
import { createGlowGradient, createVerticalGradient } from '@poppet/mobile/src/art/gradients';
import type { Shape } from '@poppet/mobile/src/art/shape';
import { transformShapes } from '@poppet/mobile/src/art/transforms';
import { createAvatarLayers } from '@poppet/mobile/src/avatar/avatarLayers';
import { SAMPLE_AVATARS } from '../sampleAvatars';

/** The side of the visible icon in drawing units. Every drawing is centered on the origin. */
export const ICON_SIDE = 256;

const LOGO_AVATAR: Avatar = {
  ...SAMPLE_AVATARS.mika,
  slots: {
    ...SAMPLE_AVATARS.mika.slots,
    skin: 'skin_honey',
    eyes: 'eyes_round',
    mouth: 'mouth_smile',
  },
};

const BUBBLE_PATH =
  'M -84 60 A 106 96 0 1 1 -50 87 Q -72 104 -96 104 Q -104 103 -99 96 Q -86 80 -84 60 Z';

function drawLogoHead(): Shape[] {
  return createAvatarLayers(LOGO_AVATAR).flatMap(layer => {
    if (layer.kind === 'face') return layer.draw('winking');
    return layer.kind === 'static' && layer.bone === 'head' ? layer.shapes : [];
  });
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
  transformShapes({ x: 9, y: 72, rotate: -8, scale: 0.98 }, drawLogoHead()),
];

const GLYPH_PATHS = {
  bubble: 'M -76 62 A 92 84 0 1 1 -44 89 Q -64 104 -88 104 Q -95 103 -91 97 Q -78 82 -76 62 Z',
  openEye: 'M -48 6 A 14 17 0 1 0 -20 6 A 14 17 0 1 0 -48 6 Z',
  winkingEye: 'M 15 9 Q 35 -20 55 9 A 6.5 6.5 0 0 1 45 17 Q 35 3 25 17 A 6.5 6.5 0 0 1 15 9 Z',
  mouth: 'M -23 41 Q 0 46 23 41 Q 29 40 28 46 C 23 79 -23 79 -28 46 Q -29 40 -23 41 Z',
};

/** The logo in one color, for the icons that Android tints. */
export const GLYPH: Shape[] = [
  { type: 'circle', cx: -68, cy: -66, r: 35, fill: '#FFFFFF' },
  { type: 'circle', cx: 68, cy: -66, r: 35, fill: '#FFFFFF' },
  { type: 'path', d: Object.values(GLYPH_PATHS).join(' '), fillRule: 'evenodd', fill: '#FFFFFF' },
];

import { createGlowGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { mirrorPath, transformPath } from '../../../engine/shapes/paths';
import { DROP_PATH } from '../motifs';
import type { Palette } from '../palette';
import { WHITE, type Ramp } from '../ramps';
import { adaptTintOpacity } from './faceColors';

const WATER = '#8FD8FF';

interface CheekTint {
  color: string;
  opacity: number;
  radius: number;
}

export const CHEEKS = {
  rosy: { color: '#FF6678', opacity: 0.48, radius: 19 },
  flushed: { color: '#FF3D6A', opacity: 0.85, radius: 22 },
  nauseous: { color: '#6FD04A', opacity: 0.9, radius: 24 },
  pale: { color: '#8FB4FF', opacity: 0.45, radius: 20 },
} satisfies Record<string, CheekTint>;

export function drawCheeks({ color, opacity, radius }: CheekTint, skin: Ramp): NamedShapes {
  const fill = createGlowGradient(color, adaptTintOpacity(opacity, skin));
  const cheek = { type: 'ellipse', cy: 31, rx: radius, ry: radius * 0.7, fill } as const;
  return { leadCheek: { ...cheek, cx: 39 }, rearCheek: { ...cheek, cx: -42 } };
}

function drawWater(path: string): NamedShapes {
  return { water: outlinePath(path, WATER, '#DDF4FF', 1) };
}

export const FACE_EFFECTS = {
  tearStreams: () => ({
    streams: fillPath(
      mirrorPath('M23 12Q31 12 38 17Q42 34 38 52Q32 58 26 56Q29 34 23 12Z'),
      WATER,
      0.9,
    ),
    glints: strokeTapered(mirrorPath('M32 20Q35 32 33 46'), WHITE, 2.4, 0.8),
  }),
  tear: () => drawWater(transformPath(DROP_PATH, { x: -38, y: 29, scale: 0.65 })),
  wellingTears: () => drawWater(mirrorPath('M16 19Q28 23 41 17Q41 26 28 26Q18 26 16 19Z')),
  sweat: () => drawWater(transformPath(DROP_PATH, { x: -53, y: 2, scale: 0.85 })),
  drool: () => drawWater(transformPath(DROP_PATH, { x: 6, y: 56, scale: 0.5 })),
  blushLines: () => ({
    lines: strokePath(
      'M-49 36l3 -7M-42 37l3 -7M-35 36l3 -7M31 36l3 -7M38 37l3 -7M45 36l3 -7',
      '#F0436B',
      1.8,
    ),
  }),
  fullCheeks: ({ skin }) => ({
    bulges: strokeTapered(mirrorPath('M20 35Q11 45 20 55'), skin.crease, 3),
  }),
  furrow: ({ skin }) => ({ lines: strokeTapered(mirrorPath('M5 -12Q2 -6 4 1'), skin.crease, 2) }),
} satisfies Record<string, (palette: Palette) => NamedShapes>;

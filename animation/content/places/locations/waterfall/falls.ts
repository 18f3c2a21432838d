import type { AmbientSprite } from '../../../../engine/places/placeArt';
import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { drawGlow, SHADOW, WHITE } from '../../scenery/primitives';
import { scatterShapes } from '../../scenery/repetition';
import { drawClouds } from '../../scenery/sky';

const FALL_BOUNDS = { x: 168, y: 46, width: 54, height: 146 };

export function drawCliffs(colors: ColorRamp): Shape[] {
  const cliff = [
    fillPath('M196 50H170L160 38L128 42L112 58L76 62L58 84L20 90L0 110V200H196Z', colors),
    fillPath(
      'M160 38L170 50V200H146L154 150L146 118L156 84ZM112 58L118 104L104 140L110 200H90L96 130L104 100ZM58 84L62 130L50 200H38L50 130Z',
      SHADOW,
      0.14,
    ),
    strokePath(
      'M122 78l24 -3M116 126l24 3M70 104l24 -4M64 156l24 2M120 168l22 -3M16 126l24 -3',
      WHITE,
      1.6,
      0.14,
    ),
  ];
  return addMirrorImage(cliff, 195);
}

export function drawFallingWater(colors: ColorRamp): Shape[] {
  return [
    fillPath('M170 46Q195 40 220 46Q224 120 228 198H162Q166 120 170 46Z', colors),
    fillPath('M178 46h6l-2 152h-10zM200 45h9l5 153h-13z', WHITE, 0.2),
  ];
}

export function createCurrentSprites(): AmbientSprite[] {
  return [1500, 2300].map((periodMs, seed) => ({
    shapes: [
      scatterShapes(
        { x: 172, y: 48, width: 46, height: 122, count: 16, seed },
        ({ x, y, variation }) =>
          strokePath(`M${x} ${y}v${8 + variation * 12}`, WHITE, 2 - seed, 0.65),
      ),
    ],
    bounds: FALL_BOUNDS,
    motion: { type: 'fall', periodMs },
  }));
}

/** Covers the top and bottom edges of the current sprites. */
export function drawFoam(color: string): Shape[] {
  return [
    strokePath('M172 46q4 2 8 -1t8 0t8 0t8 0t8 0l6 1', color, 4),
    drawGlow({ x: 195, y: 188, r: 74, ry: 38 }, color, 0.8),
    drawClouds({ top: color, bottom: color }, [
      { x: 174, y: 201, scale: 0.55 },
      { x: 216, y: 201, scale: 0.55 },
      { x: 195, y: 204, scale: 0.65 },
    ]),
    strokePath('M140 203Q195 218 250 203', color, 1.2, 0.6),
  ];
}

import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

const STONE = createSideLitGradient('#FAF4EC', '#B9B2C8');

export function drawFountain(transform: Transform): Shape {
  const jets = 'M0 -70C0 -98 15 -94 16 -66M16 -62Q23 -60 24 -38M27 -34Q37 -32 38 -9';
  return transformShapes(transform, [
    drawGroundShadow({ x: 2, y: 6, r: 56 }),
    fillPath('M-50 -8V2A50 9 0 0 0 50 2V-8Z', STONE),
    fillEllipse({ x: 0, y: -8, rx: 51, ry: 9 }, '#FFFAF3'),
    fillEllipse({ x: 0, y: -8, rx: 45, ry: 6.5 }, { top: '#3FAEE0', bottom: '#8FE5F2' }),
    fillPath(
      'M-9 -7Q-3 -14 -5 -25Q-24 -25 -28 -36H-4L-3 -55Q-14 -55 -17 -63H-2.5L0 -75L2.5 -63H17Q14 -55 3 -55L4 -36H28Q24 -25 5 -25Q3 -14 9 -7Q0 -4 -9 -7Z',
      STONE,
    ),
    fillEllipse({ x: 0, y: -36, rx: 28, ry: 3 }, '#8FDFF5'),
    fillEllipse({ x: 0, y: -63, rx: 17, ry: 2.2 }, '#8FDFF5'),
    ...addMirrorImage([
      strokePath(jets, '#7FD6F7', 3.6, 0.7),
      strokePath(jets, WHITE, 1.3),
      strokePath('M34 -9h8M20 -84v1M28 -56v1M43 -24v1', WHITE, 1.8),
    ]),
  ]);
}

export function drawBench(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 0, r: 36 }),
    ...addMirrorImage([strokePath('M23 -38V-3M27 -14L28 0M24 -26Q34 -26 29 -15', '#35405C', 2.4)]),
    strokePath('M-26 -36H26M-26 -29H26M-26 -22H26', '#D98C52', 5),
    strokePath('M-29 -14H29', '#B96D3E', 5),
    strokePath('M-26 -37.5H26M-26 -30.5H26M-29 -15.5H29', '#F5BC83', 1.2),
  ]);
}

export function drawDucks(transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillEllipse({ x: 0, y: 1, rx: 11, ry: 1.6 }, WHITE, 0.45),
      fillPath('M8 -11l5 1.5l-5 1.5z', '#FF8A3D'),
      fillPath('M-9 -7Q-4 -4 1 -6A4.4 4.4 0 1 1 7 -6Q10 1 1 1Q-8 2 -9 -7Z', {
        top: '#FFF08A',
        bottom: '#FFC83D',
      }),
      fillCircle({ x: 5.5, y: -10, r: 0.8 }, SHADOW),
    ],
    transforms,
  );
}

export function createKiteSprite(): AmbientSprite {
  const bow = [fillPath('M-4 -2L4 2V-2L-4 2Z', '#FF6B8B')];
  const kite = transformShapes({ x: 340, y: 40, rotate: 20 }, [
    strokePath('M0 22C-10 34 8 42 -4 58', WHITE, 1),
    copyShapes(bow, [{ x: -3, y: 32 }, { y: 44 }, { x: -3, y: 56 }]),
    fillPath('M0 -18L15 -3L0 22L-15 -3Z', '#FFD54A'),
    fillPath('M0 -18V22L-15 -3H15Z', '#FF5C7A'),
  ]);
  return {
    shapes: [strokePath('M340 40Q338 120 300 176', WHITE, 0.6, 0.8), kite],
    bounds: { x: 296, y: 16, width: 66, height: 162 },
    motion: { type: 'sway', pivot: { x: 300, y: 176 }, degrees: 4, periodMs: 5200 },
  };
}

import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { applyLight } from '../../scenery/lighting';
import { fillCircle, SHADOW } from '../../scenery/primitives';

const CENTER = { x: 300, y: 42 };

export function createDragonSprite(light: string): AmbientSprite {
  const scales = { top: '#6FE0A0', bottom: '#25A880' };
  const dragon = [
    fillPath('M-2 -2L-6 -24Q2 -20 8 -20L6 -2Z', '#1F8F78'),
    fillPath('M28 -2l7 -5l0 9zM-17 -15l3 -7l2 8z', '#FFC83D'),
    fillPath(
      'M-27 -8Q-28 -13 -22 -13Q-16 -19 -11 -12Q-10 -4 -2 -4Q10 -5 16 4Q24 8 30 -2Q28 14 14 11Q2 16 -8 10Q-15 6 -16 -5Q-24 -3 -27 -8Z',
      scales,
    ),
    strokePath('M-14 -2Q-11 10 2 11', '#FFF0B0', 2.4),
    strokePath('M-5 11l-3 4M8 11l2 5', '#25A880', 3.2),
    fillPath('M0 0Q0 -16 8 -26Q16 -20 25 -18Q19 -15 20 -9Q14 -10 12 -3Q6 -5 0 0Z', {
      top: '#FFB0C9',
      bottom: '#F56F9E',
    }),
    strokePath('M0 0Q0 -16 8 -26Q16 -20 25 -18', '#35B88A', 1.8),
    fillCircle({ x: -18, y: -11, r: 1.2 }, SHADOW),
  ];
  const flame = fillPath('M-28 -7Q-34 -13 -42 -8L-38 -6L-44 -2Q-34 0 -28 -7Z', {
    top: '#FFE14D',
    bottom: '#FF7A3D',
  });
  return {
    shapes: [transformShapes(CENTER, [applyLight(light, dragon), flame])],
    bounds: { x: 254, y: 12, width: 84, height: 50 },
    motion: { type: 'bob', distance: 4, periodMs: 2800 },
  };
}

import type { Fill } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawGroundShadow, fillCircle, SHADOW } from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

export function drawAcacias(barkColor: string, leaves: Fill, transforms: Transform[]): Shape {
  const crown = [
    fillPath(
      'M-36 2Q-42 -4 -28 -7Q-22 -14 -8 -12Q4 -18 16 -11Q30 -12 33 -5Q44 0 34 3Q0 7 -36 2Z',
      leaves,
    ),
  ];
  return copyShapes(
    [
      fillPath(
        'M-6 0Q0 -36 -5 -56L-38 -96L-34 -97L-8 -70L-6 -112H-2L0 -62L30 -100L34 -99L5 -52Q4 -24 8 0Z',
        barkColor,
      ),
      copyShapes(crown, [
        { x: -34, y: -97, scale: 0.85 },
        { x: 34, y: -100, scale: 0.9 },
        { y: -112, scale: 1.2 },
      ]),
    ],
    transforms,
  );
}

export function drawGiraffe(transform: Transform): Shape {
  const patch = [fillPath('M-3 -2L1 -3.5L3.5 0L1 3L-3 2Z', '#B8602F')];
  const neckPatches = Array.from({ length: 6 }, (_, index) => ({
    x: -17.5 + index * 1.5,
    y: -112 + index * 9,
    rotate: index * 70,
    scale: 0.75 + index * 0.08,
  }));
  return transformShapes(transform, [
    drawGroundShadow({ x: 4, y: 0, r: 28 }),
    strokePath('M-4 -46L-2 -2M15 -44L13 -22L15 -2', '#D9913F', 3.6),
    strokePath('M-11 -48L-12 -2M20 -48L24 -24L23 -2', '#F5B554', 4.2),
    strokePath('M-12 -2v1M-2 -2v1M15 -2v1M23 -2v1M29 -36v4', '#5C3528', 4),
    strokePath(
      'M23 -56Q29 -50 29 -36M-13 -120Q-9 -90 1 -70M-21 -126l-1 -8M-16 -126l1 -8',
      '#8F4A2A',
      2.2,
    ),
    fillPath(
      'M-22 -115L-33 -113Q-39 -115 -35 -120L-24 -128Q-16 -130 -14 -122Q-10 -88 1 -69Q26 -64 25 -50Q22 -38 4 -41Q-16 -38 -17 -58Z',
      { top: '#FFD470', bottom: '#F5B554' },
    ),
    fillPath('M-15 -125q5 -7 10 -4q-3 6 -10 4z', '#F5B554'),
    copyShapes(patch, [
      ...neckPatches,
      { x: -1, y: -60, scale: 1.3 },
      { x: 9, y: -59, rotate: 60, scale: 1.2 },
      { x: 18, y: -53, scale: 1.1 },
      { x: -9, y: -52, rotate: 30, scale: 1.2 },
      { x: 1, y: -49 },
      { x: 10, y: -48, rotate: 90 },
    ]),
    fillCircle({ x: -23, y: -122, r: 1.3 }, SHADOW),
  ]);
}

export function drawElephants(transforms: Transform[]): Shape {
  return copyShapes(
    [
      drawGroundShadow({ x: 0, y: 0, r: 30 }),
      fillPath('M-13 0V-18H12V0H5V-12H-6V0Z', '#75627F'),
      fillPath(
        'M-24 0V-22C-28 -46 4 -48 10 -40C22 -48 32 -38 30 -26Q29 -14 35 -15L36 -10Q23 -6 22 -22Q16 -19 11 -21L4 -14V0H-4V-13H-15V0Z',
        { top: '#C4B3C4', bottom: '#97849E' },
      ),
      fillPath('M13 -40C-4 -48 -4 -22 8 -19Q17 -24 13 -40Z', '#806B8A'),
      strokePath('M-24 -28Q-29 -24 -28 -15', '#806B8A', 1.4),
      strokePath('M20 -23Q23 -17 29 -19', '#FFF6E0', 1.8),
      fillCircle({ x: 22, y: -33, r: 1.2 }, SHADOW),
    ],
    transforms,
  );
}

import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import {
  createFadeGradient,
  createSideLitGradient,
  drawGlow,
  fillCircle,
  fillEllipse,
  WHITE,
} from '../../scenery/primitives';
import { drawSparkle } from '../../scenery/sky';

const SPOTLIGHTS = [
  { x: 70, rotate: -16, color: '#FF5CC4' },
  { x: 140, rotate: 6, color: '#FFE08A' },
  { x: 250, rotate: -6, color: '#FFE08A' },
  { x: 320, rotate: 16, color: '#4FD9FF' },
];
const SPOTLIGHT_Y = 20;

export function drawLightingRig(): Shape[] {
  const housings = SPOTLIGHTS.map(({ color, ...transform }) =>
    transformShapes({ ...transform, y: SPOTLIGHT_Y }, [
      drawGlow({ x: 0, y: 12, r: 22 }, color, 0.9),
      fillPath('M-5 -5H5L8 11H-8Z', createSideLitGradient('#574C9A', '#1F1A3D')),
      fillEllipse({ x: 0, y: 11, rx: 7.4, ry: 2.8 }, WHITE),
    ]),
  );
  return [
    strokePath(`M0 15${'l7.5 -11l7.5 11'.repeat(26)}`, '#6F69A8', 1.2),
    strokePath('M0 4H390M0 15H390', '#9A96CF', 2.2),
    ...housings,
  ];
}

export function createSpotlightSprites(): AmbientSprite[] {
  return SPOTLIGHTS.map(({ x, rotate, color }, index) => ({
    shapes: [
      transformShapes({ x, y: SPOTLIGHT_Y, rotate }, [
        fillPath('M-6 10H6L44 230H-44Z', createFadeGradient(color, 0.5, 0)),
        fillPath('M-3 10H3L20 200H-20Z', createFadeGradient(WHITE, 0.3, 0)),
      ]),
    ],
    bounds: { x: x - 60 - rotate * 3, y: SPOTLIGHT_Y, width: 120, height: 236 },
    motion: {
      type: 'sway',
      pivot: { x, y: SPOTLIGHT_Y },
      degrees: 10,
      periodMs: 5600,
      phase: index / 2,
    },
  }));
}

export function drawMirrorBall(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow({ x: 0, y: 0, r: 42 }, '#D6CFFF', 0.7),
    strokePath('M0 -30V-14', '#9A96CF', 1.2),
    fillCircle({ x: 0, y: 0, r: 15 }, { top: WHITE, middle: '#C4BDF5', bottom: '#7F6BD1' }),
    strokePath(
      'M-11 -10H11M-14.5 -3.5H14.5M-14.5 3.5H14.5M-11 10H11M0 -15V15M0 -15A6 15 0 0 0 0 15A6 15 0 0 0 0 -15A11.5 15 0 0 0 0 15A11.5 15 0 0 0 0 -15',
      '#4A3F94',
      0.5,
      0.7,
    ),
    drawSparkle({ x: -8, y: -7, scale: 1.6 }),
    drawSparkle({ x: 12, y: 6 }),
  ]);
}

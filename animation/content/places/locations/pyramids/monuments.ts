import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import {
  createSideLitGradient,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  SHADOW,
} from '../../scenery/primitives';
import { copyShapes, drawSeries, repeatSegment } from '../../scenery/repetition';

interface PyramidColors {
  litFace: ColorRamp;
  shadedFace: ColorRamp;
}

export function drawPyramids(colors: PyramidColors, transforms: Transform[]): Shape {
  const courses = drawSeries(13, index => {
    const depth = 20 + index * 10;
    const joints = repeatSegment('v-10', {
      x: -depth * 0.68 + 10,
      y: depth - 150,
      count: Math.round(depth / 22),
      stepX: 20,
    });
    return strokePath(
      `M${-depth * 0.8} ${depth - 150}h${depth * 1.6}${joints}`,
      '#6B3A1E',
      0.7,
      0.16,
    );
  });
  return copyShapes(
    [
      fillPath('M0 -150L122 0H20Z', colors.shadedFace),
      fillPath('M0 -150L38 0H-122Z', colors.litFace),
      courses,
      fillPath('M0 -150L5 -130H-16.3Z', '#FFF0A8'),
      fillPath('M0 -150L16.3 -130H5Z', '#F5B73D'),
    ],
    transforms,
  );
}

export function drawSphinx(transform: Transform): Shape {
  const sandstone = { top: '#F7CC85', bottom: '#D18F4F' };
  const half = [
    fillPath('M-.3 -44H20Q30 -36 30 -24Q40 -20 38 -4H-.3Z', { top: '#DDA05E', bottom: '#B8763F' }),
    fillPath('M7 2Q6 -8 11 -12L12 -30H25L26 -12Q32 -8 31 2Z', sandstone),
    strokePath('M15 1v-5M23 1v-5', '#A8683A', 1),
    fillPath('M-.3 -84Q16 -84 20 -72L28 -48L16 -42V-28H7V-42H-.3Z', {
      top: '#2F94C9',
      bottom: '#1F5FA3',
    }),
    strokePath(
      'M12 -73l4 -3M13 -67h6.5M13 -60h9M12 -53h12M9 -46.5h11M8.5 -39h6M8.5 -33h6M6 -75l1.5 -6',
      '#FFD770',
      2.6,
    ),
    fillEllipse({ x: 12.5, y: -62, rx: 2.4, ry: 4 }, '#E0A560'),
  ];
  return transformShapes(transform, [
    drawGroundShadow({ x: 8, y: 2, r: 44 }),
    ...addMirrorImage(half),
    fillPath('M-2.5 -48H2.5L3.5 -38H-3.5Z', '#B8763F'),
    fillPath(
      'M-12 -73H12V-60Q11 -47 0 -46Q-11 -47 -12 -60Z',
      createSideLitGradient('#FFDDA0', '#E3A968'),
    ),
    ...addMirrorImage([
      fillPath('M2.5 -63Q6 -67 10.5 -63.5Q6 -61 2.5 -63Z', '#6B3A2E'),
      strokePath('M2.5 -67.5Q6 -69.5 10 -67.5M0 -56.5h2M0 -52Q2.5 -52 4 -53.2', '#A8683A', 1),
    ]),
    strokePath('M0 -74v-7', '#E5604E', 3),
  ]);
}

export function drawCamel(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 4, y: 0, r: 30 }),
    strokePath('M-5 -32L-3 -16L-5 -1M15 -32L13 -16L14 -1M25 -42Q30 -36 28 -27', '#A3642F', 3.4),
    strokePath('M-11 -34L-13 -16L-12 -1h-2M20 -36L23 -17L22 -1h-2', '#C4813F', 4),
    fillPath(
      'M-16 -44Q-23 -44 -23 -60Q-22 -66 -24 -72L-27 -69Q-32 -70 -35 -67Q-43 -66 -41 -61Q-38 -58 -32 -60Q-35 -34 -14 -30Q4 -24 22 -31Q30 -42 20 -49Q14 -64 4 -63Q-6 -62 -16 -44Z',
      { top: '#E3A85E', bottom: '#C4813F' },
    ),
    fillPath('M-7 -56Q4 -70 16 -55L15 -37H-6Z', '#DB3F55'),
    strokePath('M-5 -42H14M-5 -50l3.2 3l3.2 -3l3.2 3l3.2 -3l3.2 3l3.2 -3', '#FFD770', 1.4),
    strokePath(repeatSegment('v2.5', { x: -5, y: -36, count: 5, stepX: 4.8 }), '#2FB5B0', 2),
    fillCircle({ x: -31, y: -65.5, r: 1 }, SHADOW),
  ]);
}

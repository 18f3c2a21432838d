import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Point, Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { drawWindows, traceArch } from '../../scenery/buildings';
import { applyLight } from '../../scenery/lighting';
import { createSideLitGradient, LAMPLIGHT, SHADOW } from '../../scenery/primitives';
import { repeatSegment } from '../../scenery/repetition';
import { drawFoliage } from '../../scenery/trees';

const MARBLE = { top: '#FFF8EC', bottom: '#EBCDB8' };

interface Palazzo extends Point {
  wall: ColorRamp;
  scale: number;
}

/** Draws a Gothic house 66 units wide and 150 tall from its bottom left corner. */
export function drawPalazzo(
  { wall, ...transform }: Palazzo,
  light: string,
  isNight: boolean,
): Shape {
  const grid = {
    outline: 'v-15q0 -4 4.5 -8q4.5 4 4.5 8v15z',
    x: 10.5,
    y: -110,
    columnCount: 3,
    rowCount: 3,
    stepX: 18,
    stepY: 36,
  };
  const balcony = [
    strokePath(
      `M7 -81H59M7 -73H59${repeatSegment('v8', { x: 9, y: -81, count: 13, stepX: 4 })}`,
      MARBLE.top,
      1.5,
    ),
    drawFoliage({ top: '#FF7F96', bottom: '#3F9E62' }, [
      { x: 14, y: -83, scale: 0.24 },
      { x: 52, y: -83, scale: 0.24 },
    ]),
  ];
  return transformShapes(transform, [
    applyLight(light, [
      fillPath('M0 0V-144H66V0ZM46 -150v-8l-3 -7h12l-3 7v8z', wall),
      fillPath('M61 0V-140H0V-144H66V0Z', SHADOW, 0.12),
      fillPath('M-4 -144L2 -153H64L70 -144Z', '#C25440'),
      fillPath('M0 0V-7H66V0ZM0 -33H66V-31H0ZM0 -106H66V-104H0Z', MARBLE),
      drawWindows(
        { ...grid, outline: 'm-2 1.5v-17q0 -5 6.5 -11q6.5 6 6.5 11v17z' },
        MARBLE.top,
        false,
      ),
      fillPath(`M24 0${traceArch(18, 26)}`, '#4A4A66'),
    ]),
    drawWindows(grid, isNight ? '#2E2858' : '#456B80', isNight),
    applyLight(light, balcony),
  ]);
}

export function drawCampanile(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath('M-12 0V-108H12V0Z', createSideLitGradient('#F09A7C', '#CC7068')),
    strokePath('M-6 -4V-70M0 -4V-70M6 -4V-70', '#B25A58', 1.6, 0.5),
    fillPath('M-14 -76V-96H14V-76ZM-13.5 -107V-110H13.5V-107Z', MARBLE),
    fillPath(repeatSegment(traceArch(4, 12), { x: -11, y: -80, count: 4, stepX: 6 }), '#7A5666'),
    fillPath('M-12 -110L0 -142L12 -110Z', createSideLitGradient('#9BDCC0', '#55A598')),
    strokePath('M0 -141v-6M-2 -145h4', '#F5B73D', 1.6),
  ]);
}

export function drawRialtoBridge(light: string, isNight: boolean): Shape {
  const arcade = repeatSegment(traceArch(8, 13), { x: 16, y: -42, count: 6, stepX: 12, stepY: 3 });
  const half = [
    applyLight(light, [
      fillPath('M-.3 -68L13 -62V-59L92 -39V0H62Q46 -30 -.3 -30Z', MARBLE),
      strokePath('M0 -69L15 -62M14 -59.5L92 -40', '#B9826F', 2.4),
      strokePath('M0 -32Q47 -32 64 0M0 -38H13L92 -18', '#C9A592', 1.4),
    ]),
    fillPath(`${arcade}M-.3 -42V-61Q7 -60 7 -53V-42Z`, isNight ? LAMPLIGHT : '#8A7085'),
  ];
  return transformShapes({ x: 195, y: 192 }, addMirrorImage(half));
}

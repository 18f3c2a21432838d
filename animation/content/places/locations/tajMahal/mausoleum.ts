import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Gradient, Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { createSideLitGradient, WHITE } from '../../scenery/primitives';
import { repeatSegment, repeatShapes } from '../../scenery/repetition';

interface MarbleColors {
  lit: string;
  shaded: string;
  recess: ColorRamp;
}

const GOLD = '#E8B04A';

function drawOnionDome(transform: Transform, marble: Gradient): Shape {
  return transformShapes(transform, [
    strokePath('M0 -60V-77M-1.5 -67h3M-1 -72h2', GOLD, 1.8),
    fillPath('M-27 4V-9C-44 -38 -16 -50 0 -63C16 -50 44 -38 27 -9V4Z', marble),
    strokePath('M-27 -9H27M-9 -56Q0 -52 9 -56', GOLD, 1.4, 0.7),
    strokePath('M-25 -24Q-25 -37 -13 -46', WHITE, 2.6, 0.7),
  ]);
}

function drawWing(colors: MarbleColors, marble: Gradient): Shape[] {
  const niche = 'v-14q0 -5 6 -9q6 4 6 9v14z';
  return [
    drawOnionDome({ x: 50, y: -78, scale: 0.42 }, marble),
    fillPath('M37 -64V-76H35V-78H65V-76H63V-64Z', marble),
    fillPath(
      repeatSegment(traceArch(5, 10), { x: 40, y: -64, count: 3, stepX: 7.5 }),
      colors.recess,
    ),
    fillPath('M0 0V-65H72V-74L73.5 -79L75 -74V0Z', marble),
    repeatShapes({ count: 2, stepY: 29 }, [
      fillPath(`M32 -35${niche}M56 -35${niche}`, colors.recess),
    ]),
    fillPath('M142 0L145 -92H153L156 0Z', marble),
    strokePath('M141 -30H157M142 -60H156M142.5 -90H155.5', colors.shaded, 3),
    fillPath('M144 -91V-102H154V-91Z', marble),
    fillPath(`M147 -92${traceArch(4, 8)}`, colors.recess),
    drawOnionDome({ x: 149, y: -102, scale: 0.22 }, marble),
  ];
}

export function drawMausoleum(colors: MarbleColors): Shape {
  const marble = createSideLitGradient(colors.lit, colors.shaded);
  return transformShapes({ x: 195, y: 166 }, [
    drawOnionDome({ y: -78, scale: 1.08 }, marble),
    ...addMirrorImage(drawWing(colors, marble)),
    fillPath('M-25 0V-84L-23.5 -90L-22 -84V-77H22V-84L23.5 -90L25 -84V0Z', colors.lit),
    strokePath('M-20 0V-71H20V0', GOLD, 1.2, 0.7),
    fillPath('M-15 0V-42Q-15 -55 0 -65Q15 -55 15 -42V0Z', colors.recess),
    fillPath(
      'M-6 0V-16Q-6 -21 0 -25Q6 -21 6 -16V0ZM-5 -32V-40Q-5 -44 0 -47Q5 -44 5 -40V-32Z',
      '#6B3F6B',
      0.5,
    ),
    fillPath('M-162 0H162V14H-162Z', { top: colors.lit, bottom: colors.shaded }),
    fillPath(
      repeatSegment(traceArch(5, 8), { x: -156.5, y: 12, count: 29, stepX: 11 }),
      colors.recess,
      0.6,
    ),
  ]);
}

import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { drawBulb } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawGroundShadow, fillCircle, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import {
  copyShapes,
  cycleColor,
  drawSeries,
  repeatSegment,
  repeatShapes,
} from '../../scenery/repetition';
import { FAIR_COLORS } from './ferrisWheel';

const CANVAS_COLOR = '#FFF6E8';

function drawStripedRoof(color: string): Shape[] {
  return [
    strokePath('M0 -42V-58', '#8F5A3A', 1.2),
    fillPath('M0 -59l14 4l-14 5z', '#FFC83D'),
    fillPath('M-49 0Q-14 -18 0 -44Q14 -18 49 0Z', color),
    ...addMirrorImage([
      fillPath('M7 0L0 -44Q6 -18 21 0ZM35 0Q10 -18 0 -44Q14 -18 49 0Z', CANVAS_COLOR),
    ]),
    drawSeries(7, index =>
      fillPath(
        `M${index * 14 - 49} 0v2a7 7 0 0 0 14 0v-2z`,
        cycleColor([CANVAS_COLOR, color], index),
      ),
    ),
    strokePath('M-49 0H49', '#FFC83D', 2),
  ];
}

function drawRoofLights(isNight: boolean): Shape {
  return showAtNight(isNight, [
    repeatShapes({ count: 8, stepX: 14 }, [drawBulb({ x: -49, y: 0 }, true)]),
  ]);
}

/** The origin is the middle of the eaves, 62 units above the ground. */
export function drawBigTop(transform: Transform, light: string, isNight: boolean): Shape {
  return transformShapes(transform, [
    applyLight(light, [
      drawGroundShadow({ x: 0, y: 62, r: 56 }),
      fillPath('M-45 0H45V62H-45Z', { top: '#DBBFB8', middle: CANVAS_COLOR, bottom: CANVAS_COLOR }),
      fillPath(repeatSegment('h10v62h-10z', { x: -45, y: 0, count: 5, stepX: 20 }), {
        top: '#B82A45',
        bottom: '#F5505F',
      }),
      ...drawStripedRoof('#F5505F'),
    ]),
    fillPath(
      'M0 16Q5 44 20 62H-20Q-5 44 0 16Z',
      isNight ? { top: '#FFF6CF', bottom: '#FFB84D' } : { top: '#3D1F4A', bottom: '#6B2F5C' },
    ),
    strokePath('M-20 62Q-5 44 0 16Q5 44 20 62', '#FFC83D', 2),
    drawRoofLights(isNight),
  ]);
}

/** The origin is the middle of the eaves, 62 units above the ground. */
export function drawCarousel(transform: Transform, light: string, isNight: boolean): Shape {
  const horse = [
    strokePath('M0 -32V20', '#F5B73D', 1.6),
    strokePath('M-6 2L-12 4L-11 9M6 2L10 10M-4 -1L-8 -11L-13 -8', WHITE, 3.2),
    strokePath('M-4 0H5', WHITE, 8.5),
    strokePath('M-7 -14Q-3 -12 -2 -6M10 -2Q15 -2 14 5', '#FF7FB0', 2.6),
    fillPath('M-2 -5h7v3a3.5 3.5 0 0 1 -7 0z', '#35C9B5'),
    fillCircle({ x: -9.4, y: -10.6, r: 0.6 }, SHADOW),
  ];
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 62, r: 56 }),
    fillPath(
      'M-41 0H41V56H-41Z',
      isNight ? { top: '#FFD98A', bottom: '#E8788A' } : { top: '#5F4FB8', bottom: '#B59BEB' },
    ),
    copyShapes(horse, [
      { x: -20, y: 36 },
      { x: 16, y: 31 },
    ]),
    applyLight(light, [
      strokePath('M-41 0V56M41 0V56', '#FFD98A', 3),
      strokePath('M-44 58H44', '#FF7F9E', 8),
      ...drawStripedRoof('#7A70FF'),
    ]),
    drawRoofLights(isNight),
  ]);
}

export function drawBalloonBunch(transform: Transform): Shape {
  const balloons = [
    { x: -11, y: -48 },
    { x: 11, y: -50 },
    { x: 0, y: -60 },
    { x: 1, y: -41 },
  ];
  return transformShapes(transform, [
    ...balloons.map(({ x, y }) => strokePath(`M0 0L${x} ${y}`, WHITE, 0.5)),
    ...balloons.flatMap(({ x, y }, index) => [
      fillEllipse({ x, y, rx: 8, ry: 9.5 }, cycleColor(FAIR_COLORS, index)),
      strokePath(`M${x - 4.5} ${y - 2}q0 -3 3 -4`, WHITE, 1.4, 0.6),
    ]),
    fillPath('M-4 2L-2 -4H2L4 2Z', '#7A70FF'),
  ]);
}

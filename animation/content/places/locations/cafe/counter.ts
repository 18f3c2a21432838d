import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { drawCups, drawSteam } from '../../scenery/interior';
import {
  createFadeGradient,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';
import { repeatSegment } from '../../scenery/repetition';

export function drawEspressoMachine(transform: Transform): Shape {
  const groupHead = [
    fillPath('M5 -25H17V-20H14V-17H8V-20H5Z', '#DDE1EE'),
    strokePath('M16 -20h7', '#2B2540', 2.2),
    fillCircle({ x: 14, y: -33, r: 1.7 }, '#FFE9A8'),
  ];
  return transformShapes(transform, [
    fillPath('M-23 0V-28H23V0Z', { top: '#3D3852', bottom: '#7F7F9A' }),
    fillPath('M-26 -25V-36Q-26 -42 -20 -42H20Q26 -42 26 -36V-25Z', {
      top: '#FF7A6B',
      bottom: '#D13A42',
    }),
    strokePath('M-20 -39.5H20', WHITE, 1, 0.5),
    ...addMirrorImage(groupHead),
    fillCircle({ x: 0, y: -33, r: 4.4 }, WHITE),
    strokePath('M0 -33l2 -2M-11 -17v6M11 -17v6', '#6B3F2E', 1),
    strokePath('M-24 -2H24', '#DDE1EE', 4),
    drawCups(WHITE, [
      { x: -11, y: -4, scale: 0.75 },
      { x: 11, y: -4, scale: 0.75 },
      { x: -10, y: -42, scale: 0.7 },
      { x: 6, y: -42, scale: 0.7 },
    ]),
  ]);
}

export function drawCakeStand(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath('M-8 0L-2 -3V-6H-19V-9H19V-6H2V-3L8 0Z', WHITE),
    fillPath('M-13 -9V-23H13V-9Z', '#8F5238'),
    strokePath('M-12 -14H12', '#FFE6CF', 2),
    fillPath(
      'M-14 -20Q-14 -26 -9 -26H9Q14 -26 14 -20Q11 -16 7 -20Q3.5 -16 0 -20Q-3.5 -16 -7 -20Q-11 -16 -14 -20Z',
      '#FFADC9',
    ),
    strokePath('M-7 -27v.1M0 -27v.1M7 -27v.1', '#E5354F', 4),
    fillPath(`M-18 -9${traceArch(36, 31)}`, WHITE, 0.25),
    fillCircle({ x: 0, y: -42, r: 2.2 }, WHITE, 0.8),
  ]);
}

export function drawCounter(): Shape[] {
  return [
    fillPath('M104 222H390V232H98Z', createFadeGradient(SHADOW, 0.3, 0)),
    fillPath('M106 170H390V224H106Z', { top: '#A8693F', middle: '#DBA06B', bottom: '#CF915C' }),
    strokePath(repeatSegment('v46', { x: 113, y: 173, count: 35, stepX: 8 }), SHADOW, 1, 0.16),
    strokePath('M107 222H390', '#7A4A33', 4),
    fillPath('M101 164H390V172H101Z', { top: WHITE, bottom: '#E6DAD1' }),
  ];
}

export function drawBistroTable(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 0, y: 0, r: 28 }),
    strokePath('M0 -44V-10M-14 0Q-2 -2 0 -14Q2 -2 14 0', '#2F2A45', 2.8),
    fillEllipse({ x: 0, y: -44, rx: 31, ry: 7 }, '#CDBDB8'),
    fillEllipse({ x: 0, y: -46.5, rx: 31, ry: 7 }, '#FFFAF2'),
    drawCups('#35A89A', [{ x: -14, y: -45 }]),
    drawSteam({ x: -14, y: -58 }),
    fillPath('M2 -45Q3 -55 13 -55Q23 -55 24 -45Q20 -44 18 -47Q13 -45 8 -47Q6 -44 2 -45Z', {
      top: '#F7C26B',
      bottom: '#D6853A',
    }),
    strokePath('M8 -53l2 6M18 -53l-2 6', '#B0662F', 0.8),
  ]);
}

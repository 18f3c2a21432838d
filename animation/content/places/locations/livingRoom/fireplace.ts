import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawBrickJoints, drawShelf } from '../../scenery/interior';
import { fillCircle, SHADOW } from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

export function drawFireplace(): Shape[] {
  const candle = [
    strokePath('M0 -2V-13', '#FFF6E8', 4),
    fillPath('M0 -16Q-3 -19 0 -23Q3 -19 0 -16Z', '#FFB83D'),
  ];
  return [
    fillPath('M150 212V136H240V212Z', { top: '#C9705A', bottom: '#DB8F6F' }),
    drawBrickJoints({ x: 150, y: 140, width: 90, height: 70 }, '#FFE6D1', 0.45),
    fillPath('M164 212V174Q164 151 195 151Q226 151 226 174V212Z', '#F5E3CF'),
    fillPath('M169 212V175Q169 156 195 156Q221 156 221 175V212Z', {
      top: '#24142B',
      bottom: '#5C2A2A',
    }),
    fillPath('M146 210H244L250 219H140Z', { top: '#F5E3CF', bottom: '#C9AD9E' }),
    drawShelf({ x: 143, y: 132, width: 104 }),
    copyShapes(candle, [
      { x: 158, y: 132 },
      { x: 166, y: 132, scale: 0.75 },
      { x: 230, y: 132 },
    ]),
    fillPath('M180 132Q185 129 185 121A10 10 0 0 1 205 121Q205 129 210 132Z', '#8F5238'),
    fillCircle({ x: 195, y: 121, r: 7 }, '#FFF9EB'),
    strokePath('M195 116.5V121l3 2', '#33304F', 1),
  ];
}

export function drawLandscapePainting(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath('M-32 -20H36V28H-32Z', SHADOW, 0.16),
    fillPath('M-34 -24H34V24H-34Z', { top: '#F7D07F', bottom: '#C98F3F' }),
    fillPath('M-30 -20H30V20H-30Z', '#FFF9EB'),
    fillPath('M-26 -16H26V16H-26Z', { top: '#FF9E8F', bottom: '#FFE3B0' }),
    fillCircle({ x: 10, y: -4, r: 6 }, '#FFF9DB'),
    fillPath('M-26 16V6L-12 -8L4 8L14 2L26 10V16Z', '#8A70B8'),
    fillPath('M-26 16V12Q-8 6 6 12T26 11V16Z', '#4F5594'),
  ]);
}

export function drawSleepingCat(transform: Transform): Shape {
  const fur = { top: '#FFB861', bottom: '#EB8A3D' };
  return transformShapes(transform, [
    fillPath('M-10 0C-14 -22 22 -24 20 -4Q20 0 14 0Z', fur),
    strokePath('M3 -16v5M9 -15.5l-1 5M15 -12l-3 3', '#C9662A', 1.6),
    strokePath('M18 -3Q14 3 0 0', '#D9772F', 4.6),
    fillPath('M-20 -9L-20 -19L-14 -14H-10L-4 -19L-4 -9Q-3 0 -12 0Q-21 0 -20 -9Z', fur),
    strokePath('M-18 -8q2 2 4 0M-10 -8q2 2 4 0M-12.5 -4.5h1', '#6B3520', 0.9),
  ]);
}

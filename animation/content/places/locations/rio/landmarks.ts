import type { AmbientSprite } from '../../../../engine/places/placeArt';
import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import {
  createSideLitGradient,
  drawGlow,
  drawGroundShadow,
  fillBand,
  fillCircle,
  fillEllipse,
  LAMPLIGHT,
  WHITE,
} from '../../scenery/primitives';
import { drawSeries, groupShapes, repeatRadially } from '../../scenery/repetition';

export function drawRedeemerStatue(transform: Transform, isNight: boolean): Shape {
  const soapstone = createSideLitGradient(WHITE, '#C4D3DE');
  return transformShapes(transform, [
    drawGlow({ x: 0, y: -32, r: 52 }, isNight ? '#BFF5FF' : WHITE, 0.5),
    fillPath('M-8 3L-6 -6H6L8 3Z', '#8497AB'),
    fillPath(
      'M-5.5 -6L-5 -34L-19 -36V-39L-25 -40V-42L-2 -43.5V-46H2V-43.5L25 -42V-40L19 -39V-36L5 -34L5.5 -6Z',
      soapstone,
    ),
    fillEllipse({ x: 0, y: -48, rx: 3.3, ry: 4.2 }, soapstone),
    strokePath('M-4 -28L4 -39M-2 -26V-8M2 -29V-8', '#8FA5BA', 0.7, 0.7),
  ]);
}

export function createCableCarSprite(isNight: boolean): AmbientSprite {
  const pivot = { x: 334, y: 93 };
  return {
    shapes: [
      transformShapes(pivot, [
        strokePath('M0 0V7', '#33304F', 1.2),
        fillPath('M-6 6H6L9 11L7 19H-7L-9 11Z', '#FF5C5C'),
        fillPath('M-5 8H-.7V13H-7ZM5 8H.7V13H7Z', isNight ? LAMPLIGHT : '#E3F7FF'),
      ]),
    ],
    bounds: { x: 323, y: 91, width: 22, height: 23 },
    motion: { type: 'sway', pivot, degrees: 7, periodMs: 3400 },
  };
}

/** Draws the wave mosaic of the Copacabana promenade from y = 226 down. */
export function drawWaveMosaic(lightStone: ColorRamp, darkStoneColor: string): Shape {
  return groupShapes([
    fillBand(226, 280, lightStone),
    drawSeries(4, row => {
      const halfWave = 22 + row * 6;
      const wave = `M${195 - halfWave * 9.5} ${232 + row * (9 + row * 1.8)}q${halfWave / 2} ${-5 - row * 2} ${halfWave} 0${`t${halfWave} 0`.repeat(18)}`;
      return strokePath(wave, darkStoneColor, 3.4 + row * 1.5);
    }),
  ]);
}

export function drawSoccerBall(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 2, y: 9, r: 11 }),
    fillCircle({ x: 0, y: 0, r: 10 }, { top: '#FFEE6B', bottom: '#F5BE1F' }),
    fillPath('M0 -4L3.8 -1.2L2.4 3.2H-2.4L-3.8 -1.2Z', '#159A55'),
    repeatRadially(5, [
      strokePath('M0 -4V-7', '#159A55', 0.7),
      fillPath('M0 -7L3 -9.5Q0 -10.4 -3 -9.5Z', '#159A55'),
    ]),
  ]);
}

export function drawHangGlider(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M0 0L-4 10H5Z', '#33304F', 0.7),
    strokePath('M-5 8L3 7', '#2452C9', 2.6),
    fillPath('M8 -5L-24 -1L-4 1L14 7Z', '#FFD92E'),
    fillPath('M8 -5L-12 .2L-4 1L4 3.7Z', '#159A55'),
  ]);
}

import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawBulb } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { fillCircle, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import { copyShapes, repeatSegment } from '../../scenery/repetition';

export function createGondolaSprite(light: string, isNight: boolean): AmbientSprite {
  const gondolier = [
    strokePath('M-20 -8L-18 -22M-13 -8L-16 -22', '#2B2A4A', 3.2),
    fillPath('M-21 -21V-32Q-17 -36 -13 -32V-21Z', WHITE),
    strokePath('M-20.5 -24h7M-20.5 -27.5h7M-20.5 -31h7', '#E5404E', 1.5),
    strokePath('M-7 -32L-34 6', '#A8703F', 1.3),
    strokePath('M-15 -30L-10 -28', '#F0B48C', 2.2),
    fillCircle({ x: -17, y: -37.5, r: 3.4 }, '#F0B48C'),
    fillPath('M-23 -39v-1.4h3v-3h6v3h3v1.4z', '#FFDF80'),
  ];
  const boat = [
    fillPath('M2 -6Q-2 -20 6 -19Q10 -18 11 -11H22V-6Z', '#E5404E'),
    fillPath(
      'M-48 -24Q-38 -7 0 -8Q34 -8 43 -22L44 -32Q52 -32 50 -25H47Q46 2 8 2H-10Q-40 0 -48 -24Z',
      { top: '#45436B', bottom: '#1A1830' },
    ),
    strokePath('M-38 -11Q-22 -4 0 -4.5Q28 -4.5 40 -14M47 -22h4M46.5 -19h4M46 -16h4', '#F5C35C', 1),
  ];
  return {
    shapes: [
      transformShapes({ x: 198, y: 213 }, [
        fillEllipse({ x: 0, y: 3, rx: 38, ry: 3 }, SHADOW, 0.2),
        applyLight(light, [...gondolier, ...boat]),
        showAtNight(isNight, [drawBulb({ x: 36, y: -21 }, true)]),
      ]),
    ],
    bounds: { x: 146, y: 166, width: 108, height: 56 },
    motion: { type: 'bob', distance: 1.6, periodMs: 3400 },
  };
}

export function drawMooringPoles(stripeColor: string, transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath('M-3 0V-64H3V0Z', '#FFF8EC'),
      fillPath(repeatSegment('l6 -5v6l-6 5z', { x: -3, y: -56, count: 5, stepY: 12 }), stripeColor),
      fillPath('M1 0V-64H3V0Z', SHADOW, 0.14),
      fillPath('M-4 -63Q-5 -68 0 -72Q5 -68 4 -63Z', '#F5B73D'),
    ],
    transforms,
  );
}

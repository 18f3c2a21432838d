import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { drawGlow, WHITE } from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';
import { createCloudSprite, drawRainbow, drawSky } from '../../scenery/sky';
import { drawGingerbreadHouse } from './gingerbreadHouse';
import {
  drawCandyCane,
  drawDoughnut,
  drawGumdrops,
  drawIceCreamTower,
  drawLollipop,
  drawSprinkles,
} from './sweets';

const DAY = {
  sky: { top: '#7FDDEB', middle: '#E3E0FF', bottom: '#FFD1E8' },
  cottonCandy: { top: '#FFF0F8', bottom: '#FFB5DB' },
  chocolate: { top: '#A8694A', bottom: '#70402F' },
  frosting: { top: '#FFD6E8', bottom: '#FF9EC7' },
};

function drawFrostedHills(colors: ColorRamp, transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath('M-70 0C-56 -50 -34 -84 0 -84C34 -84 56 -50 70 0Z', colors),
      fillPath(
        'M-47 -55Q-28 -85 0 -85Q28 -85 47 -55Q42 -46 35 -54Q30 -58 28 -48Q22 -36 16 -50Q11 -60 5 -52Q-2 -42 -8 -54Q-14 -60 -18 -46Q-25 -36 -30 -52Q-34 -58 -38 -52Q-44 -48 -47 -55Z',
        '#FFFAF5',
      ),
      drawSprinkles({ x: -22, y: -78, width: 44, height: 18, count: 8 }),
    ],
    transforms,
  );
}

function drawLayers(palette: typeof DAY): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 190, false),
      drawRainbow(
        { x: 195, y: 180, r: 150 },
        ['#FF9EBD', '#FFD39A', '#FFF5A8', '#A8F0CF', '#B5B0FF'],
        0.85,
      ),
      drawGlow({ x: 346, y: 42, r: 56 }, '#FFFBD1', 0.9),
      drawDoughnut({ x: 346, y: 42 }),
    ],
    far: [
      drawFrostedHills({ top: '#B79BF5', bottom: '#E0C9FF' }, [
        { x: 84, y: 188 },
        { x: 384, y: 188, scale: 1.1 },
      ]),
      drawFrostedHills({ top: '#FF9EB8', bottom: '#FFD1D6' }, [
        { x: 4, y: 188, scale: 0.75 },
        { x: 286, y: 188, scale: 0.9 },
      ]),
      drawIceCreamTower({ x: 195, y: 182 }),
      fillPath('M0 180Q60 166 120 180Q195 166 270 180T390 176V210H0Z', {
        top: '#B5F5D9',
        bottom: '#6FD9B8',
      }),
    ],
    ground: [
      fillPath('M0 196Q90 186 190 196T390 192V230H0Z', palette.chocolate),
      strokePath('M60 200q20 -3 40 0M168 203q24 4 50 2M270 207q20 1 40 -2', '#DBA37F', 1.6, 0.7),
      strokePath('M0 214Q100 206 195 216T390 212', WHITE, 6),
      fillPath('M0 214Q100 206 195 216T390 212V280H0Z', palette.frosting),
      drawSprinkles({ x: 0, y: 224, width: 390, height: 54, count: 54 }),
    ],
    near: [
      drawLollipop(
        { x: 30, y: 226, scale: 1.1, rotate: -2 },
        { top: '#FF7FA8', bottom: '#F0357A' },
      ),
      drawLollipop(
        { x: 54, y: 232, scale: 0.62, rotate: 5 },
        { top: '#5FDBF5', bottom: '#4F8FF0' },
      ),
      drawCandyCane({ x: 8, y: 244, rotate: 4, scale: 0.85 }),
      drawGingerbreadHouse({ x: 354, y: 226 }),
      drawGumdrops([
        { x: 322, y: 240, scale: 0.7 },
        { x: 48, y: 268, scale: 0.8 },
        { x: 186, y: 232, scale: 0.7 },
        { x: 24, y: 264, scale: 1.1 },
        { x: 203, y: 235, scale: 0.55 },
      ]),
    ],
    ambient: {
      inFrontOf: 'sky',
      sprites: [
        createCloudSprite(palette.cottonCandy, [
          { x: 108, y: 62, scale: 0.9 },
          { x: 272, y: 56, scale: 0.7 },
        ]),
      ],
    },
  };
}

export const candyLand = definePlace({ day: DAY, drawLayers });

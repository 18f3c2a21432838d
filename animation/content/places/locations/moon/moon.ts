import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { drawRocks } from '../../scenery/meadow';
import { createStarSprites } from '../../scenery/particles';
import { createFadeGradient, drawGlow, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import { copyShapes, scatterShapes } from '../../scenery/repetition';
import { drawSky, drawSparkle } from '../../scenery/sky';
import {
  createSaucerSprite,
  drawEarth,
  drawHeartFlag,
  drawRingedPlanet,
  drawRocket,
  drawRover,
} from './spaceProps';

const DAY = {
  space: { top: '#070826', middle: '#1C1C66', bottom: '#5F48B8' },
  ridge: { top: '#7A78AD', bottom: '#504D8A' },
  regolith: { top: '#DAD9EE', bottom: '#8C89B8' },
};

function drawCraters(transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillEllipse({ x: 0, y: 1, rx: 26, ry: 7.4 }, WHITE, 0.35),
      fillEllipse({ x: 0, y: 0, rx: 22, ry: 5.6 }, '#6F6CA0'),
      fillEllipse({ x: 2, y: 1.7, rx: 18.5, ry: 3.9 }, '#9C99C4'),
    ],
    transforms,
  );
}

function drawLayers(palette: typeof DAY): PlaceLayers {
  return {
    sky: [
      drawSky(palette.space, 220, true),
      drawGlow({ x: 60, y: 110, r: 140, ry: 70 }, '#D14FD9', 0.35),
      drawGlow({ x: 340, y: 100, r: 130, ry: 80 }, '#2FB5E0', 0.3),
      fillPath('M250 30L296 10L251 32Z', createFadeGradient(WHITE, 0, 1)),
      drawSparkle({ x: 250, y: 31, scale: 0.8 }),
    ],
    far: [
      drawEarth({ x: 195, y: 56, rotate: 12, scale: 1.08 }),
      drawRingedPlanet({ x: 98, y: 54, rotate: -20, scale: 0.8 }),
      fillPath(
        'M0 186L26 170L52 178L84 160L120 178L160 172L190 164L222 176L270 158L310 176L350 166L390 184V220H0Z',
        palette.ridge,
      ),
      fillPath(
        'M84 160L120 178L96 192ZM190 164L222 176L198 190ZM270 158L310 176L282 192ZM350 166L390 184L360 200Z',
        SHADOW,
        0.2,
      ),
    ],
    ground: [
      fillPath('M0 204Q195 166 390 204V280H0Z', palette.regolith),
      scatterShapes({ x: 0, y: 204, width: 390, height: 74, count: 44 }, ({ x, y, variation }) =>
        fillEllipse({ x, y, rx: 1 + variation * 3, ry: 0.5 + variation * 0.8 }, SHADOW, 0.14),
      ),
      drawCraters([
        { x: 195, y: 232, scale: 1.15 },
        { x: 40, y: 260, scale: 1.3 },
        { x: 110, y: 206, scale: 0.7 },
        { x: 186, y: 196, scale: 0.5 },
        { x: 276, y: 204, scale: 0.8 },
        { x: 340, y: 266 },
        { x: 204, y: 270, scale: 0.5 },
      ]),
    ],
    near: [
      drawRocket({ x: 38, y: 222, scale: 1.05 }),
      drawHeartFlag({ x: 334, y: 204 }),
      drawRover({ x: 364, y: 234, scale: 0.9 }),
      drawRocks(palette.ridge, [
        { x: 78, y: 238, scale: 0.5 },
        { x: 216, y: 210, scale: 0.4 },
      ]),
    ],
    ambient: { inFrontOf: 'sky', sprites: [...createStarSprites(), createSaucerSprite()] },
  };
}

export const moon = definePlace({ day: DAY, drawLayers });

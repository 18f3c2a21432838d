import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { drawTorch } from '../../scenery/fire';
import { drawBulb } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { fillEllipse, WHITE } from '../../scenery/primitives';
import { scatterShapes } from '../../scenery/repetition';
import {
  createCloudSprite,
  DAY_CLOUD,
  drawBirds,
  drawFullMoon,
  drawSky,
  drawSun,
  NIGHT_CLOUD,
} from '../../scenery/sky';
import { drawReflection, drawSailboat, drawWater } from '../../scenery/water';
import { drawBeachProps } from './beachProps';
import { drawLighthouse } from './lighthouse';

const DAY = {
  sky: { top: '#3FA9F5', middle: '#93DBFF', bottom: '#FFF1D6' },
  cloud: DAY_CLOUD,
  island: { top: '#58BDB4', bottom: '#8FD8D6' },
  sea: { top: '#1597D8', middle: '#2EC2DC', bottom: '#8AF0DA' },
  foam: '#F4FFFD',
  sand: { top: '#FFEFC6', bottom: '#F7C683' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#17145A', middle: '#4A3AA8', bottom: '#C478C9' },
  cloud: NIGHT_CLOUD,
  island: { top: '#3A3490', bottom: '#5A45A3' },
  sea: { top: '#33459E', middle: '#2F6BBF', bottom: '#3FB5D6' },
  foam: '#A9F0F5',
  sand: { top: '#B59BC4', bottom: '#75619E' },
  light: '#A8A0EB',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 156, isNight),
      isNight ? drawFullMoon({ x: 338, y: 48 }) : drawSun({ x: 338, y: 48, r: 19 }),
    ],
    far: [
      fillPath(
        'M286 156Q312 128 334 140Q362 110 390 132V156ZM0 156V138Q30 130 70 156Z',
        palette.island,
      ),
      drawLighthouse({ x: 364, y: 126, scale: 0.8 }, isNight),
      drawWater(154, 220, palette.sea),
      drawReflection({ x: 338, y: 158, width: 40, height: 40 }, '#FFFBEA'),
      applyLight(palette.light, [drawSailboat({ x: 195, y: 155 })]),
      isNight ? drawBulb({ x: 196, y: 126 }, true) : drawBirds({ x: 252, y: 44 }, WHITE),
    ],
    ground: [
      strokePath('M0 197Q40 189 84 197T180 196T284 198T390 192', palette.foam, 1.2, 0.5),
      fillPath('M0 203Q40 194 84 203T180 202T284 204T390 198V240H0Z', palette.foam, 0.9),
      fillPath('M0 211Q50 202 96 211T196 210T296 212T390 205V280H0Z', palette.sand),
      fillPath(
        'M0 211Q50 202 96 211T196 210T296 212T390 205V213Q340 227 290 217T196 217T96 218T0 217Z',
        '#B07A4A',
        0.14,
      ),
      scatterShapes({ x: 0, y: 224, width: 390, height: 54, count: 36 }, ({ x, y, variation }) =>
        fillEllipse({ x, y, rx: 1 + variation, ry: 0.7 }, '#7A4A20', 0.16),
      ),
    ],
    near: [
      applyLight(palette.light, drawBeachProps()),
      showAtNight(isNight, [drawTorch({ x: 62, y: 236, rotate: 3 }, true)]),
    ],
    ambient: {
      inFrontOf: 'sky',
      sprites: [
        createCloudSprite(palette.cloud, [
          { x: 186, y: 56, scale: 0.9 },
          { x: 306, y: 84, scale: 0.55 },
          { x: 60, y: 124, scale: 0.5 },
        ]),
      ],
    },
  };
}

export const beach = definePlace({ day: DAY, night: NIGHT, drawLayers });

import { definePlace, type PlaceLayers } from '../../placeArt';
import { applyLight } from '../../scenery/lighting';
import { fillEllipse, fillPath, strokePath, WHITE } from '../../scenery/primitives';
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
  sky: { top: '#120F42', middle: '#35298A', bottom: '#9A5DB4' },
  cloud: NIGHT_CLOUD,
  island: { top: '#231F63', bottom: '#3A2F80' },
  sea: { top: '#1B2670', middle: '#22509F', bottom: '#2F9CC4' },
  foam: '#A9F0F5',
  sand: { top: '#9783B4', bottom: '#5E4F86' },
  light: '#8A84D8',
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
      drawWater(154, 220, palette.sea),
      drawReflection({ x: 338, y: 158, width: 40, height: 40 }, '#FFFBEA'),
      applyLight(palette.light, [
        drawSailboat({ x: 195, y: 155 }),
        drawBirds({ x: 252, y: 44 }, WHITE),
      ]),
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
    near: [applyLight(palette.light, drawBeachProps())],
    ambient: {
      inFrontOf: 'sky',
      sprites: [
        createCloudSprite(palette.cloud, [
          { x: 186, y: 56, scale: 0.9 },
          { x: 356, y: 106, scale: 0.65 },
          { x: 60, y: 124, scale: 0.5 },
        ]),
      ],
    },
  };
}

export const beach = definePlace({ day: DAY, night: NIGHT, drawLayers });

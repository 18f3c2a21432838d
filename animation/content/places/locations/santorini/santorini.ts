import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { drawStringLights } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { createStarSprites } from '../../scenery/particles';
import { fillBand, WHITE } from '../../scenery/primitives';
import { drawSeries, repeatSegment } from '../../scenery/repetition';
import {
  createCloudSprite,
  DAY_CLOUD,
  drawCrescentMoon,
  drawSky,
  drawSun,
} from '../../scenery/sky';
import { drawReflection, drawSailboat, drawWater } from '../../scenery/water';
import {
  drawAmphora,
  drawBellTower,
  drawBougainvillea,
  drawCliffHouses,
  drawDomedChurch,
} from './village';

const DAY = {
  sky: { top: '#1766DB', middle: '#5FB0F7', bottom: '#D6F0FF' },
  island: { top: '#6F94D1', bottom: '#9CC0EB' },
  sea: { top: '#2A86E0', middle: '#1A6BD1', bottom: '#0F4FB8' },
  terrace: { top: '#DDE3F0', bottom: '#B0BAD6' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#191960', middle: '#6645AD', bottom: '#FFA585' },
  island: { top: '#5A4299', bottom: '#8555A3' },
  sea: { top: '#7A4F9E', middle: '#2C2F85', bottom: '#171F63' },
  terrace: { top: '#7F73B5', bottom: '#4A4385' },
  light: '#BFB0F0',
};

const CLIFF_HOUSES = [
  { x: 366, y: 92 },
  { x: 340, y: 110 },
  { x: 372, y: 122 },
  { x: 312, y: 136 },
  { x: 286, y: 162 },
  { x: 260, y: 184 },
  { x: 304, y: 178 },
];

function drawTerrace(palette: typeof DAY): Shape[] {
  const flagstones = drawSeries(4, row => {
    const stone = `q0 -4 8 -4h${14 + row * 5}q8 0 8 4v${1 + row * 2}q0 4 -8 4h${-14 - row * 5}q-8 0 -8 -4z`;
    return fillPath(
      repeatSegment(stone, {
        x: -row * 17,
        y: 231 + row * (10 + row),
        count: 13,
        stepX: 33 + row * 5,
      }),
      palette.light,
      0.3,
    );
  });
  return [
    fillBand(222, 280, palette.terrace),
    flagstones,
    applyLight(palette.light, [
      strokePath(
        `M170 205H220M170 219H220${repeatSegment('v22', { x: 177, y: 200, count: 7, stepX: 6 })}`,
        '#8FD0FF',
        2.6,
      ),
      ...addMirrorImage(
        [
          fillPath('M0 225V204H140Q156 204 158 194Q165 186 172 194V225Z', {
            top: WHITE,
            middle: WHITE,
            bottom: '#CFDDF5',
          }),
        ],
        195,
      ),
    ]),
  ];
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 138, isNight),
      isNight ? drawCrescentMoon({ x: 198, y: 56 }) : drawSun({ x: 195, y: 50, r: 15 }),
    ],
    far: [
      fillPath(
        'M96 137Q120 120 146 126Q166 122 184 137ZM214 137Q250 112 290 120L340 137Z',
        palette.island,
      ),
      drawWater(136, 226, palette.sea),
      drawReflection({ x: 195, y: 139, width: 30, height: 50 }, isNight ? '#FFC09A' : WHITE),
      applyLight(palette.light, [
        drawSailboat({ x: 202, y: 160, scale: 0.7 }),
        fillPath('M240 226L256 190L284 160L308 134L338 114L390 96V226Z', {
          top: '#B98A75',
          bottom: '#7A5A66',
        }),
      ]),
      drawCliffHouses(CLIFF_HOUSES, palette.light, isNight),
      drawDomedChurch({ x: 358, y: 212, scale: 0.7 }, palette.light, isNight),
      applyLight(palette.light, [drawBellTower({ x: 100, y: 212, scale: 0.9 })]),
      drawDomedChurch({ x: 34, y: 206, scale: 1.2 }, palette.light, isNight),
    ],
    ground: drawTerrace(palette),
    near: [
      showAtNight(isNight, [
        drawStringLights(
          { start: { x: 0, y: 2 }, end: { x: 340, y: 2 }, sag: 20, count: 15 },
          true,
        ),
      ]),
      applyLight(palette.light, [
        drawBougainvillea([
          { x: 300, y: 0, scale: 0.7 },
          { x: 390, y: 50, scale: 0.7 },
          { x: 338, y: 8 },
          { x: 380, y: 18, scale: 1.1 },
          { x: 26, y: 212, scale: 0.7 },
        ]),
        drawAmphora({ x: 26, y: 254 }),
        drawAmphora({ x: 54, y: 248, scale: 0.6 }),
      ]),
    ],
    ambient: {
      inFrontOf: 'sky',
      sprites: isNight
        ? createStarSprites()
        : [
            createCloudSprite(DAY_CLOUD, [
              { x: 122, y: 60, scale: 0.65 },
              { x: 276, y: 66, scale: 0.55 },
            ]),
          ],
    },
  };
}

export const santorini = definePlace({ day: DAY, night: NIGHT, drawLayers });

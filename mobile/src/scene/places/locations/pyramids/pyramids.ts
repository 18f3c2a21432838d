import { definePlace, type PlaceLayers } from '../../placeArt';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawRocks } from '../../scenery/meadow';
import { drawPalm } from '../../scenery/palm';
import { createStarSprites } from '../../scenery/particles';
import {
  createFadeGradient,
  drawGlow,
  fillBand,
  fillPath,
  LAMPLIGHT,
  strokePath,
  WHITE,
} from '../../scenery/primitives';
import { scatterShapes } from '../../scenery/repetition';
import { createCloudSprite, drawCrescentMoon, drawSky, drawSun } from '../../scenery/sky';
import { drawCamel, drawPyramids, drawSphinx } from './monuments';

const DAY = {
  sky: { top: '#1FA9C9', middle: '#94DEDB', bottom: '#FFF0B8' },
  pyramid: {
    litFace: { top: '#FFDE8F', bottom: '#F7C070' },
    shadedFace: { top: '#DB9450', bottom: '#C97C4E' },
  },
  farDunes: { top: '#F2B56B', bottom: '#FAD493' },
  sand: { top: '#FFDD96', bottom: '#EDA55A' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0A0F38', middle: '#23307F', bottom: '#6F62B5' },
  pyramid: {
    litFace: { top: '#9A88C4', bottom: '#E3A578' },
    shadedFace: { top: '#453C85', bottom: '#4F3A75' },
  },
  farDunes: { top: '#4A3F88', bottom: '#68529A' },
  sand: { top: '#8F73A8', bottom: '#4A3A75' },
  light: '#B59FD0',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 196, isNight),
      isNight ? drawCrescentMoon({ x: 132, y: 44 }) : drawSun({ x: 140, y: 46, r: 20 }),
    ],
    far: [
      showAtNight(isNight, [drawGlow({ x: 197, y: 42, r: 34 }, LAMPLIGHT, 0.7)]),
      drawPyramids(palette.pyramid, [
        { x: 56, y: 192, scale: 0.72 },
        { x: 340, y: 192, scale: 0.78 },
      ]),
      fillBand(110, 196, createFadeGradient(palette.sky.bottom, 0, 0.6)),
      drawPyramids(palette.pyramid, [{ x: 197, y: 196, scale: 1.1 }]),
      fillPath('M0 182Q50 172 110 188T250 190T390 178V230H0Z', palette.farDunes),
    ],
    ground: [
      applyLight(palette.light, [drawPalm({ x: 384, y: 204, scale: 0.36, scaleX: -1 })]),
      fillPath('M0 206Q70 194 160 208T390 198V280H0Z', palette.sand),
      fillPath('M0 252Q110 224 220 244T390 238V280H0Z', '#B8602E', 0.1),
      scatterShapes({ x: -10, y: 220, width: 390, height: 56, count: 18 }, ({ x, y }) =>
        strokePath(`M${x} ${y}q8 -3 16 0t16 0`, palette.light, 1, 0.28),
      ),
    ],
    near: [
      applyLight(palette.light, [
        drawSphinx({ x: 38, y: 222 }),
        drawCamel({ x: 360, y: 230, scale: 0.95 }),
        drawRocks({ top: '#DDA05E', bottom: '#B06E3F' }, [
          { x: 20, y: 268, scale: 0.8 },
          { x: 38, y: 271, scale: 0.45 },
        ]),
      ]),
    ],
    ambient: {
      inFrontOf: 'sky',
      sprites: isNight
        ? createStarSprites()
        : [
            createCloudSprite({ top: WHITE, bottom: '#E3F7EE' }, [
              { x: 300, y: 46, scaleY: 0.55 },
              { x: 56, y: 76, scale: 0.7, scaleY: 0.55 },
            ]),
          ],
    },
  };
}

export const pyramids = definePlace({ day: DAY, night: NIGHT, drawLayers });

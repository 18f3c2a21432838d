import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { drawTorch } from '../../scenery/fire';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawRocks } from '../../scenery/meadow';
import { drawPalm } from '../../scenery/palm';
import { createStarSprites } from '../../scenery/particles';
import { createFadeGradient, drawGlow, fillBand, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { scatterShapes } from '../../scenery/repetition';
import { createCloudSprite, drawCrescentMoon, drawSky, drawSun } from '../../scenery/sky';
import { drawFoliage, GREEN_FOLIAGE } from '../../scenery/trees';
import { drawWater } from '../../scenery/water';
import { drawCamel, drawPyramids, drawSphinx } from './monuments';

const DAY = {
  sky: { top: '#1FA9C9', middle: '#94DEDB', bottom: '#FFF0B8' },
  pyramid: {
    litFace: { top: '#FFDE8F', bottom: '#F7C070' },
    shadedFace: { top: '#DB9450', bottom: '#C97C4E' },
  },
  farDunes: { top: '#E89F58', bottom: '#F5C27F' },
  sand: { top: '#FFDD96', bottom: '#EDA55A' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0D1347', middle: '#2F409A', bottom: '#9480D1' },
  pyramid: {
    litFace: { top: '#B5A0D6', bottom: '#F5B885' },
    shadedFace: { top: '#63559F', bottom: '#7A5590' },
  },
  farDunes: { top: '#62529E', bottom: '#7F66AD' },
  sand: { top: '#A888B5', bottom: '#5F4A8A' },
  light: '#DBBFDB',
};

function drawOasis(): Shape[] {
  const grove = [
    drawFoliage(GREEN_FOLIAGE, [
      { x: 8, y: 182, scale: 0.7 },
      { x: 44, y: 185, scale: 0.6 },
      { x: 74, y: 189, scale: 0.4 },
    ]),
    drawPalm({ x: 0, y: 192, scale: 0.42 }),
  ];
  return [
    ...addMirrorImage(grove, 195),
    drawWater(193, 214, { top: '#2FB5CF', bottom: '#8FEBDB' }),
  ];
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 196, isNight),
      isNight ? drawCrescentMoon({ x: 132, y: 44 }) : drawSun({ x: 140, y: 46, r: 20 }),
    ],
    far: [
      showAtNight(isNight, [drawGlow({ x: 197, y: 42, r: 34 }, LAMPLIGHT, 0.7)]),
      drawPyramids(palette.pyramid, [
        { x: 62, y: 192, scale: 0.76 },
        { x: 336, y: 192, scale: 0.8 },
      ]),
      fillBand(110, 196, createFadeGradient(palette.sky.bottom, 0, 0.85)),
      drawPyramids(palette.pyramid, [{ x: 197, y: 196, scale: 1.1 }]),
      fillPath('M0 182Q50 172 110 186T250 186T390 178V230H0Z', palette.farDunes),
    ],
    ground: [
      applyLight(palette.light, drawOasis()),
      fillPath('M0 206Q70 200 160 208T390 202V280H0Z', palette.sand),
      fillPath('M0 252Q110 224 220 244T390 238V280H0Z', '#B8602E', 0.1),
      scatterShapes({ x: -10, y: 220, width: 390, height: 56, count: 18 }, ({ x, y }) =>
        strokePath(`M${x} ${y}q8 -3 16 0t16 0`, palette.light, 1, 0.28),
      ),
    ],
    near: [
      applyLight(palette.light, [
        drawSphinx({ x: 40, y: 230, scale: 1.08 }),
        drawCamel({ x: 360, y: 230, scale: 0.95 }),
        drawRocks({ top: '#DDA05E', bottom: '#B06E3F' }, [
          { x: 20, y: 268, scale: 0.8 },
          { x: 38, y: 271, scale: 0.45 },
        ]),
      ]),
      showAtNight(isNight, [drawTorch({ x: 195, y: 236, scale: 0.7 }, true)]),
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

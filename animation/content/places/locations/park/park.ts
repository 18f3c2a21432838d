import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath } from '../../../../engine/shapes/namedShapes';
import { drawSkyline } from '../../scenery/buildings';
import { drawStringLights } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawFlowers, drawLawn, drawTallGrass } from '../../scenery/meadow';
import { createFireflySprites } from '../../scenery/particles';
import { drawGlow, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import { getVariation } from '../../scenery/repetition';
import { createCloudSprite, DAY_CLOUD, drawFullMoon, drawSky, drawSun } from '../../scenery/sky';
import { drawStreetLamp } from '../../scenery/street';
import { drawFoliage, drawTree, GREEN_FOLIAGE } from '../../scenery/trees';
import { createKiteSprite, drawBench, drawDucks, drawFountain } from './parkProps';

const DAY = {
  sky: { top: '#52B9F5', middle: '#A8E4FA', bottom: '#F3FBDD' },
  skyline: '#A9D5E6',
  distantTrees: { top: '#8ED8A4', bottom: '#55B58C' },
  lawn: { top: '#B3E572', bottom: '#56B857' },
  pond: { top: '#4FBDE8', bottom: '#9BE8F0' },
  path: { top: '#FBEBCB', bottom: '#EBCB9C' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0E1D52', middle: '#24559A', bottom: '#5FB5BF' },
  skyline: '#3A6BA3',
  distantTrees: { top: '#2F8088', bottom: '#1F5A70' },
  lawn: { top: '#3A947F', bottom: '#1C5A5C' },
  pond: { top: '#1D4A8A', bottom: '#3F8FB8' },
  path: { top: '#A8ADC4', bottom: '#636E9C' },
  light: '#86B2E3',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const hedge = Array.from({ length: 11 }, (_, index) => ({
    x: index * 39,
    y: 168 + getVariation(index) * 10,
    scale: 0.95,
  }));
  const petalColors = [WHITE, '#FF8FB1', '#FFE066'];
  return {
    sky: [
      drawSky(palette.sky, 190, isNight),
      isNight ? drawFullMoon({ x: 200, y: 48 }) : drawSun({ x: 200, y: 44, r: 15 }),
    ],
    far: [
      drawSkyline({ baseY: 180, maxHeight: 74 }, palette.skyline, isNight),
      drawFoliage(palette.distantTrees, hedge),
    ],
    ground: [
      drawLawn(184, palette.lawn),
      fillPath(
        'M112 206C112 186 278 186 278 206C278 216 256 220 264 228C280 242 330 250 340 280H50C60 250 110 242 126 228C134 220 112 216 112 206Z',
        palette.path,
      ),
      fillEllipse({ x: 28, y: 233, rx: 60, ry: 17 }, SHADOW, 0.14),
      fillEllipse({ x: 27, y: 234, rx: 57, ry: 15 }, palette.pond),
    ],
    near: [
      showAtNight(isNight, [drawGlow({ x: 195, y: 172, r: 62 }, '#7FE6FF', 0.5)]),
      applyLight(isNight ? '#B5D8FF' : WHITE, [drawFountain({ x: 195, y: 206, scale: 0.95 })]),
      applyLight(palette.light, [
        drawTree({ x: 22, y: 208, scale: 1.25 }, GREEN_FOLIAGE),
        drawTree({ x: 378, y: 198, scale: 0.85 }, GREEN_FOLIAGE),
        drawBench({ x: 350, y: 228, scale: 0.9 }),
        drawDucks([
          { x: 52, y: 236 },
          { x: 33, y: 238, scale: 0.55 },
          { x: 19, y: 236, scale: 0.55 },
        ]),
        drawTallGrass(GREEN_FOLIAGE, [{ x: 4, y: 254, scale: 0.8 }]),
        drawFlowers({ x: 4, y: 254, width: 46, height: 18, count: 7 }, petalColors),
        drawFlowers({ x: 334, y: 240, width: 52, height: 32, count: 9 }, petalColors),
      ]),
      showAtNight(isNight, [
        drawStringLights(
          { start: { x: -2, y: 66 }, end: { x: 52, y: 62 }, sag: 9, count: 4 },
          true,
        ),
        drawStringLights(
          { start: { x: -2, y: 94 }, end: { x: 82, y: 90 }, sag: 14, count: 6 },
          true,
        ),
      ]),
      drawStreetLamp({ x: 381, y: 232, scale: 0.85 }, '#26354F', isNight),
    ],
    ambient: isNight
      ? { inFrontOf: 'near', sprites: createFireflySprites('#E4FF7A') }
      : {
          inFrontOf: 'sky',
          sprites: [
            createCloudSprite(DAY_CLOUD, [
              { x: 124, y: 56, scale: 0.9 },
              { x: 232, y: 78, scale: 0.6 },
              { x: 296, y: 30, scale: 0.5 },
            ]),
            createKiteSprite(),
          ],
        },
  };
}

export const park = definePlace({ day: DAY, night: NIGHT, drawLayers });

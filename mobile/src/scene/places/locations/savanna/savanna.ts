import { definePlace, type PlaceLayers } from '../../placeArt';
import { applyLight } from '../../scenery/lighting';
import { drawLawn, drawTallGrass } from '../../scenery/meadow';
import { createFireflySprites } from '../../scenery/particles';
import { fillBand, fillPath, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { groupShapes } from '../../scenery/repetition';
import { createCloudSprite, drawBirds, drawFullMoon, drawSky, drawSun } from '../../scenery/sky';
import { drawReflection } from '../../scenery/water';
import { drawAcacias, drawElephants, drawGiraffe } from './wildlife';

const DAY = {
  sky: { top: '#E85F5C', middle: '#FFA04D', bottom: '#FFE08A' },
  mountain: { top: '#C9687A', bottom: '#F5A56E' },
  distantTree: '#B85F4F',
  plain: { top: '#F7B655', bottom: '#E0903F' },
  waterhole: { top: '#FFF0B0', bottom: '#FFB877' },
  grass: { top: '#EDAE4A', bottom: '#B8652F' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#100C35', middle: '#33246F', bottom: '#8A4A8F' },
  mountain: { top: '#33286B', bottom: '#5F3A80' },
  distantTree: '#271C52',
  plain: { top: '#523A75', bottom: '#3D2C60' },
  waterhole: { top: '#B9A8F0', bottom: '#5F55B0' },
  grass: { top: '#5F456F', bottom: '#2C1F45' },
  light: '#9683C9',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 174, isNight),
      isNight
        ? drawFullMoon({ x: 195, y: 76, scale: 1.9 })
        : groupShapes([
            drawSun({ x: 195, y: 80, r: 38 }, '#FFE58A'),
            drawBirds({ x: 204, y: 62 }, '#9A4040'),
          ]),
    ],
    far: [
      fillPath(
        'M170 174Q250 150 296 106Q318 100 340 106Q366 132 390 142V174ZM0 174V156Q50 146 130 174Z',
        palette.mountain,
      ),
      fillPath(
        'M282 118L296 106Q318 100 340 106L352 118L338 114L332 123L322 114L312 124L304 113Z',
        palette.light,
        0.7,
      ),
      fillBand(172, 226, palette.plain),
      drawAcacias(palette.distantTree, palette.distantTree, [
        { x: 195, y: 176, scale: 0.4 },
        { x: 104, y: 175, scale: 0.2 },
        { x: 300, y: 176, scale: 0.24 },
      ]),
    ],
    ground: [
      fillPath('M130 198Q140 187 196 188T266 198Q250 210 196 209T130 198Z', palette.waterhole),
      drawReflection({ x: 195, y: 191, width: 44, height: 18 }, WHITE),
      drawLawn(220, palette.grass),
    ],
    near: [
      applyLight(palette.light, [
        drawAcacias('#63352F', { top: '#9A9A3D', bottom: '#4F5F33' }, [
          { x: 16, y: 216, scale: 1.35 },
        ]),
        drawElephants([
          { x: 36, y: 224 },
          { x: 192, y: 218, scale: 0.52, scaleX: -1 },
        ]),
        drawGiraffe({ x: 360, y: 232, scale: 1.2, scaleX: 0.85 }),
        drawTallGrass({ top: '#FFDB7A', bottom: '#B8702F' }, [
          { x: 10, y: 282, scale: 1.4 },
          { x: 40, y: 282 },
          { x: 66, y: 238, scale: 0.55 },
          { x: 328, y: 244, scale: 0.6 },
          { x: 384, y: 282, scale: 1.4 },
          { x: 200, y: 282, scale: 0.6 },
        ]),
      ]),
    ],
    ambient: isNight
      ? { inFrontOf: 'near', sprites: createFireflySprites(LAMPLIGHT) }
      : {
          inFrontOf: 'sky',
          sprites: [
            createCloudSprite({ top: '#FF9A78', bottom: '#FFD699' }, [
              { x: 290, y: 44, scale: 1.2, scaleY: 0.35 },
              { x: 140, y: 30, scale: 0.9, scaleY: 0.35 },
              { x: 160, y: 106, scaleY: 0.3 },
            ]),
          ],
        },
  };
}

export const savanna = definePlace({ day: DAY, night: NIGHT, drawLayers });

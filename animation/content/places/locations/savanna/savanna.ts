import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath } from '../../../../engine/shapes/namedShapes';
import { applyLight } from '../../scenery/lighting';
import { drawLawn, drawTallGrass } from '../../scenery/meadow';
import { createFireflySprites } from '../../scenery/particles';
import { fillBand, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { groupShapes, scatterShapes } from '../../scenery/repetition';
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
  sky: { top: '#151045', middle: '#45309A', bottom: '#C46FB0' },
  mountain: { top: '#4F3F94', bottom: '#8552A0' },
  distantTree: '#3A2870',
  plain: { top: '#6B4A8F', bottom: '#4A3578' },
  waterhole: { top: '#B9A8F0', bottom: '#5F55B0' },
  grass: { top: '#6F4F80', bottom: '#382655' },
  light: '#D6C9F5',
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
      scatterShapes({ x: 0, y: 178, width: 390, height: 36, count: 22 }, ({ x, y }) =>
        drawTallGrass(palette.grass.bottom, [{ x, y, scale: (y - 166) / 130 }]),
      ),
      drawAcacias(palette.distantTree, palette.distantTree, [
        { x: 195, y: 176, scale: 0.4 },
        { x: 104, y: 175, scale: 0.2 },
        { x: 300, y: 176, scale: 0.24 },
      ]),
    ],
    ground: [
      fillPath(
        'M140 196C132 188 176 186 200 188C236 186 262 190 252 196C282 202 236 211 196 208C150 211 112 202 140 196Z',
        palette.waterhole,
      ),
      drawReflection({ x: 195, y: 191, width: 44, height: 18 }, WHITE),
      drawLawn(220, palette.grass),
    ],
    near: [
      applyLight(palette.light, [
        drawAcacias('#63352F', { top: '#9A9A3D', bottom: '#4F5F33' }, [
          { x: 16, y: 216, scale: 1.35 },
        ]),
        drawElephants([
          { x: 34, y: 234, scale: 1.3 },
          { x: 198, y: 228, scale: 0.68, scaleX: -1 },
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

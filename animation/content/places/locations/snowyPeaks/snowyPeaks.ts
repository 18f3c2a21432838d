import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { applyLight } from '../../scenery/lighting';
import { drawMountains } from '../../scenery/mountains';
import { createParticleSprites } from '../../scenery/particles';
import { fillCircle, WHITE } from '../../scenery/primitives';
import { groupShapes, repeatShapes, scatterShapes } from '../../scenery/repetition';
import { DAY_CLOUD, drawClouds, drawSky, drawSparkle, drawSun } from '../../scenery/sky';
import { drawForestLine, drawPines } from '../../scenery/trees';
import { createAuroraSprites } from './aurora';
import { drawCabin, drawSnowman } from './winterProps';

const DAY = {
  sky: { top: '#5C9CEB', middle: '#A8CFFA', bottom: '#F0E9FF' },
  mountain: { rock: { top: '#6F8CCF', bottom: '#C9DAF7' }, snow: WHITE },
  forest: { top: '#7FA8CF', bottom: '#B8D3EE' },
  slope: { top: '#F5F9FF', bottom: '#C4D8F5' },
  snow: { top: WHITE, bottom: '#C2D6F5' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#08103A', middle: '#12386B', bottom: '#35949E' },
  mountain: { rock: { top: '#3A5A9E', bottom: '#5088BD' }, snow: '#C4EDF5' },
  forest: { top: '#28558A', bottom: '#3A70A3' },
  slope: { top: '#6FA3C9', bottom: '#3F65A3' },
  snow: { top: '#8AB8DB', bottom: '#435C9E' },
  light: '#8FB0E0',
};

const FROSTED_NEEDLES = { top: WHITE, middle: '#DDF0F5', bottom: '#2A7F7F' };

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const snowflake = fillCircle({ x: 0, y: 0, r: 2 }, WHITE, 0.9);
  return {
    sky: [
      drawSky(palette.sky, 190, isNight),
      groupShapes(
        isNight
          ? []
          : [
              drawSun({ x: 122, y: 50, r: 14 }),
              drawClouds(DAY_CLOUD, [{ x: 270, y: 66, scale: 0.9 }]),
            ],
      ),
    ],
    far: [
      drawMountains(palette.mountain, [
        { x: 44, y: 186, scale: 0.92 },
        { x: 344, y: 186 },
        { x: 195, y: 186, scale: 1.25, scaleX: 0.9 },
      ]),
      drawForestLine(188, 20, palette.forest),
    ],
    ground: [
      fillPath('M0 176Q90 170 190 184T390 172V230H0Z', palette.slope),
      fillPath('M0 212Q90 196 200 210T390 204V280H0Z', palette.snow),
      repeatShapes({ count: 2, stepX: 5 }, [
        strokePath('M200 211C160 224 232 236 186 256Q166 266 172 280', '#5C7FC4', 1.6, 0.25),
      ]),
      scatterShapes({ x: 0, y: 220, width: 390, height: 56, count: 14 }, ({ x, y }) =>
        drawSparkle({ x, y, scale: 0.4 }),
      ),
    ],
    near: [
      applyLight(palette.light, [
        drawPines(FROSTED_NEEDLES, [
          { x: 184, y: 198, scale: 0.3 },
          { x: 204, y: 201, scale: 0.4 },
          { x: 60, y: 202, scale: 0.7 },
          { x: 12, y: 212, scale: 1.15 },
          { x: 386, y: 204, scale: 1.1 },
        ]),
      ]),
      applyLight(isNight ? '#C2DBFA' : WHITE, [drawSnowman({ x: 38, y: 252 })]),
      drawCabin({ x: 354, y: 220 }, palette.light, isNight),
    ],
    ambient: isNight
      ? { inFrontOf: 'sky', sprites: createAuroraSprites() }
      : {
          inFrontOf: 'near',
          sprites: createParticleSprites({ type: 'fall', periodMs: 11_000, count: 36 }, [
            snowflake,
          ]),
        },
  };
}

export const snowyPeaks = definePlace({ day: DAY, night: NIGHT, drawLayers });

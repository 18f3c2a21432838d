import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawBlossom } from '../../scenery/meadow';
import { createStarSprites } from '../../scenery/particles';
import { fillBand, WHITE } from '../../scenery/primitives';
import { cycleColor, getVariation, repeatSegment, scatterShapes } from '../../scenery/repetition';
import { createCloudSprite, drawFullMoon, drawSky, drawSun } from '../../scenery/sky';
import { drawFoliage, GREEN_FOLIAGE } from '../../scenery/trees';
import { drawReflection } from '../../scenery/water';
import { drawCypresses, drawLotuses, drawOilLamps, drawPeacock } from './garden';
import { drawMausoleum } from './mausoleum';

const DAY = {
  sky: { top: '#E885AE', middle: '#FFB7A3', bottom: '#FFE6AE' },
  marble: { lit: '#FFFCF7', shaded: '#EFC9CF', recess: { top: '#B985A5', bottom: '#E3B0B5' } },
  grove: { top: '#C2B58F', bottom: '#7F9E7A' },
  lawn: { top: '#A9CF73', bottom: '#4FA05E' },
  pool: { top: '#FFD6CC', bottom: '#5FC0D9' },
  sandstone: { top: '#F5C2A0', bottom: '#DE8F75' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0E1B52', middle: '#2650A3', bottom: '#6FA8D9' },
  marble: { lit: '#E6EEFF', shaded: '#8F9FDB', recess: { top: '#E89A55', bottom: '#FFE09A' } },
  grove: { top: '#265585', bottom: '#183A63' },
  lawn: { top: '#245F70', bottom: '#123A4A' },
  pool: { top: '#6F94D6', bottom: '#1B3A85' },
  sandstone: { top: '#7A6FA3', bottom: '#4A3F73' },
  light: '#9CB5EB',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const grove = Array.from({ length: 10 }, (_, index) => ({
    x: index * 43,
    y: 158 + getVariation(index) * 8,
  }));
  return {
    sky: [
      drawSky(palette.sky, 182, isNight),
      isNight
        ? drawFullMoon({ x: 290, y: 40, scale: 0.9 })
        : drawSun({ x: 288, y: 52, r: 17 }, '#FFE9B0'),
    ],
    far: [drawFoliage(palette.grove, grove), drawMausoleum(palette.marble)],
    ground: [
      fillBand(179, 280, palette.lawn),
      fillPath('M168 179H222L290 240H390V280H0V240H100Z', palette.sandstone),
      fillPath('M180 180H210L246 238H144Z', palette.marble.lit),
      fillPath('M183 181H207L239 235H151Z', palette.pool),
      drawReflection({ x: 195, y: 184, width: 24, height: 40 }, WHITE),
      strokePath(
        `M0 241H390M0 270H390${repeatSegment('l7.5 -4l7.5 4l-7.5 4z', { x: 0, y: 275, count: 26, stepX: 15 })}`,
        palette.marble.lit,
        1,
        0.45,
      ),
    ],
    near: [
      applyLight(palette.light, [
        ...addMirrorImage(
          [
            drawCypresses([
              { x: 150, y: 188, scale: 0.42 },
              { x: 124, y: 202, scale: 0.6 },
              { x: 88, y: 222, scale: 0.8 },
            ]),
          ],
          195,
        ),
        drawLotuses([
          { x: 182, y: 227, scale: 0.8 },
          { x: 207, y: 213, scale: 0.55 },
        ]),
        drawFoliage(GREEN_FOLIAGE, [
          { x: 378, y: 220, scale: 0.85 },
          { x: 344, y: 226, scale: 0.65 },
        ]),
        scatterShapes({ x: 332, y: 212, width: 58, height: 20, count: 13 }, ({ x, y, index }) =>
          drawBlossom({ x, y }, cycleColor(['#FF9A2E', '#FFD23D'], index), '#D9601F'),
        ),
        drawPeacock({ x: 40, y: 238, scale: 0.95 }),
      ]),
      showAtNight(
        isNight,
        addMirrorImage(
          [
            drawOilLamps([
              { x: 170, y: 196, scale: 0.5 },
              { x: 157, y: 216, scale: 0.7 },
              { x: 22, y: 260 },
              { x: 56, y: 254, scale: 0.9 },
            ]),
          ],
          195,
        ),
      ),
    ],
    ambient: {
      inFrontOf: 'sky',
      sprites: isNight
        ? createStarSprites()
        : [
            createCloudSprite({ top: '#FFF0E6', bottom: '#FFC2BA' }, [
              { x: 104, y: 62, scale: 0.8 },
              { x: 340, y: 36, scale: 0.65 },
            ]),
          ],
    },
  };
}

export const tajMahal = definePlace({ day: DAY, night: NIGHT, drawLayers });

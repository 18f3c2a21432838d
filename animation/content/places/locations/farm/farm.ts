import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { applyLight } from '../../scenery/lighting';
import { drawClearing, drawLawn } from '../../scenery/meadow';
import { WHITE } from '../../scenery/primitives';
import { drawSeries } from '../../scenery/repetition';
import {
  DAY_CLOUD,
  drawClouds,
  drawFullMoon,
  drawSky,
  drawSun,
  NIGHT_CLOUD,
} from '../../scenery/sky';
import { drawTree, GREEN_FOLIAGE } from '../../scenery/trees';
import { createWindmillSailsSprite, drawBarn, drawWindmillTower } from './farmBuildings';
import { drawCow, drawFence, drawHayBales, drawHenWithChicks, drawSunflowers } from './farmyard';

const DAY = {
  sky: { top: '#5CB8F0', middle: '#B5E6FA', bottom: '#FFF6CF' },
  hills: { top: '#A3DB9A', bottom: '#7FC77F' },
  wheat: { top: '#FFE27F', bottom: '#F0B545' },
  grass: { top: '#A8D95F', bottom: '#6BB048' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#121A55', middle: '#35489E', bottom: '#A08FD6' },
  hills: { top: '#4468A3', bottom: '#35558A' },
  wheat: { top: '#B59FA8', bottom: '#80709A' },
  grass: { top: '#3F8080', bottom: '#24505F' },
  light: '#B0ADEB',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const furrows = drawSeries(17, index =>
    strokePath(
      `M${index * 20 + 35} 170Q${index * 28 - 29} 182 ${index * 38 - 109} 208`,
      '#8F5A1F',
      1.6,
      0.16,
    ),
  );
  const clouds = drawClouds(isNight ? NIGHT_CLOUD : DAY_CLOUD, [
    { x: 96, y: 66, scale: 0.8 },
    { x: 284, y: 44, scale: 0.65 },
    { x: 356, y: 100, scale: 0.5 },
  ]);
  return {
    sky: [
      drawSky(palette.sky, 168, isNight),
      isNight ? drawFullMoon({ x: 340, y: 54, scale: 1.15 }) : drawSun({ x: 344, y: 50, r: 18 }),
      clouds,
    ],
    far: [
      fillPath('M0 146Q60 128 130 152Q250 160 300 140T390 134V180H0Z', palette.hills),
      fillPath('M70 174Q195 128 320 174Z', palette.grass),
      applyLight(palette.light, [
        drawTree({ x: 344, y: 146, scale: 0.24 }, GREEN_FOLIAGE),
        drawTree({ x: 372, y: 150, scale: 0.3 }, GREEN_FOLIAGE),
      ]),
      drawWindmillTower(palette.light, isNight),
    ],
    ground: [
      fillPath('M0 164Q100 170 195 167T390 160V214H0Z', palette.wheat),
      furrows,
      drawLawn(208, palette.grass),
      applyLight(palette.light, [
        drawHayBales([
          { x: 195, y: 186, scale: 0.7 },
          { x: 342, y: 180, scale: 0.75 },
          { x: 374, y: 175, scale: 0.55 },
        ]),
        drawClearing({ top: '#F0D69E', bottom: '#DDB57A' }),
        ...drawFence(211),
      ]),
    ],
    near: [
      drawBarn({ x: 34, y: 216 }, palette.light, isNight),
      applyLight(palette.light, [
        drawCow({ x: 358, y: 232 }),
        drawHenWithChicks({ x: 204, y: 234 }),
        drawSunflowers([
          { x: 12, y: 228 },
          { x: 38, y: 244, scale: 0.85, rotate: 8 },
          { x: 16, y: 260, scale: 0.7, rotate: -8 },
        ]),
      ]),
    ],
    ambient: { inFrontOf: 'near', sprites: [createWindmillSailsSprite(palette.light)] },
  };
}

export const farm = definePlace({ day: DAY, night: NIGHT, drawLayers });

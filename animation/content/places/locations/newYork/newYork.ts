import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { drawSkyline } from '../../scenery/buildings';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { createStarSprites } from '../../scenery/particles';
import {
  createSideLitGradient,
  drawGlow,
  fillBand,
  LAMPLIGHT,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';
import { drawSeries } from '../../scenery/repetition';
import { createCloudSprite, DAY_CLOUD, drawCrescentMoon, drawSky } from '../../scenery/sky';
import { drawRailing } from '../../scenery/street';
import { drawReflection, drawWater } from '../../scenery/water';
import { drawSkyscrapers } from './skyscrapers';
import { drawStatueOfLiberty } from './statueOfLiberty';
import { drawHydrant, drawTaxi } from './streetProps';

const DAY = {
  sky: { top: '#3D8FE8', middle: '#9CCFF7', bottom: '#FFEBCF' },
  skyline: { top: '#9FBDE6', bottom: '#CFDAEE' },
  towers: {
    stone: createSideLitGradient('#FBEBD5', '#C4AEA8'),
    brick: createSideLitGradient('#E5A48C', '#B9797A'),
    steel: createSideLitGradient('#86B9E8', '#5C84C4'),
    glass: '#7385B0',
  },
  harbor: { top: '#3F8FD1', bottom: '#6CC3E0' },
  sidewalk: '#CFCBD6',
  asphalt: { top: '#8587A3', bottom: '#5F6080' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0B1342', middle: '#2C409A', bottom: '#B07AD1' },
  skyline: { top: '#4F52A8', bottom: '#6F5CB5' },
  towers: {
    stone: createSideLitGradient('#7573BD', '#45458F'),
    brick: createSideLitGradient('#694A94', '#463475'),
    steel: createSideLitGradient('#4560B0', '#2F3F8A'),
    glass: '#1E2058',
  },
  harbor: { top: '#2A3588', bottom: '#4560B5' },
  sidewalk: '#706EA8',
  asphalt: { top: '#48488A', bottom: '#2A295A' },
  light: '#D6CFF0',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const crosswalk = drawSeries(7, index =>
    fillPath(`M${105 + index * 27.5} 240h15L${68 + index * 46.5} 280h-25z`, palette.light, 0.4),
  );
  return {
    sky: [
      drawSky(palette.sky, 194, isNight),
      showAtNight(isNight, [drawCrescentMoon({ x: 282, y: 36, scale: 0.9 })]),
    ],
    far: [
      drawSkyline({ baseY: 192, maxHeight: 92 }, palette.skyline, isNight),
      drawSkyscrapers(palette.towers, isNight),
      drawWater(190, 226, palette.harbor),
      showAtNight(
        isNight,
        [122, 195, 348].map(x => drawReflection({ x, y: 193, width: 32, height: 28 }, LAMPLIGHT)),
      ),
      drawStatueOfLiberty({ x: 42, y: 208, scale: 1.08 }, isNight),
    ],
    ground: [
      fillBand(222, 280, palette.asphalt),
      fillBand(222, 232, palette.sidewalk),
      strokePath('M0 233H390', SHADOW, 2.5, 0.25),
      crosswalk,
      drawRailing(224, '#2A3252'),
    ],
    near: [
      drawTaxi({ x: 364, y: 240, scale: 0.95 }),
      applyLight(palette.light, [drawHydrant({ x: 28, y: 256 })]),
      showAtNight(isNight, [drawGlow({ x: 316, y: 222, r: 26, ry: 12 }, '#FFF2BF', 0.9)]),
    ],
    ambient: {
      inFrontOf: 'sky',
      sprites: isNight
        ? createStarSprites()
        : [
            createCloudSprite(DAY_CLOUD, [
              { x: 128, y: 58, scale: 0.75 },
              { x: 280, y: 48, scale: 0.9 },
            ]),
          ],
    },
  };
}

export const newYork = definePlace({ day: DAY, night: NIGHT, drawLayers });

import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Point, Shape } from '../../../../engine/shapes/shape';
import { drawSkyline, drawWindows, traceArch } from '../../scenery/buildings';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawGlow, LAMPLIGHT, SHADOW, WHITE } from '../../scenery/primitives';
import { groupShapes, repeatSegment } from '../../scenery/repetition';
import { createCloudSprite, DAY_CLOUD, drawCrescentMoon, drawSky } from '../../scenery/sky';
import { drawPaving, drawRailing, drawStreetLamp } from '../../scenery/street';
import { BLOSSOM_FOLIAGE, drawFoliage, drawTree, GREEN_FOLIAGE } from '../../scenery/trees';
import { createTowerSparkles, drawEiffelTower } from './eiffelTower';

const DAY = {
  sky: { top: '#66B2F7', middle: '#B7DFFF', bottom: '#FFE6DC' },
  skyline: '#C5C3E6',
  tower: { top: '#B48A78', bottom: '#8A6260' },
  lattice: '#5C3C42',
  facade: { top: '#FFF1DA', bottom: '#EFD3B8' },
  roof: { top: '#8591BC', bottom: '#5F6A99' },
  glass: '#8DB3DE',
  iron: '#454468',
  paving: { top: '#EBD8CE', bottom: '#C9AFAC' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#17124A', middle: '#523AA3', bottom: '#E87FA8' },
  skyline: '#70509F',
  tower: { top: '#FFE39A', bottom: '#FFB550' },
  lattice: '#A85E2C',
  facade: { top: '#55468A', bottom: '#6E5294' },
  roof: { top: '#41387F', bottom: '#322A68' },
  glass: '#2C2458',
  iron: '#1E173F',
  paving: { top: '#5B4684', bottom: '#2F2654' },
  light: '#A385CF',
};

function drawTownhouse({ x, y }: Point, palette: typeof DAY, isNight: boolean): Shape {
  const windowGrid = {
    outline: traceArch(7, 14),
    x: x + 7,
    y: y + 21,
    columnCount: 3,
    rowCount: 4,
    stepX: 13,
    stepY: 22,
  };
  return groupShapes([
    fillPath(`M${x} ${y}h50V216h-50z`, palette.facade),
    fillPath(`M${x + 45} ${y}h5V216h-5zM${x} ${y}h45v3h-45z`, SHADOW, 0.1),
    fillPath(`M${x - 2} ${y}l7 -19h6v-8h7v8h27l7 19z`, palette.roof),
    drawWindows(
      { ...windowGrid, outline: traceArch(5, 8), x: x + 9, y: y - 4, rowCount: 1 },
      palette.facade.top,
      isNight,
    ),
    drawWindows(windowGrid, palette.glass, isNight),
    strokePath(
      repeatSegment('h39m0 -4h-39', { x: x + 4, y: y + 21, count: 4, stepY: 22 }),
      palette.iron,
      0.8,
      0.6,
    ),
  ]);
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const townhouses = [
    { x: 44, y: 126 },
    { x: -5, y: 102 },
    { x: 296, y: 122 },
    { x: 345, y: 98 },
  ];
  return {
    sky: [
      drawSky(palette.sky, 218, isNight),
      showAtNight(isNight, [
        drawCrescentMoon({ x: 326, y: 38 }),
        drawGlow({ x: 195, y: 124, r: 80, ry: 124 }, LAMPLIGHT, 0.45),
      ]),
    ],
    far: [
      drawSkyline({ baseY: 216, maxHeight: 44 }, palette.skyline, isNight),
      drawEiffelTower(palette.tower, palette.lattice),
      ...townhouses.map(corner => drawTownhouse(corner, palette, isNight)),
      applyLight(palette.light, [
        drawFoliage(GREEN_FOLIAGE, [
          { x: 152, y: 211, scale: 0.6 },
          { x: 238, y: 211, scale: 0.6 },
        ]),
        drawTree({ x: 104, y: 218, scale: 0.48 }, BLOSSOM_FOLIAGE),
        drawTree({ x: 286, y: 218, scale: 0.48 }, BLOSSOM_FOLIAGE),
      ]),
    ],
    ground: [drawPaving(215, palette.paving, palette.light), drawRailing(216, palette.iron)],
    near: [26, 364].map(x => drawStreetLamp({ x, y: 240 }, palette.iron, isNight)),
    ambient: isNight
      ? { inFrontOf: 'near', sprites: [0, 1].map(createTowerSparkles) }
      : {
          inFrontOf: 'sky',
          sprites: [
            createCloudSprite(DAY_CLOUD, [
              { x: 112, y: 58, scale: 0.85 },
              { x: 304, y: 44, scale: 0.7 },
            ]),
          ],
        },
  };
}

export const paris = definePlace({ day: DAY, night: NIGHT, drawLayers });

import { definePlace, PLACE_BOUNDS, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { drawBrickJoints, drawCups, drawPottedPlant } from '../../scenery/interior';
import { drawVines } from '../../scenery/leaves';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawGlow, fillBand, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { drawSeries } from '../../scenery/repetition';
import { drawBistroTable, drawCakeStand, drawCounter, drawEspressoMachine } from './counter';
import {
  createPendantLampSprites,
  drawCoffeeSign,
  drawMenuBoard,
  drawStreetWindow,
} from './wallDecor';

const DAY = {
  wall: { top: '#4FA3A8', bottom: '#B0DED1' },
  sky: { top: '#8FD0F5', bottom: '#FFF3D9' },
  houses: '#F5E0CF',
  floor: { top: '#E6D1B8', bottom: '#FAEEDB' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  wall: { top: '#1F3F5C', bottom: '#4F8A94' },
  sky: { top: '#151550', bottom: '#5F45A3' },
  houses: '#2A2460',
  floor: { top: '#B08F85', bottom: '#85636E' },
  light: '#F0CDB8',
};

/** Returns the x of the floor joint `column` at `y`, in one-point perspective. */
function getJointX(column: number, y: number): number {
  return Math.round(195 + (column - 8) * (y - 120) * 0.3);
}

function drawDarkTiles(): Shape {
  return drawSeries(5, row => {
    const topY = 208 + row * (9.4 + row);
    const bottomY = 208 + (row + 1) * (10.4 + row);
    const tiles = Array.from({ length: 8 }, (_, index) => {
      const column = index * 2 + (row % 2);
      return `M${getJointX(column, topY)} ${topY}H${getJointX(column + 1, topY)}L${getJointX(column + 1, bottomY)} ${bottomY}H${getJointX(column, bottomY)}Z`;
    });
    return fillPath(tiles.join(''), '#4A2A2F', 0.24);
  });
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      fillBand(0, 210, palette.wall),
      drawBrickJoints({ ...PLACE_BOUNDS, height: 200 }, palette.light, 0.2),
    ],
    far: [
      drawStreetWindow(palette.sky, palette.houses, isNight),
      drawCoffeeSign({ x: 195, y: 62 }, isNight),
      applyLight(palette.light, [
        fillBand(198, 209, '#24504F'),
        drawMenuBoard({ x: 352, y: 42 }),
        drawVines('#3F9E62', [
          { x: 302, y: 0, scale: 0.85 },
          { x: 318, y: -22, scale: 0.8 },
          { x: 386, y: -8, scale: 0.9 },
          { x: 96, y: -10, scale: 0.8 },
        ]),
        fillBand(0, 7, { top: '#4F3028', bottom: '#7F4F38' }),
      ]),
    ],
    ground: [
      fillBand(208, 280, palette.floor),
      drawDarkTiles(),
      showAtNight(isNight, [drawGlow({ x: 195, y: 252, r: 180, ry: 36 }, LAMPLIGHT, 0.4)]),
    ],
    near: [
      applyLight(palette.light, [
        ...drawCounter(),
        drawEspressoMachine({ x: 195, y: 164 }),
        drawCups('#FFF6E8', [
          { x: 130, y: 164 },
          { x: 148, y: 164 },
          { x: 139, y: 154 },
        ]),
        drawPottedPlant({ x: 270, y: 164, scale: 0.45 }),
        drawCakeStand({ x: 354, y: 164 }),
        drawBistroTable({ x: 38, y: 250 }),
      ]),
    ],
    ambient: { inFrontOf: 'near', sprites: createPendantLampSprites(isNight) },
  };
}

export const cafe = definePlace({ day: DAY, night: NIGHT, drawLayers });

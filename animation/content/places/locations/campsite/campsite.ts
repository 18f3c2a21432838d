import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath } from '../../../../engine/shapes/namedShapes';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { createFlameSprites, drawFirewood } from '../../scenery/fire';
import { drawStringLights } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawClearing, drawLawn, drawRocks } from '../../scenery/meadow';
import { drawMountains } from '../../scenery/mountains';
import { drawGlow, fillCircle, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { cycleColor, groupShapes, scatterShapes } from '../../scenery/repetition';
import {
  DAY_CLOUD,
  drawBirds,
  drawClouds,
  drawCrescentMoon,
  drawSky,
  drawSun,
} from '../../scenery/sky';
import { drawForestLine, drawPines, drawTree } from '../../scenery/trees';
import { drawWater } from '../../scenery/water';
import { drawGuitar, drawLogSeat, drawMushrooms, drawTent } from './campProps';

const DAY = {
  sky: { top: '#6FB5D9', middle: '#CDE6DE', bottom: '#FFE3AD' },
  mountain: { rock: { top: '#7F8FB8', bottom: '#B8C7C7' }, snow: '#FFF8EE' },
  forest: { top: '#4F948A', bottom: '#6FA88F' },
  lake: { top: '#A8DBD6', bottom: '#4FA3B8' },
  grass: { top: '#CDC466', bottom: '#8F9A45' },
  clearing: { top: '#EBC994', bottom: '#D1A36E' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0C1445', middle: '#283D94', bottom: '#7F8FDB' },
  mountain: { rock: { top: '#4A559F', bottom: '#5068B0' }, snow: '#C4CFF7' },
  forest: { top: '#24457F', bottom: '#2A528A' },
  lake: { top: '#5F7FC9', bottom: '#2F4F9A' },
  grass: { top: '#3A6670', bottom: '#203D52' },
  clearing: { top: '#A8705C', bottom: '#5F4558' },
  light: '#9C9FD1',
};

const PINE_NEEDLES = { top: '#4FA874', bottom: '#1F6E58' };
const AUTUMN_FOLIAGE = { top: '#FFC247', bottom: '#E5652F' };
const FIRE_BASE = { x: 195, y: 226 };

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const fireRing = [-24, -13, 0, 13, 24].map(offset => ({
    x: FIRE_BASE.x + offset,
    y: 239 - (offset * offset) / 110,
    scale: 0.42,
  }));
  const milkyWay = transformShapes({ x: 170, y: 50, rotate: -16 }, [
    drawGlow({ x: 0, y: 0, r: 230, ry: 38 }, '#B08FFF', 0.5),
  ]);
  return {
    sky: [
      drawSky(palette.sky, 172, isNight),
      groupShapes(
        isNight
          ? [milkyWay, drawCrescentMoon({ x: 292, y: 38, scale: 0.9 })]
          : [
              drawSun({ x: 132, y: 52, r: 15 }),
              drawClouds(DAY_CLOUD, [{ x: 282, y: 52, scale: 0.75 }]),
              drawBirds({ x: 214, y: 26 }, '#56688A'),
            ],
      ),
    ],
    far: [
      drawMountains(palette.mountain, [
        { x: 84, y: 170, scale: 0.75 },
        { x: 312, y: 170, scale: 0.8 },
        { x: 195, y: 170, scale: 1.08 },
      ]),
      drawForestLine(172, 26, palette.forest),
      drawWater(171, 208, palette.lake),
    ],
    ground: [
      drawLawn(204, palette.grass),
      drawClearing(palette.clearing),
      scatterShapes({ x: 0, y: 212, width: 390, height: 66, count: 30 }, ({ x, y, index }) =>
        fillPath(`M${x} ${y}q3 -3 7 -1q-3 3 -7 1z`, cycleColor(['#E5652F', '#FFB83D'], index), 0.7),
      ),
      showAtNight(isNight, [drawGlow({ x: 195, y: 238, r: 150, ry: 42 }, '#FF9A3D', 0.7)]),
    ],
    near: [
      applyLight(palette.light, [
        drawTree({ x: 92, y: 204, scale: 0.6 }, AUTUMN_FOLIAGE),
        drawTree({ x: 330, y: 204, scale: 0.66 }, AUTUMN_FOLIAGE),
        drawPines(PINE_NEEDLES, [
          { x: 14, y: 210, scale: 1.65 },
          { x: 378, y: 206, scale: 1.75, scaleX: 0.85 },
        ]),
        drawLogSeat({ x: 360, y: 228 }),
        drawGuitar({ x: 352, y: 236, rotate: 14 }),
        drawMushrooms([
          { x: 20, y: 270 },
          { x: 33, y: 273, scale: 0.65 },
        ]),
      ]),
      drawStringLights(
        { start: { x: 326, y: 134 }, end: { x: 392, y: 116 }, sag: 10, count: 5 },
        isNight,
      ),
      drawTent({ x: 44, y: 230, scale: 1.15, scaleY: 1.15 }, isNight),
      drawGlow({ x: 195, y: 208, r: isNight ? 72 : 36 }, '#FFB04D', 0.7),
      scatterShapes({ x: 182, y: 150, width: 26, height: 32, count: 6 }, ({ x, y }) =>
        fillCircle({ x, y, r: 0.9 }, LAMPLIGHT),
      ),
      drawFirewood({ x: 195, y: 229 }),
      drawRocks({ top: '#C9AFA3', bottom: '#6F6478' }, fireRing),
    ],
    ambient: { inFrontOf: 'near', sprites: createFlameSprites(FIRE_BASE, 1) },
  };
}

export const campsite = definePlace({ day: DAY, night: NIGHT, drawLayers });

import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { drawSkyline } from '../../scenery/buildings';
import { drawGarland } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawBlossom } from '../../scenery/meadow';
import { createParticleSprites } from '../../scenery/particles';
import { drawGlow, fillCircle, fillEllipse, WHITE } from '../../scenery/primitives';
import { cycleColor, groupShapes, scatterShapes } from '../../scenery/repetition';
import { drawFullMoon, drawSky } from '../../scenery/sky';
import { drawPaving } from '../../scenery/street';
import { BLOSSOM_FOLIAGE, drawFoliage } from '../../scenery/trees';
import { drawMountFuji, drawPagoda, drawTokyoTower, drawToriiGate } from './landmarks';

const DAY = {
  sky: { top: '#7CC4F5', middle: '#D3E6FF', bottom: '#FFDDE8' },
  mountain: { top: '#6577CC', bottom: '#BCC0EE' },
  snow: { top: WHITE, bottom: '#EAEFFF' },
  skyline: { top: '#A5A8DC', bottom: '#D5C3E6' },
  paving: { top: '#F3E2E6', bottom: '#CDB6CB' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#1A0F4A', middle: '#5F28A0', bottom: '#F066AD' },
  mountain: { top: '#4A3F9E', bottom: '#8A4FB5' },
  snow: { top: '#DCD4FF', bottom: '#A493E6' },
  skyline: { top: '#3A2C80', bottom: '#5F3594' },
  paving: { top: '#64378A', bottom: '#2A1C52' },
  light: '#D9A3EB',
};

function drawPaperLantern(isNight: boolean): Shape[] {
  return [
    showAtNight(isNight, [drawGlow({ x: 0, y: 9, r: 20 }, '#FF9A5C', 0.8)]),
    fillPath('M-3 0h6v18h-6z', '#33304F'),
    fillEllipse(
      { x: 0, y: 9, rx: 6.5, ry: 7.5 },
      isNight ? { top: '#FFE9A8', bottom: '#FF8A4D' } : { top: '#FF7A6B', bottom: '#E03A48' },
    ),
    strokePath('M-5 5.5H5M-6 9H6M-5 12.5H5', '#9C2638', 0.5, 0.4),
  ];
}

function drawCherryBranch(): Shape {
  return groupShapes([
    drawFoliage(BLOSSOM_FOLIAGE, [
      { x: 378, y: 6 },
      { x: 334, y: 0, scale: 0.85 },
      { x: 292, y: 0, scale: 0.6 },
    ]),
    fillPath('M392 22Q340 24 312 16L270 20L311 19L330 24L312 34L336 25Q362 31 392 30Z', '#6E4248'),
    scatterShapes(
      { x: 268, y: 8, width: 120, height: 26, count: 22 },
      ({ x, y, index, variation }) =>
        drawBlossom(
          { x, y, scale: 0.9 + variation * 0.5 },
          cycleColor(['#FFF0F5', '#FFB8D4'], index),
          '#F0609A',
        ),
    ),
  ]);
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const petal = fillPath('M0 3Q-4 0 -1.5 -3L0 -2L1.5 -3Q4 0 0 3Z', '#FFC2DA');
  return {
    sky: [
      drawSky(palette.sky, 216, isNight),
      isNight
        ? drawFullMoon({ x: 226, y: 46, scale: 1.3 })
        : fillCircle({ x: 226, y: 48, r: 26 }, { top: '#FF6F7D', bottom: '#FFB3B0' }),
    ],
    far: [
      drawMountFuji(palette.mountain, palette.snow),
      drawSkyline({ baseY: 216, maxHeight: 66 }, palette.skyline, isNight),
      drawTokyoTower({ x: 38, y: 208 }, isNight),
    ],
    ground: [
      drawPaving(214, palette.paving, palette.light),
      scatterShapes({ x: 0, y: 220, width: 390, height: 58, count: 40 }, ({ x, y }) =>
        fillEllipse({ x, y, rx: 2.2, ry: 1 }, '#FFA8CB', 0.7),
      ),
    ],
    near: [
      drawPagoda({ x: 354, y: 222 }, palette.light, isNight),
      applyLight(palette.light, [
        drawFoliage(BLOSSOM_FOLIAGE, [
          { x: 4, y: 196 },
          { x: 72, y: 206, scale: 0.7 },
          { x: 36, y: 209, scale: 0.75 },
          { x: 312, y: 210, scale: 0.65 },
          { x: 392, y: 218, scale: 0.7 },
        ]),
        drawToriiGate({ x: 195, y: 220 }),
        drawCherryBranch(),
      ]),
      drawGarland({ start: { x: -6, y: 12 }, end: { x: 176, y: -2 }, sag: 12, count: 6 }, () =>
        drawPaperLantern(isNight),
      ),
    ],
    ambient: {
      inFrontOf: 'near',
      sprites: createParticleSprites(
        { type: 'fall', periodMs: 14_000, count: 16, maxDegrees: 360 },
        [petal],
      ),
    },
  };
}

export const tokyo = definePlace({ day: DAY, night: NIGHT, drawLayers });

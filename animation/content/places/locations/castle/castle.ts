import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { drawTorch } from '../../scenery/fire';
import { applyLight } from '../../scenery/lighting';
import { drawBlossom, drawLawn } from '../../scenery/meadow';
import { drawMountains } from '../../scenery/mountains';
import { drawGlow, fillEllipse, SHADOW, WHITE } from '../../scenery/primitives';
import { cycleColor, scatterShapes } from '../../scenery/repetition';
import { drawClouds, drawFullMoon, drawSky, NIGHT_CLOUD } from '../../scenery/sky';
import { drawFoliage, GREEN_FOLIAGE } from '../../scenery/trees';
import { drawReflection, drawWater } from '../../scenery/water';
import { createDragonSprite } from './dragon';
import { drawKeep } from './keep';

const DAY = {
  sky: { top: '#8A8FF0', middle: '#D6BFFA', bottom: '#FFE0DB' },
  cloud: { top: WHITE, bottom: '#F5D6F0' },
  mountain: { rock: { top: '#A89BE3', bottom: '#D9C2EE' }, snow: '#FAF0FF' },
  moat: { top: '#7FA8EB', bottom: '#A8E0F5' },
  lawn: { top: '#A3E094', bottom: '#4FB07F' },
  road: { top: '#F5E6E0', bottom: '#D1B8C9' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#11114D', middle: '#3A30A0', bottom: '#9470DB' },
  cloud: NIGHT_CLOUD,
  mountain: { rock: { top: '#4A40A3', bottom: '#6550B8' }, snow: '#8F86D9' },
  moat: { top: '#3A42A0', bottom: '#5570CF' },
  lawn: { top: '#35709A', bottom: '#1F4068' },
  road: { top: '#9A80B0', bottom: '#4F4485' },
  light: '#C2B8F5',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const roseBush = [
    drawFoliage(GREEN_FOLIAGE, [
      { x: 10, y: 228 },
      { x: 46, y: 236, scale: 0.7 },
    ]),
    scatterShapes({ x: 0, y: 220, width: 56, height: 20, count: 9 }, ({ x, y, index }) =>
      drawBlossom({ x, y, scale: 1.1 }, cycleColor(['#FF5C8A', '#FFD6E6'], index)),
    ),
  ];
  const drawbridge = [
    fillPath('M180 189H210L222 218H168Z', { top: '#A8704A', bottom: '#D19A63' }),
    strokePath('M178 195H212M175 202H215M172 210H218', '#6B452F', 0.8, 0.6),
    strokePath('M178 160L169 215M212 160L221 215', '#5F4F7F', 1),
  ];
  return {
    sky: [
      drawSky(palette.sky, 192, isNight),
      isNight
        ? drawFullMoon({ x: 178, y: 48, scale: 1.8 })
        : drawGlow({ x: 195, y: 80, r: 130 }, '#FFF6DB', 0.9),
      drawClouds(palette.cloud, [
        { x: 104, y: 66, scale: 0.85 },
        { x: 366, y: 74, scale: 0.7 },
      ]),
    ],
    far: [
      drawMountains(palette.mountain, [
        { x: 72, y: 190, scale: 0.85 },
        { x: 316, y: 190, scale: 0.9 },
      ]),
      drawKeep(palette.light, isNight),
    ],
    ground: [
      drawWater(189, 220, palette.moat),
      ...[40, 350].map(x => drawReflection({ x, y: 192, width: 44, height: 20 }, palette.light)),
      drawLawn(217, palette.lawn),
      fillPath('M168 216H222Q250 236 330 280H60Q140 236 168 216Z', palette.road),
      scatterShapes({ x: -50, y: 222, width: 100, height: 56, count: 30 }, ({ x, y }) => {
        const nearness = (y - 206) / 74;
        return fillEllipse(
          { x: 195 + x * nearness * 2.2, y, rx: 3 + nearness * 6, ry: 1 + nearness * 1.6 },
          SHADOW,
          0.08,
        );
      }),
    ],
    near: [
      applyLight(palette.light, [...drawbridge, ...addMirrorImage(roseBush, 195)]),
      ...[166, 224].map(x => drawTorch({ x, y: 220, scale: 0.55 }, isNight)),
    ],
    ambient: { inFrontOf: 'near', sprites: [createDragonSprite(palette.light)] },
  };
}

export const castle = definePlace({ day: DAY, night: NIGHT, drawLayers });

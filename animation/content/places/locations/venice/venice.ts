import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { drawSkyline } from '../../scenery/buildings';
import { applyLight } from '../../scenery/lighting';
import { createFadeGradient, fillBand, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { copyShapes, groupShapes, repeatSegment } from '../../scenery/repetition';
import { drawBirds, drawClouds, drawCrescentMoon, drawSky, drawSun } from '../../scenery/sky';
import { drawPaving } from '../../scenery/street';
import { drawReflection, drawWater } from '../../scenery/water';
import { drawCampanile, drawPalazzo, drawRialtoBridge } from './canalBuildings';
import { createGondolaSprite, drawMooringPoles } from './gondola';

const DAY = {
  sky: { top: '#74C6DE', middle: '#FFE9C4', bottom: '#FFC79B' },
  domes: { top: '#EDBBA8', bottom: '#F5C6A5' },
  canal: { top: '#7FD6C8', bottom: '#1C9BA6' },
  quay: { top: '#F2DCC0', bottom: '#CFA78F' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#131C55', middle: '#42489F', bottom: '#E08AA8' },
  domes: { top: '#5A4F9E', bottom: '#8A5FA3' },
  canal: { top: '#9A78BF', bottom: '#4468AD' },
  quay: { top: '#94739F', bottom: '#503F73' },
  light: '#BFA3D9',
};

const PALAZZI = [
  { x: 60, y: 196, scale: 0.68, wall: { top: '#FFD88A', bottom: '#F0B26B' } },
  { x: 286, y: 196, scale: 0.68, wall: { top: '#FFC4B8', bottom: '#EE9C9A' } },
  { x: -2, y: 206, scale: 1, wall: { top: '#F58C72', bottom: '#D9605A' } },
  { x: 326, y: 206, scale: 1.04, wall: { top: '#FFC45E', bottom: '#EB9448' } },
];

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const dome = fillPath(
    'M-40 0V-58H-21V-72Q-21 -92 -3 -96V-103L0 -110L3 -103V-96Q21 -92 21 -72V-58H40V0Z',
    palette.domes,
  );
  return {
    sky: [
      drawSky(palette.sky, 186, isNight),
      isNight
        ? drawCrescentMoon({ x: 272, y: 38 })
        : groupShapes([
            drawSun({ x: 268, y: 48, r: 15 }),
            drawClouds({ top: WHITE, bottom: '#FFE3CC' }, [{ x: 128, y: 56, scale: 0.75 }]),
            drawBirds({ x: 222, y: 30 }, WHITE),
          ]),
    ],
    far: [
      copyShapes(
        [dome],
        [
          { x: 136, y: 186 },
          { x: 256, y: 186, scale: 0.9 },
        ],
      ),
      applyLight(isNight ? '#FFD9C4' : WHITE, [
        drawCampanile({ x: 206, y: 184, scale: 1.18, scaleX: 0.88 }),
      ]),
      fillBand(70, 186, createFadeGradient(palette.sky.bottom, 0, 0.9)),
      drawSkyline({ baseY: 185, maxHeight: 20 }, palette.domes, isNight),
      drawWater(184, 234, palette.canal),
      drawRialtoBridge(isNight ? '#CBA5C0' : WHITE, isNight),
      ...PALAZZI.flatMap(palazzo => [
        drawPalazzo(palazzo, palette.light, isNight),
        drawReflection(
          {
            x: palazzo.x + 33 * palazzo.scale,
            y: palazzo.y + 2,
            width: 60 * palazzo.scale,
            height: 24,
          },
          isNight ? LAMPLIGHT : palazzo.wall.top,
        ),
      ]),
    ],
    ground: [
      applyLight(palette.light, [
        drawMooringPoles('#2F74D0', [
          { x: 16, y: 234, rotate: -3 },
          { x: 58, y: 234, scale: 0.85, rotate: 2 },
        ]),
        drawMooringPoles('#E5404E', [
          { x: 334, y: 234, scale: 0.85, rotate: -2 },
          { x: 378, y: 234, rotate: 3 },
        ]),
      ]),
      drawPaving(232, palette.quay, palette.light),
    ],
    near: [
      applyLight(palette.light, [
        fillBand(229, 235, '#FFF6E6'),
        strokePath(repeatSegment('v5', { x: 15, y: 229.5, count: 13, stepX: 30 }), '#CFA78F', 0.8),
      ]),
    ],
    ambient: {
      inFrontOf: 'near',
      sprites: [createGondolaSprite(isNight ? '#D9C4E6' : WHITE, isNight)],
    },
  };
}

export const venice = definePlace({ day: DAY, night: NIGHT, drawLayers });

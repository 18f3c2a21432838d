import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { createFireworkSprites } from '../../scenery/fireworks';
import { drawBunting } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawGlow, fillBand, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import {
  copyShapes,
  cycleColor,
  drawSeries,
  groupShapes,
  scatterShapes,
} from '../../scenery/repetition';
import { DAY_CLOUD, drawClouds, drawSky } from '../../scenery/sky';
import { drawFoliage } from '../../scenery/trees';
import { drawBalloonBunch, drawBigTop, drawCarousel } from './attractions';
import { createFerrisWheelSprite, drawFerrisWheelStand, FAIR_COLORS } from './ferrisWheel';

const DAY = {
  sky: { top: '#35B5DB', middle: '#94E3E3', bottom: '#FFF0D1' },
  trees: { top: '#7FD6AD', bottom: '#4FAE9A' },
  coaster: '#F59AAD',
  wheelFrame: WHITE,
  ground: { top: '#FFE3B8', bottom: '#F0AE8F' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#180C45', middle: '#52208F', bottom: '#D14FA8' },
  trees: { top: '#522F8F', bottom: '#3A226E' },
  coaster: '#5FD0F0',
  wheelFrame: '#FFB8E6',
  ground: { top: '#8F4A85', bottom: '#3A1F55' },
  light: '#E3B8E8',
};

const FIREWORKS = [
  { x: 54, y: 60, color: '#5FE6FF', scale: 0.75 },
  { x: 338, y: 42, color: '#FFD24D', scale: 1 },
];

function drawRollerCoaster(color: string): Shape {
  const track = 'M-10 120Q20 72 50 104T110 160Q200 206 290 140Q336 92 356 93T400 130';
  const supports =
    'M10 98V206M30 92V206M50 104V206M70 125V206M90 144V206M110 160V206M350 94V206M370 98V206M330 104V206M310 122V206M290 140V206M0 150H94M280 150H390M0 176H390';
  const car = [
    strokePath('M-2 -9v.1M3 -9v.1', '#FFD6A8', 3.6),
    fillPath('M-6 -8H7L5 -2H-5Z', '#7A70FF'),
  ];
  return groupShapes([
    strokePath(supports, color, 1, 0.6),
    strokePath(track, color, 3.4),
    copyShapes(car, [
      { x: 10, y: 97, rotate: -36 },
      { x: 24, y: 91, rotate: -6 },
      { x: 39, y: 95, rotate: 28 },
    ]),
  ]);
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 208, isNight),
      isNight
        ? drawGlow({ x: 195, y: 100, r: 130 }, '#FF6FC4', 0.45)
        : drawClouds(DAY_CLOUD, [
            { x: 62, y: 72, scale: 0.7 },
            { x: 338, y: 66, scale: 0.75 },
          ]),
    ],
    far: [drawRollerCoaster(palette.coaster)],
    ground: [
      drawFoliage(
        palette.trees,
        Array.from({ length: 10 }, (_, index) => ({ x: index * 43, y: 202, scale: 0.85 })),
      ),
      drawFerrisWheelStand(isNight ? '#C9A8F5' : '#8F86F0'),
      fillBand(207, 280, palette.ground),
      drawSeries(7, index =>
        fillPath(`M${index * 60} 207h30L${index * 120 - 135} 280h-60z`, WHITE, 0.12),
      ),
      scatterShapes(
        { x: 0, y: 216, width: 390, height: 62, count: 48 },
        ({ x, y, index, variation }) =>
          strokePath(
            `M${x} ${y}l2.4 ${variation * 2 - 1}`,
            cycleColor(FAIR_COLORS, index),
            1.4,
            0.7,
          ),
      ),
      showAtNight(
        isNight,
        [34, 356].map(x => drawGlow({ x, y: 228, r: 84, ry: 24 }, LAMPLIGHT, 0.6)),
      ),
    ],
    near: [
      drawBigTop({ x: 34, y: 164 }, palette.light, isNight),
      drawCarousel({ x: 358, y: 164 }, palette.light, isNight),
      applyLight(palette.light, [drawBalloonBunch({ x: 195, y: 232, scale: 0.9 })]),
      ...addMirrorImage(
        [
          drawBunting(
            { start: { x: -4, y: 22 }, end: { x: 140, y: -4 }, sag: 8, count: 10 },
            FAIR_COLORS,
          ),
        ],
        195,
      ),
    ],
    ambient: {
      inFrontOf: 'far',
      sprites: [
        createFerrisWheelSprite(palette.wheelFrame, isNight),
        ...createFireworkSprites(isNight ? FIREWORKS : []),
      ],
    },
  };
}

export const funfair = definePlace({ day: DAY, night: NIGHT, drawLayers });

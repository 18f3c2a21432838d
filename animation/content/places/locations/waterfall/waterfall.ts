import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { drawTropicalLeaves, drawVines } from '../../scenery/leaves';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawBlossom, drawLawn } from '../../scenery/meadow';
import { createFireflySprites } from '../../scenery/particles';
import {
  createFadeGradient,
  createSideLitGradient,
  drawGlow,
  WHITE,
} from '../../scenery/primitives';
import { drawFullMoon, drawRainbow, drawSky, drawSun } from '../../scenery/sky';
import { drawFoliage, GREEN_FOLIAGE } from '../../scenery/trees';
import { drawWater } from '../../scenery/water';
import { createCurrentSprites, drawCliffs, drawFallingWater, drawFoam } from './falls';
import { drawFrog, drawHangingMonkey, drawToucan } from './jungleAnimals';

const DAY = {
  sky: { top: '#8FE3D9', bottom: '#F5FFCF' },
  canopy: { top: '#9BDDA3', bottom: '#5FB894' },
  cliff: { top: '#A3C4AD', bottom: '#5C948A' },
  fall: { top: '#C9F7FF', middle: '#6FD3F0', bottom: '#C9F7FF' },
  lagoon: { top: '#7FEBDB', bottom: '#17A3A8' },
  moss: { top: '#7FCB5C', bottom: '#2F8A52' },
  foam: WHITE,
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#0C2452', bottom: '#2A7FA3' },
  canopy: { top: '#24708A', bottom: '#185270' },
  cliff: { top: '#4F86AD', bottom: '#24527A' },
  fall: { top: '#7FC4F0', middle: '#2F94D9', bottom: '#6FF0F0' },
  lagoon: { top: '#35C9D9', bottom: '#0F4F85' },
  moss: { top: '#27857A', bottom: '#12454F' },
  foam: '#BFFAFF',
  light: '#7FB8E6',
};

const DEEP_FOLIAGE = { top: '#2FA366', bottom: '#11604F' };

function drawUndergrowth(): Shape[] {
  return [
    drawFoliage(GREEN_FOLIAGE, [
      { x: 142, y: 42, scale: 0.75 },
      { x: 96, y: 62, scale: 0.7 },
      { x: 104, y: 188, scale: 0.8 },
    ]),
    fillPath('M-4 230Q8 120 -2 10H14Q22 120 16 230Z', createSideLitGradient('#7F583D', '#4F352B')),
    drawVines('#3FB06B', [
      { x: 74, y: 8, scale: 0.9 },
      { x: 104, y: -14, scale: 0.8 },
    ]),
    drawFoliage(DEEP_FOLIAGE, [
      { x: 104, y: -4 },
      { x: 58, y: 6, scale: 1.2 },
      { x: 6, y: 18, scale: 1.4 },
      { x: 56, y: 196, scale: 1.1 },
      { x: 10, y: 190, scale: 1.2 },
    ]),
    drawTropicalLeaves(DEEP_FOLIAGE, [
      { x: 0, y: 250, rotate: 8, scale: 1.3 },
      { x: -2, y: 274, rotate: 74 },
    ]),
    drawTropicalLeaves(GREEN_FOLIAGE, [{ x: 2, y: 256, rotate: 40, scale: 1.15 }]),
    drawBlossom({ x: 16, y: 244, scale: 2.6 }, '#FF5C7F'),
    drawBlossom({ x: 54, y: 188, scale: 1.7 }, '#FF9A3D', '#FFF2BF'),
  ];
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const canopy = Array.from({ length: 8 }, (_, index) => ({
    x: index * 56,
    y: 58 + Math.abs(index - 3.5) * 7,
    scale: 1.6,
  }));
  return {
    sky: [
      drawSky(palette.sky, 120, isNight),
      isNight ? drawFullMoon({ x: 195, y: 24, scale: 0.85 }) : drawSun({ x: 195, y: 24, r: 14 }),
    ],
    far: [
      drawFoliage(palette.canopy, canopy),
      ...drawCliffs(palette.cliff),
      fillPath(
        'M96 0h26L76 196H22ZM262 0h18L330 196H290ZM292 0h10L376 180H354Z',
        createFadeGradient(palette.foam, 0.3, 0),
      ),
      drawWater(194, 240, palette.lagoon),
      ...drawFallingWater(palette.fall),
    ],
    ground: [
      isNight
        ? drawGlow({ x: 195, y: 130, r: 74, ry: 110 }, '#5CE1FF', 0.3)
        : drawRainbow(
            { x: 195, y: 196, r: 52 },
            ['#FF8A96', '#FFE680', '#8FF5AD', '#A3B0FF'],
            0.55,
          ),
      ...drawFoam(palette.foam),
      drawLawn(236, palette.moss),
    ],
    near: [
      applyLight(palette.light, [
        strokePath('M8 70Q46 112 70 16', '#4F8F45', 2.4),
        ...addMirrorImage(drawUndergrowth(), 195),
        drawHangingMonkey({ x: 44, y: 81 }),
        drawToucan({ x: 358, y: 128 }),
        drawFrog({ x: 195, y: 224 }),
      ]),
      showAtNight(
        isNight,
        createFireflySprites('#9BFFB8').flatMap(sprite => sprite.shapes),
      ),
    ],
    ambient: { inFrontOf: 'far', sprites: createCurrentSprites() },
  };
}

export const waterfall = definePlace({ day: DAY, night: NIGHT, drawLayers });

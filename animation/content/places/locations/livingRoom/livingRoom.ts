import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { createFlameSprites, drawFirewood } from '../../scenery/fire';
import { drawStringLights } from '../../scenery/garlands';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawGlow, fillBand, WHITE } from '../../scenery/primitives';
import { repeatSegment } from '../../scenery/repetition';
import { drawPaving } from '../../scenery/street';
import { drawFireplace, drawLandscapePainting, drawSleepingCat } from './fireplace';
import { drawArmchair, drawBookcase, drawGardenWindow, drawRug } from './furniture';

const DAY = {
  wall: { top: '#A3A3DB', bottom: '#DDD3EE' },
  sky: { top: '#6FC0F5', bottom: '#E6F7FF' },
  floor: { top: '#C98F5F', bottom: '#E3B27F' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  wall: { top: '#35285F', bottom: '#9A6490' },
  sky: { top: '#0F1245', bottom: '#3F3A9A' },
  floor: { top: '#94605A', bottom: '#63404F' },
  light: '#E3B8BF',
};

function drawWainscot(): Shape[] {
  return [
    fillBand(164, 210, { top: '#FFF6E8', bottom: '#E6D3BF' }),
    strokePath(
      `M0 168H390M0 203H390${repeatSegment('h28v22h-28z', { x: 6, y: 175, count: 11, stepX: 36 })}`,
      '#C9AD94',
      1,
    ),
  ];
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      fillBand(0, 166, palette.wall),
      fillPath(
        repeatSegment('h10v166h-10z', { x: 0, y: 0, count: 20, stepX: 20 }),
        palette.light,
        0.09,
      ),
    ],
    far: [
      drawGardenWindow(palette.sky, palette.light, isNight),
      applyLight(palette.light, [...drawWainscot(), drawLandscapePainting({ x: 195, y: 62 })]),
      ...addMirrorImage(
        [
          drawStringLights(
            { start: { x: 0, y: 6 }, end: { x: 195, y: 6 }, sag: 16, count: 9 },
            isNight,
          ),
        ],
        195,
      ),
    ],
    ground: [drawPaving(209, palette.floor, '#6B3F2E'), applyLight(palette.light, drawRug())],
    near: [
      applyLight(palette.light, [
        ...drawFireplace(),
        drawBookcase({ x: 324, y: 218 }),
        drawArmchair({ x: 38, y: 236 }),
        drawSleepingCat({ x: 38, y: 209 }),
      ]),
      showAtNight(isNight, [
        drawGlow({ x: 195, y: 212, r: 130, ry: 64 }, '#FFA53D', 0.55),
        ...[158, 166, 230].map(x => drawGlow({ x, y: 114, r: 14 }, '#FFE9A8', 0.9)),
      ]),
      drawGlow({ x: 195, y: 194, r: 38 }, '#FFB04D', 0.8),
      drawFirewood({ x: 195, y: 206, scale: 0.9 }),
    ],
    ambient: { inFrontOf: 'near', sprites: createFlameSprites({ x: 195, y: 204 }, 0.88) },
  };
}

export const livingRoom = definePlace({ day: DAY, night: NIGHT, drawLayers });

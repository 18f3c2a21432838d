import { definePlace, PLACE_BOUNDS, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawRocks } from '../../scenery/meadow';
import { createFadeGradient, drawGlow, fillBand, WHITE } from '../../scenery/primitives';
import { scatterShapes } from '../../scenery/repetition';
import { drawBrainCorals, drawBranchCorals, drawClam, drawKelp, drawTubeSponges } from './corals';
import { createJellyfishSprites, createSwimmerSprites } from './reefSprites';
import { drawClownfish, drawFishSchool } from './seaLife';

const DAY = {
  water: { top: '#6FEBE6', middle: '#1FAED9', bottom: '#1678C2' },
  distantReef: '#1B86C4',
  rock: { top: '#5F7FD1', bottom: '#3A4FA3' },
  seabed: { top: '#8FD6D1', middle: '#E3E6BF', bottom: '#F0D9A3' },
  rayOpacity: 0.4,
  light: WHITE,
};

const NIGHT: typeof DAY = {
  water: { top: '#16308A', middle: '#3558BF', bottom: '#1F2F85' },
  distantReef: '#23338F',
  rock: { top: '#4545A8', bottom: '#282870' },
  seabed: { top: '#2F3F94', middle: '#5060B0', bottom: '#4A4A9A' },
  rayOpacity: 0.12,
  light: '#A3B5F5',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      fillBand(0, 226, palette.water),
      fillPath(
        'M120 0h22L70 200H14ZM166 0h14L164 210H124ZM200 0h26L262 210H196ZM250 0h14L360 190H316Z',
        createFadeGradient(WHITE, palette.rayOpacity, 0),
      ),
      fillPath(`M0 0V7q16 8 32.5 0${'t32.5 0'.repeat(11)}V0Z`, WHITE, palette.rayOpacity),
      showAtNight(isNight, [
        scatterShapes({ ...PLACE_BOUNDS, height: 190, count: 46 }, ({ x, y, variation }) =>
          drawGlow({ x, y, r: 1.5 + variation * 3 }, '#9BFFF0', 1),
        ),
      ]),
    ],
    far: [
      drawKelp(palette.distantReef, [
        { x: 74, y: 204 },
        { x: 178, y: 214, scale: 0.8 },
        { x: 316, y: 200, scaleX: -1 },
      ]),
      drawBranchCorals('#9A8AE8', [
        { x: 204, y: 200, scale: 0.8 },
        { x: 110, y: 186, scale: 0.65 },
        { x: 288, y: 186, scale: 0.6 },
      ]),
      drawFishSchool({ x: 150, y: 92, width: 90, height: 34, count: 8 }, palette.distantReef),
      fillPath(
        'M0 170Q40 150 84 184Q130 174 160 198Q220 186 260 194Q330 150 390 164V226H0Z',
        palette.distantReef,
      ),
    ],
    ground: [
      fillPath('M0 216Q100 204 200 214T390 210V280H0Z', palette.seabed),
      scatterShapes({ x: -10, y: 224, width: 390, height: 54, count: 20 }, ({ x, y }) =>
        strokePath(`M${x} ${y}q7 -3 14 0t14 0`, WHITE, 1.3, palette.rayOpacity),
      ),
    ],
    near: [
      applyLight(palette.light, [
        drawKelp({ top: '#7FEB9A', bottom: '#159A80' }, [
          { x: 8, y: 200, scale: 1.3 },
          { x: 24, y: 200, scaleX: -1 },
          { x: 382, y: 204, scale: 1.3 },
        ]),
      ]),
      showAtNight(isNight, [
        drawGlow({ x: 38, y: 170, r: 60 }, '#FF6FA8', 0.5),
        drawGlow({ x: 356, y: 180, r: 60 }, '#B77FFF', 0.55),
      ]),
      drawBranchCorals('#FF6F91', [{ x: 38, y: 198, scale: 1.1 }]),
      drawTubeSponges({ top: '#D6A3FF', bottom: '#8250DB' }, { x: 356, y: 206, scale: 1.7 }),
      drawRocks(palette.rock, [
        { x: 22, y: 228, scale: 2.8 },
        { x: 62, y: 230, scale: 1.3 },
        { x: 370, y: 232, scale: 2.6 },
        { x: 330, y: 230, scale: 1.1 },
      ]),
      drawTubeSponges({ top: '#FFE36B', bottom: '#FF9A3D' }, { x: 16, y: 244, scale: 1.15 }),
      drawBranchCorals('#FF9A4D', [{ x: 378, y: 238, scale: 0.75 }]),
      drawBrainCorals({ top: '#7FF5D1', bottom: '#25B5A8' }, [{ x: 44, y: 246, scale: 0.9 }]),
      drawBrainCorals({ top: '#FFA3C9', bottom: '#E8559A' }, [
        { x: 348, y: 238, scale: 0.85 },
        { x: 8, y: 262, scale: 0.9 },
      ]),
      drawClam({ x: 195, y: 230, scale: 0.9 }),
      applyLight(palette.light, [
        drawClownfish([
          { x: 352, y: 118, scaleX: -1, scale: 1.15 },
          { x: 52, y: 124, scale: 0.75 },
          { x: 197, y: 134, scale: 0.7 },
        ]),
      ]),
    ],
    ambient: {
      inFrontOf: 'near',
      sprites: isNight ? createJellyfishSprites() : createSwimmerSprites(),
    },
  };
}

export const coralReef = definePlace({ day: DAY, night: NIGHT, drawLayers });

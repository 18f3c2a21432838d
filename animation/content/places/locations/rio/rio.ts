import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { createFireworkSprites } from '../../scenery/fireworks';
import { applyLight } from '../../scenery/lighting';
import { drawPalm } from '../../scenery/palm';
import { LAMPLIGHT, SHADOW, WHITE } from '../../scenery/primitives';
import { cycleColor, drawSeries, getVariation, groupShapes } from '../../scenery/repetition';
import { DAY_CLOUD, drawClouds, drawSky } from '../../scenery/sky';
import { drawFoliage } from '../../scenery/trees';
import { drawWater } from '../../scenery/water';
import {
  createCableCarSprite,
  drawHangGlider,
  drawRedeemerStatue,
  drawSoccerBall,
  drawWaveMosaic,
} from './landmarks';

const DAY = {
  sky: { top: '#14A5E0', middle: '#7FE0EB', bottom: '#FFF7BF' },
  ridge: { top: '#6FC7C0', bottom: '#B0E8D0' },
  corcovado: { top: '#5F9A96', middle: '#35A873', bottom: '#6FCF80' },
  sugarloaf: { top: '#A08F9E', middle: '#6F9A8F', bottom: '#3FAE78' },
  forest: { top: '#5FCB78', bottom: '#23956B' },
  bay: { top: '#12AFC9', bottom: '#6FEBD6' },
  sand: '#FFE6A8',
  lightStone: { top: '#FFF9EE', bottom: '#EBE0D3' },
  darkStone: '#BDB8C4',
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#10164F', middle: '#3F30A3', bottom: '#DB66B0' },
  ridge: { top: '#5F42A3', bottom: '#8A4CA8' },
  corcovado: { top: '#6A8AC2', middle: '#2F5A8F', bottom: '#2C4580' },
  sugarloaf: { top: '#7566B8', middle: '#444F99', bottom: '#2C4580' },
  forest: { top: '#2F6F94', bottom: '#214275' },
  bay: { top: '#45389E', bottom: '#3A7FC4' },
  sand: '#9A80A8',
  lightStone: { top: '#A398CF', bottom: '#7469AD' },
  darkStone: '#615899',
  light: '#A39CE3',
};

const FIREWORKS = [
  { x: 122, y: 50, color: '#5CF59B', scale: 0.8 },
  { x: 272, y: 38, color: '#FFE14D', scale: 1 },
  { x: 346, y: 42, color: '#FF7AC8', scale: 0.75 },
];
const HOUSE_COLORS = ['#FF8A70', '#FFD95C', '#FFF6E6', '#5CC8F5', '#FF9EC9', '#B79BF5'];

function drawHillsideHouses(light: string, isNight: boolean): Shape {
  return drawSeries(4, row =>
    drawSeries(4 + row * 4, column => {
      const x = 171 - row * 24 + column * 12;
      const y = 146 + row * 9 + Math.round(getVariation(column + row * 9) * 5);
      return [
        applyLight(light, [
          fillPath(`M${x} ${y}h11v13h-11z`, cycleColor(HOUSE_COLORS, column + row * 5)),
          strokePath(`M${x} ${y}h11`, '#C25440', 1.4),
        ]),
        fillPath(
          `M${x + 2} ${y + 3}h2.4v3h-2.4zm4.6 0h2.4v3h-2.4z`,
          isNight ? LAMPLIGHT : '#4A5580',
        ),
      ];
    }),
  );
}

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  return {
    sky: [
      drawSky(palette.sky, 188, isNight),
      groupShapes(
        isNight
          ? []
          : [
              drawClouds(DAY_CLOUD, [
                { x: 150, y: 92, scale: 0.8 },
                { x: 346, y: 50, scale: 0.75 },
              ]),
              drawHangGlider({ x: 274, y: 36, rotate: -8 }),
            ],
      ),
    ],
    far: [
      fillPath(
        'M0 188V128Q20 100 40 126Q62 104 90 140L270 150Q330 130 390 160V188Z',
        palette.ridge,
      ),
      fillPath(
        'M250 188Q268 128 292 130Q312 132 324 160C332 110 342 76 360 76C382 78 390 130 400 188Z',
        palette.sugarloaf,
      ),
      fillPath('M360 76C382 78 390 130 400 188H368Q376 120 360 76Z', SHADOW, 0.12),
      strokePath('M288 130Q330 98 358 75', isNight ? '#A99AE0' : '#33304F', 0.7),
      fillPath(
        'M60 188Q150 160 172 98Q180 68 195 66Q208 66 212 92Q222 156 296 188Z',
        palette.corcovado,
      ),
      fillPath('M197 66Q208 66 212 92Q222 156 296 188H226Q196 130 197 66Z', SHADOW, 0.13),
      drawFoliage(palette.forest, [
        { x: 183, y: 112, scale: 0.4 },
        { x: 206, y: 126, scale: 0.5 },
        { x: 174, y: 136, scale: 0.6 },
        { x: 198, y: 146, scale: 0.7 },
        { x: 344, y: 178, scale: 0.7 },
        { x: 378, y: 174, scale: 0.85 },
      ]),
      drawRedeemerStatue({ x: 195, y: 66, scale: 1.1 }, isNight),
      drawHillsideHouses(palette.light, isNight),
      drawWater(186, 216, palette.bay),
    ],
    ground: [
      strokePath('M0 204Q195 218 390 204', palette.light, 5, 0.85),
      fillPath('M0 204Q195 218 390 204V228H0Z', palette.sand),
      drawWaveMosaic(palette.lightStone, palette.darkStone),
    ],
    near: [
      applyLight(palette.light, [
        drawPalm({ x: 44, y: 220, scale: 0.5, scaleX: -1 }),
        drawPalm({ x: 10, y: 224, scale: 0.8 }),
        drawSoccerBall({ x: 346, y: 216, scale: 0.95 }),
      ]),
    ],
    ambient: {
      inFrontOf: 'near',
      sprites: [createCableCarSprite(isNight), ...createFireworkSprites(isNight ? FIREWORKS : [])],
    },
  };
}

export const rio = definePlace({ day: DAY, night: NIGHT, drawLayers });

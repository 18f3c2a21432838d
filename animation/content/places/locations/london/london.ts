import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import { drawSkyline } from '../../scenery/buildings';
import { showAtNight } from '../../scenery/lighting';
import { createParticleSprites } from '../../scenery/particles';
import { createSideLitGradient, drawGlow, WHITE } from '../../scenery/primitives';
import { copyShapes, groupShapes } from '../../scenery/repetition';
import { drawClouds, drawFullMoon, drawSky } from '../../scenery/sky';
import { drawPaving } from '../../scenery/street';
import { drawReflection } from '../../scenery/water';
import { drawDoubleDeckerBus, drawPhoneBox } from './streetProps';
import { drawBigBen, drawLondonEye, drawParliament } from './westminster';

const DAY = {
  sky: { top: '#7F9DBF', middle: '#BBD0DE', bottom: '#F3EBDD' },
  cloud: { top: '#F1F5FA', bottom: '#AEC0D6' },
  skyline: '#B0BED0',
  wheel: '#F7FAFF',
  westminster: {
    stone: createSideLitGradient('#F7DFA8', '#CBA06A'),
    palace: { top: '#E3CBA2', bottom: '#C2A888' },
    roof: '#56688A',
    carving: '#94734F',
  },
  paving: { top: '#B8C3D3', bottom: '#7F8CA8' },
  light: WHITE,
};

const NIGHT: typeof DAY = {
  sky: { top: '#101C42', middle: '#2F4F85', bottom: '#8A9CC9' },
  cloud: { top: '#3A4E7A', bottom: '#1F2F55' },
  skyline: '#465A8F',
  wheel: '#FF8AD0',
  westminster: {
    stone: createSideLitGradient('#F0BE6E', '#A8704A'),
    palace: { top: '#6B5560', bottom: '#B07F55' },
    roof: '#34426E',
    carving: '#5A3D3E',
  },
  paving: { top: '#56659A', bottom: '#28325C' },
  light: '#8FA3D6',
};

function drawLayers(palette: typeof DAY, isNight: boolean): PlaceLayers {
  const puddle = [
    fillPath(
      'M-30 0Q-32 -5 -12 -5Q4 -8 20 -4Q36 -3 30 2Q14 7 -6 4Q-26 6 -30 0Z',
      palette.light,
      0.28,
    ),
    strokePath('M-9 0A9 2 0 1 0 -9 -.1M-4 0A4 .8 0 1 0 -4 -.1', palette.light, 0.6, 0.7),
  ];
  const raindrop = strokePath('M0 -6V6', WHITE, 0.9, 0.5);
  return {
    sky: [
      drawSky(palette.sky, 214, isNight),
      showAtNight(isNight, [
        drawFullMoon({ x: 130, y: 34, scale: 0.8 }),
        drawGlow({ x: 338, y: 104, r: 84 }, palette.wheel, 0.35),
      ]),
      drawClouds(palette.cloud, [
        { x: 30, y: 44, scale: 1.4 },
        { x: 112, y: 58, scale: 0.9 },
        { x: 272, y: 40, scale: 1.1 },
        { x: 368, y: 28, scale: 1.2 },
      ]),
    ],
    far: [
      drawLondonEye(palette.wheel),
      drawSkyline({ baseY: 212, maxHeight: 58 }, palette.skyline, isNight),
      drawParliament(palette.westminster, isNight),
      drawBigBen(palette.westminster, isNight),
    ],
    ground: [
      drawPaving(211, palette.paving, palette.light),
      groupShapes([drawReflection({ x: 195, y: 215, width: 36, height: 44 }, '#F7D48F')], 0.7),
      copyShapes(puddle, [
        { x: 196, y: 266 },
        { x: 74, y: 232, scale: 0.6 },
      ]),
    ],
    near: [
      drawPhoneBox({ x: 32, y: 244 }, isNight),
      drawDoubleDeckerBus({ x: 366, y: 230 }, isNight),
    ],
    ambient: {
      inFrontOf: 'near',
      sprites: createParticleSprites({ type: 'fall', periodMs: 1500, count: 32 }, [raindrop]),
    },
  };
}

export const london = definePlace({ day: DAY, night: NIGHT, drawLayers });

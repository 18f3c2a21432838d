import { definePlace, type PlaceLayers } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage } from '../../../../engine/shapes/transforms';
import { drawBulb } from '../../scenery/garlands';
import { drawGlow, fillBand, fillCircle, SHADOW } from '../../scenery/primitives';
import {
  cycleColor,
  getVariation,
  repeatSegment,
  repeatShapes,
  scatterShapes,
} from '../../scenery/repetition';
import { drawPaving } from '../../scenery/street';
import {
  drawDrumKit,
  drawElectricGuitar,
  drawMicrophoneStand,
  drawSpeakerStack,
} from './stageGear';
import { createSpotlightSprites, drawLightingRig, drawMirrorBall } from './stageLights';

const DAY = {
  backdrop: { top: '#160A3A', middle: '#5520A0', bottom: '#9A2FB0' },
  stage: { top: '#4F2F8A', bottom: '#1A1038' },
  curtain: { top: '#6B1040', bottom: '#C22A5C' },
};

function drawEqualizer(): Shape {
  const stops = [
    { offset: 0, color: '#FFE14D' },
    { offset: 0.45, color: '#FF5CC4' },
    { offset: 1, color: '#4F8FFF' },
  ];
  const bars = Array.from({ length: 19 }, (_, index) => {
    const count = Math.round(11 - Math.abs(index - 9) * 0.7 + getVariation(index) * 5);
    return repeatSegment('h11v-5h-11z', { x: 63.5 + index * 14, y: 196, count, stepY: -7.5 });
  });
  return fillPath(
    bars.join(''),
    { type: 'linear', x1: 0, y1: 84, x2: 0, y2: 196, isUserSpace: true, stops },
    0.6,
  );
}

function drawLayers(palette: typeof DAY): PlaceLayers {
  const curtain = [
    fillPath('M0 0H56Q50 70 14 110L20 212H0Z', palette.curtain),
    strokePath('M14 0Q14 60 4 106M28 0Q28 64 8 108M42 0Q40 66 11 108', SHADOW, 3, 0.25),
  ];
  return {
    sky: [
      fillBand(0, 212, palette.backdrop),
      drawGlow({ x: 195, y: 140, r: 190, ry: 120 }, '#E04FD9', 0.5),
      scatterShapes(
        { x: 50, y: 22, width: 290, height: 90, count: 36 },
        ({ x, y, index, variation }) =>
          fillCircle(
            { x, y, r: 0.8 + variation * 1.6 },
            cycleColor(['#FF9ADB', '#8FE6FF', '#FFE9A8'], index),
            0.55,
          ),
      ),
    ],
    far: [drawEqualizer(), ...addMirrorImage(curtain, 195)],
    ground: [
      drawPaving(210, palette.stage, '#A88FF0'),
      fillPath('M136 200H254L260 216H130Z', { top: '#3D2F7A', bottom: '#1F1A3D' }),
      strokePath('M131 216H259', '#5FE6FF', 1.6),
      drawGlow({ x: 122, y: 258, r: 84, ry: 22 }, '#FF8AD6', 0.9),
      drawGlow({ x: 268, y: 258, r: 84, ry: 22 }, '#7FE0FF', 0.9),
      drawDrumKit({ x: 195, y: 205, scale: 0.95 }),
    ],
    near: [
      ...addMirrorImage([drawSpeakerStack({ x: 32, y: 226 })], 195),
      drawElectricGuitar({ x: 56, y: 246, rotate: -10 }),
      drawMicrophoneStand({ x: 330, y: 246 }),
      ...drawLightingRig(),
      drawMirrorBall({ x: 195, y: 46 }),
      repeatShapes({ count: 13, stepX: 30 }, [drawBulb({ x: 15, y: 276 }, true)]),
    ],
    ambient: { inFrontOf: 'ground', sprites: createSpotlightSprites() },
  };
}

export const concert = definePlace({ day: DAY, drawLayers });

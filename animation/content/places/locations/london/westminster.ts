import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Gradient, Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawWindows, traceArch } from '../../scenery/buildings';
import { showAtNight } from '../../scenery/lighting';
import { drawGlow, fillCircle, fillEllipse, LAMPLIGHT } from '../../scenery/primitives';
import { groupShapes, repeatRadially, repeatSegment, repeatShapes } from '../../scenery/repetition';

interface WestminsterColors {
  stone: Gradient;
  palace: ColorRamp;
  roof: string;
  carving: string;
}

function drawClockFace(isNight: boolean): Shape {
  return transformShapes({ x: 195, y: 76 }, [
    showAtNight(isNight, [drawGlow({ x: 0, y: 0, r: 44 }, LAMPLIGHT, 0.75)]),
    fillCircle({ x: 0, y: 0, r: 16 }, '#C98F2E'),
    fillCircle({ x: 0, y: 0, r: 14 }, isNight ? '#FFF6CF' : '#FFFDF5'),
    repeatRadially(12, [strokePath('M0 -12v2', '#33304F', 1)]),
    strokePath('M-5 -4L0 0L7 -6.5', '#33304F', 1.6),
  ]);
}

export function drawBigBen(colors: WestminsterColors, isNight: boolean): Shape {
  return groupShapes([
    fillPath(
      'M178 46Q186 38 187 28H186Q193 18 195 3Q197 18 204 28H203Q204 38 212 46Z',
      colors.roof,
    ),
    fillPath(
      'M178 212V101L174 96V56L175.5 44L178 55V45H212V55L214.5 44L216 56V96L212 101V212ZM187 27H203V33H187Z',
      colors.stone,
    ),
    strokePath(
      'M175 57H215M175 95H215M178 102H212M178 138H212M178 174H212',
      colors.carving,
      1.4,
      0.6,
    ),
    repeatShapes({ count: 3, stepY: 36 }, [
      strokePath(
        repeatSegment('v25', { x: 184.5, y: 108, count: 4, stepX: 7 }),
        colors.carving,
        1.8,
        0.55,
      ),
    ]),
    fillPath(
      repeatSegment(traceArch(3.4, 7), { x: 181.3, y: 55, count: 5, stepX: 6 }),
      isNight ? '#9BF5C4' : colors.carving,
    ),
    drawClockFace(isNight),
  ]);
}

export function drawParliament(colors: WestminsterColors, isNight: boolean): Shape {
  return groupShapes([
    fillPath('M0 160L6 148H172L180 160Z', colors.roof),
    fillPath(
      `M0 212V160H180V212Z${repeatSegment('v-12l2 -9l2 9v12z', { x: 66, y: 160, count: 7, stepX: 16 })}M14 160V96L17 80L20 96H32L35 88L38 96H50L53 80L56 96V160Z`,
      colors.palace,
    ),
    drawWindows(
      {
        outline: traceArch(6, 18),
        x: 21,
        y: 122,
        columnCount: 3,
        rowCount: 2,
        stepX: 11,
        stepY: 26,
      },
      colors.carving,
      isNight,
    ),
    drawWindows(
      {
        outline: traceArch(3.5, 11),
        x: 4,
        y: 178,
        columnCount: 22,
        rowCount: 2,
        stepX: 8,
        stepY: 18,
      },
      colors.carving,
      isNight,
    ),
  ]);
}

export function drawLondonEye(color: string): Shape {
  const spoke = [
    strokePath('M0 0V-52', color, 0.5),
    fillEllipse({ x: 0, y: -57, rx: 3.8, ry: 2.4 }, color),
  ];
  return transformShapes({ x: 338, y: 104 }, [
    { type: 'circle', r: 53, stroke: color, strokeWidth: 1.8 },
    { type: 'circle', r: 48, stroke: color, strokeWidth: 0.7 },
    repeatRadially(20, spoke),
    strokePath('M-18 104L0 0L24 104', color, 2.6),
    fillCircle({ x: 0, y: 0, r: 4 }, color),
  ]);
}

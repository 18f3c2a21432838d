import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Gradient, Point, Shape } from '../../../../engine/shapes/shape';
import { drawWindows } from '../../scenery/buildings';
import { showAtNight } from '../../scenery/lighting';
import { createSideLitGradient, drawGlow, LAMPLIGHT, WHITE } from '../../scenery/primitives';
import { groupShapes } from '../../scenery/repetition';

interface TowerColors {
  stone: Gradient;
  brick: Gradient;
  steel: Gradient;
  glass: string;
}

const BASE_Y = 192;

function drawWindowColumns(
  { x, y, width }: Point & { width: number },
  glassColor: string,
  isNight: boolean,
): Shape {
  const grid = { outline: 'h2.6v5h-2.6z', x: x + 3.5, y: y + 5, stepX: 5.5, stepY: 8 };
  return drawWindows(
    {
      ...grid,
      columnCount: Math.floor((width - 3) / 5.5),
      rowCount: Math.floor((BASE_Y - y - 5) / 8),
    },
    glassColor,
    isNight,
  );
}

function drawEmpireStateBuilding(colors: TowerColors, isNight: boolean): Shape[] {
  return [
    fillPath(
      'M170 192V160H176V132H179.5V72H184V58H188V48H192L193 30H194.3L195 6L195.7 30H197L198 48H202V58H206V72H210.5V132H214V160H220V192Z',
      colors.stone,
    ),
    showAtNight(isNight, [
      drawGlow({ x: 195, y: 50, r: 38 }, '#FF7AC8', 0.55),
      fillPath('M184 72V58H188V48H192L193 30H197L198 48H202V58H206V72Z', {
        top: WHITE,
        middle: '#FFB0E0',
        bottom: '#A86BF0',
      }),
    ]),
    strokePath('M189 62v8M193 52v18M197 52v18M201 62v8', colors.glass, 1.2, 0.7),
    drawWindowColumns({ x: 179.2, y: 72, width: 31 }, colors.glass, isNight),
  ];
}

function drawChryslerBuilding(colors: TowerColors, isNight: boolean): Shape[] {
  return [
    fillPath(
      'M335 96Q336 74 345 60L348 34L351 60Q360 74 361 96Z',
      isNight ? { top: WHITE, bottom: LAMPLIGHT } : createSideLitGradient('#F4F8FF', '#93A8CC'),
    ),
    strokePath(
      'M337 95Q348 72 359 95M339 83Q348 65 357 83M342 72Q348 58 354 72',
      colors.glass,
      1.2,
    ),
    fillPath('M331 192V126H335V95H361V126H365V192Z', colors.stone),
    drawWindowColumns({ x: 335, y: 95, width: 26 }, colors.glass, isNight),
  ];
}

export function drawSkyscrapers(colors: TowerColors, isNight: boolean): Shape {
  const towers = [
    { x: 78, y: 138, width: 26, fill: colors.brick },
    { x: 106, y: 104, width: 32, fill: colors.steel },
    { x: 141, y: 128, width: 26, fill: colors.brick },
    { x: 222, y: 116, width: 32, fill: colors.steel },
    { x: 257, y: 134, width: 32, fill: colors.brick },
    { x: 295, y: 112, width: 32, fill: colors.steel },
    { x: 366, y: 122, width: 26, fill: colors.brick },
  ];
  return groupShapes([
    fillPath('M373 122v-15l6 -5l6 5v15h-2v-4h-8v4z', colors.brick),
    ...towers.flatMap(tower => [
      fillPath(`M${tower.x} ${BASE_Y}V${tower.y}h${tower.width}V${BASE_Y}z`, tower.fill),
      groupShapes([drawWindowColumns(tower, isNight ? colors.glass : WHITE, isNight)], 0.55),
    ]),
    ...drawEmpireStateBuilding(colors, isNight),
    ...drawChryslerBuilding(colors, isNight),
  ]);
}

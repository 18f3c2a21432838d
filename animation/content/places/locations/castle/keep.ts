import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Point, Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { traceArch } from '../../scenery/buildings';
import { applyLight } from '../../scenery/lighting';
import { createSideLitGradient, fillCircle, LAMPLIGHT } from '../../scenery/primitives';
import { copyShapes, groupShapes, repeatSegment, scatterShapes } from '../../scenery/repetition';
import { drawSparkle } from '../../scenery/sky';

const STONE = createSideLitGradient('#FFF6F0', '#CDB8DB');
const SLATE = createSideLitGradient('#8A7FF5', '#4A3FB0');
const MORTAR_COLOR = '#A891C2';

/** `y` is the top of the wall. */
interface Tower extends Point {
  radius: number;
}

const BASE_Y = 190;
const REAR_TOWERS = [
  { x: 164, y: 72, radius: 9 },
  { x: 227, y: 66, radius: 9 },
  { x: 195, y: 56, radius: 14 },
  { x: 126, y: 112, radius: 13 },
  { x: 264, y: 112, radius: 13 },
];
const CORNER_TOWERS = [
  { x: 40, y: 116, radius: 19 },
  { x: 350, y: 116, radius: 19 },
];

function drawTower({ x, y, radius }: Tower, light: string, isNight: boolean): Shape {
  const eave = radius + 5;
  const tipY = -radius * 2.7;
  const windowOutline = traceArch(radius * 0.5, radius);
  return transformShapes({ x, y }, [
    applyLight(light, [
      fillPath(`M${-radius} ${BASE_Y - y}V11l-3 -4V0H${radius + 3}V7l-3 4V${BASE_Y - y}Z`, STONE),
      strokePath(
        `M${-radius} 11H${radius}M${2 - radius} 40h5m-2 4h6M${radius - 7} 62h5`,
        MORTAR_COLOR,
        1.2,
        0.7,
      ),
      strokePath(`M0 ${tipY}v-12`, '#E8B04A', 1.1),
      fillPath(`M.5 ${tipY - 12}q6 -1 14 3q-8 1 -14 4z`, '#FF5C8A'),
      fillPath(
        `M${-eave} 1Q${-radius / 2} ${-radius} 0 ${tipY}Q${radius / 2} ${-radius} ${eave} 1Q0 5 ${-eave} 1Z`,
        SLATE,
      ),
    ]),
    fillPath(`M${-radius / 4} ${16 + radius}${windowOutline}`, isNight ? LAMPLIGHT : '#5F4F9A'),
  ]);
}

function drawWalls(): Shape[] {
  const banner = [
    fillPath('M-5 0H5V20L0 16L-5 20Z', '#F0507F'),
    drawSparkle({ y: 8, scale: 0.7 }, '#FFE08A'),
  ];
  return [
    fillPath(
      `M40 190V152H350V190Z${repeatSegment('v-7h8v7z', { x: 58, y: 152, count: 20, stepX: 14 })}`,
      { top: '#F0E3F0', bottom: '#C4B0D6' },
    ),
    scatterShapes({ x: 60, y: 158, width: 264, height: 28, count: 26 }, ({ x, y }) =>
      strokePath(`M${x} ${y}h5`, MORTAR_COLOR, 2.6, 0.4),
    ),
    fillPath(
      `M166 190V118H224V190Z${repeatSegment('v-8h8v8z', { x: 166, y: 118, count: 5, stepX: 12.5 })}`,
      STONE,
    ),
    fillPath(`M177 190${traceArch(36, 44)}`, MORTAR_COLOR),
    copyShapes(banner, [
      { x: 175, y: 122 },
      { x: 215, y: 122 },
    ]),
  ];
}

export function drawKeep(light: string, isNight: boolean): Shape {
  return groupShapes([
    ...REAR_TOWERS.map(tower => drawTower(tower, light, isNight)),
    applyLight(light, drawWalls()),
    fillPath(
      `M181 190${traceArch(28, 40)}`,
      isNight ? { top: '#FFB04D', bottom: '#FFF2BF' } : { top: '#3D2F6B', bottom: '#6B549A' },
    ),
    strokePath('M188 153V172M195 151V172M202 153V172M183 160H207M181 167H209', '#8F5F45', 1.3),
    fillCircle({ x: 195, y: 131, r: 7 }, isNight ? LAMPLIGHT : '#7FC4F0'),
    strokePath('M188 131h14M195 124v14M190 126l10 10M200 126l-10 10', MORTAR_COLOR, 0.9),
    ...CORNER_TOWERS.map(tower => drawTower(tower, light, isNight)),
  ]);
}

import type { Shape } from '../../../../engine/shapes/shape';

const BAND_COLORS = ['#FF4D8B', '#FFC83D', '#22CF87', '#4DB8FF'];
const BAND_HEIGHT = 8;
const FRINGE_WIDTH = 6;

/** Paper bands from y = -12 to y = 22, each with a zigzag fringe. */
function drawBands(x: number, fringeCount: number): Shape[] {
  const fringe = `l${-FRINGE_WIDTH / 2} 3l${-FRINGE_WIDTH / 2} -3`.repeat(fringeCount);
  return BAND_COLORS.map((fill, index): Shape => ({
    type: 'path',
    d: `M${x} ${12 - index * BAND_HEIGHT}h${fringeCount * FRINGE_WIDTH}v${BAND_HEIGHT}${fringe}Z`,
    fill,
  }));
}

function drawLeg(x: number): Shape[] {
  return [
    { type: 'rect', x, y: 16, width: 13, height: 26, rx: 3, fill: '#8A63F5' },
    { type: 'rect', x, y: 36, width: 13, height: 8, rx: 2, fill: '#FFC83D' },
  ];
}

/** The halves of a paper donkey meet at x = 0, and the rope holds them at y = -12. */
export const PINATA_FRONT: Shape[] = [
  ...drawLeg(15),
  { type: 'path', d: 'M17 -34L15 -49L24 -37ZM24 -36L27 -49L32 -35Z', fill: '#FFC83D' },
  { type: 'rect', x: 14, y: -38, width: 18, height: 30, rx: 6, fill: '#FF4D8B' },
  { type: 'rect', x: 22, y: -33, width: 26, height: 16, rx: 7, fill: '#FF4D8B' },
  { type: 'rect', x: 38, y: -33, width: 11, height: 16, rx: 5, fill: '#FFF6E8' },
  { type: 'circle', cx: 27, cy: -29, r: 4, fill: '#FFFFFF' },
  { type: 'circle', cx: 28, cy: -29, r: 2.2, fill: '#35276B' },
  ...drawBands(0, 5),
];

export const PINATA_REAR: Shape[] = [
  ...drawLeg(-34),
  { type: 'path', d: 'M-35 -8Q-46 -6 -46 12', stroke: '#FFC83D', strokeWidth: 4 },
  { type: 'path', d: 'M-35 -8Q-41 0 -40 14', stroke: '#FF4D8B', strokeWidth: 3 },
  ...drawBands(-35.5, 6),
];

export const PINATA_RING: Shape[] = [
  { type: 'circle', cy: -14, r: 3.5, stroke: '#6B6480', strokeWidth: 2 },
];

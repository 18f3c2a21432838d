import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';

const STEEL_FILL = createVerticalGradient('#FFFFFF', '#B4B9CC');
const CUTLERY_FILL = createVerticalGradient('#AEB4CA', '#6F7590');
const HANDLE: Shape = { type: 'rect', x: -6, y: 6, width: 12, height: 42, rx: 6, fill: '#F2545B' };

export const FORK_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-12 -44V-24Q-12 -12 0 -12T12 -24V-44M0 -44V10',
    stroke: CUTLERY_FILL,
    strokeWidth: 7,
  },
  HANDLE,
];

export const SPOON_ART: Shape[] = [
  {
    type: 'path',
    d: 'M0 -48C20 -48 21 -18 4 -10V10H-4V-10C-21 -18 -20 -48 0 -48Z',
    fill: CUTLERY_FILL,
  },
  HANDLE,
];

/** The mouthpiece is at the left edge. */
export const PARTY_HORN_ART: Shape[] = [
  { type: 'path', d: 'M-46 0H-28', stroke: '#FFFFFF', strokeWidth: 8 },
  {
    type: 'path',
    d: 'M-26 0H28C46 0 46 -24 30 -24Q20 -24 22 -14',
    stroke: '#2FCB8A',
    strokeWidth: 14,
  },
  {
    type: 'path',
    d: 'M-18 5L-14 -5M0 5L4 -5M18 5L22 -5M37 -12L46 -14',
    stroke: '#FFE14D',
    strokeWidth: 5,
  },
];

/** Shows the lid from behind, so that the screen faces the avatar. */
export const LAPTOP_ART: Shape[] = [
  { type: 'rect', x: -48, y: 22, width: 84, height: 7, rx: 3.5, fill: '#8D92A8' },
  {
    type: 'path',
    d: 'M-16 -26H43Q49 -26 48 -20L39 21Q38 26 33 26H-26Q-31 26 -30 21L-22 -21Q-21 -26 -16 -26Z',
    fill: STEEL_FILL,
  },
  { type: 'circle', cx: 9, r: 7, fill: '#6C63FF' },
];

const WEIGHT_FILL = createVerticalGradient('#F0304F', '#9E1238');

export const DUMBBELL_ART: Shape[] = [
  { type: 'rect', x: -49, y: -6, width: 98, height: 12, rx: 6, fill: STEEL_FILL },
  ...[-43, 21].map((x): Shape => ({
    type: 'rect',
    x,
    y: -26,
    width: 22,
    height: 52,
    rx: 9,
    fill: WEIGHT_FILL,
  })),
];

function drawSpeaker(cx: number): Shape[] {
  return [
    { type: 'circle', cx, cy: 12, r: 16, fill: '#2B2547', stroke: '#FFE14D', strokeWidth: 3 },
    { type: 'circle', cx, cy: 12, r: 6, fill: STEEL_FILL },
  ];
}

export const BOOMBOX_ART: Shape[] = [
  { type: 'path', d: 'M-28 -20V-32H28V-20', stroke: '#C9CDDD', strokeWidth: 5 },
  {
    type: 'rect',
    x: -48,
    y: -22,
    width: 96,
    height: 58,
    rx: 10,
    fill: createVerticalGradient('#FF7AB8', '#D6338A'),
  },
  { type: 'rect', x: -38, y: -16, width: 76, height: 7, rx: 3.5, fill: '#B8F4FF' },
  ...[-24, 24].flatMap(drawSpeaker),
];

const BINDER_COLORS = ['#4DB8FF', '#FF5C7A', '#3DDC97', '#FF9F43', '#B07CFF'];

export const PAPERWORK_ART: Shape[] = BINDER_COLORS.map((fill, index) => ({
  type: 'group',
  transform: { x: index % 2 === 0 ? -4 : 4, y: 38 - index * 18, rotate: index % 2 === 0 ? -2 : 3 },
  children: [
    { type: 'rect', x: -38, y: -9, width: 76, height: 18, rx: 4, fill },
    { type: 'rect', x: -28, y: -5, width: 68, height: 10, rx: 2, fill: '#FFFFFF' },
    { type: 'path', d: 'M-22 0H34', stroke: '#C9CDDD', strokeWidth: 1.5 },
  ],
}));

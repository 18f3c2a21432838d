import type { Prop } from '../../../engine/clips/format/clip';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Point, Shape } from '../../../engine/shapes/shape';
import { type PetAct, createPetProp } from '../../pets/pet';
import { PONY, PONY_SADDLE } from '../../pets/pony';

export const LOOK_AT_RIDE = { prop: 'ride' };

/** A vehicle faces right, and its pivot is the point that carries the rider. */
export interface Vehicle {
  /** The y of the pivot without a rider. */
  parkedY: number;
  /** Where a hand pats the parked vehicle: `x` from the pivot, and `y` from the ground. */
  pettingPoint: Point;
  /** In the coordinates of the art. */
  bowPoint: Point;
  /** Only an animal performs `acts`. */
  createProp: (keyframes: Prop['keyframes'], acts: PetAct[]) => Prop;
}

const COMMON = {
  name: LOOK_AT_RIDE.prop,
  entrance: 'cut',
  exit: 'cut',
  rotatesWithBone: true,
} as const;

function drawWheel(cx: number, cy: number, r: number, color: string): Shape[] {
  return [
    { type: 'circle', cx, cy, r, fill: color },
    { type: 'circle', cx, cy, r: r * 0.55, fill: '#FFFFFF' },
    { type: 'circle', cx, cy, r: r * 0.22, fill: '#6B6480' },
  ];
}

const SCOOTER_ART: Shape[] = [
  ...drawWheel(-36, 37, 9, '#33264A'),
  ...drawWheel(37, 37, 9, '#33264A'),
  strokePath('M-36 35H16Q26 33 33 16M37 37L27 -32', '#1FA8F0', 5),
  strokePath('M-26 32.5H12', '#33264A', 2.5),
  strokePath('M17 -32H35', '#FF5C7A', 5.5),
];

const SKATEBOARD_ART: Shape[] = [
  strokePath('M-24 2V8M24 2V8', '#8F8B9E', 5),
  ...drawWheel(-24, 10, 6.5, '#FF3D7F'),
  ...drawWheel(24, 10, 6.5, '#FF3D7F'),
  strokePath('M-46 -6Q-41 1 -32 1H32Q41 1 46 -6', '#FFB559', 5),
  strokePath('M-46 -8Q-41 -1 -32 -1H32Q41 -1 46 -8', '#51408A', 3.2),
];

const BROOM_ART: Shape[] = [
  strokePath('M-20 0H36Q43 0 47 -4', '#8F5330', 3.6),
  fillPath(
    'M-18 -3C-28 -13 -40 -11 -49 -13L-45 -5L-50 0L-45 4L-48 12C-38 11 -28 13 -18 3Z',
    createVerticalGradient('#FFD566', '#F5912B'),
  ),
  strokePath('M-27 -4L-42 -7M-27 0H-43M-27 4L-41 7', '#D9731C', 0.8),
  strokePath('M-20 -4V4M-23.5 -6V6', '#F0384F', 2),
];

export const PONY_VEHICLE: Vehicle = {
  parkedY: -116,
  pettingPoint: { x: 150, y: -176 },
  bowPoint: { x: -27, y: 4 },
  createProp: (keyframes, acts) =>
    createPetProp(PONY, { ...COMMON, pivot: PONY_SADDLE, acts, keyframes }),
};

export const SCOOTER_VEHICLE: Vehicle = {
  parkedY: -28,
  pettingPoint: { x: 80, y: -166 },
  bowPoint: { x: 30, y: -12 },
  createProp: keyframes => ({
    ...COMMON,
    art: SCOOTER_ART,
    size: 200,
    pivot: { x: -0.08, y: 0.32 },
    keyframes,
  }),
};

export const SKATEBOARD_VEHICLE: Vehicle = {
  parkedY: -32,
  pettingPoint: { x: 76, y: -60 },
  bowPoint: { x: 0, y: -10 },
  createProp: keyframes => ({
    ...COMMON,
    art: SKATEBOARD_ART,
    size: 180,
    pivot: { x: 0, y: -0.02 },
    keyframes,
  }),
};

export const BROOM_VEHICLE: Vehicle = {
  parkedY: -120,
  pettingPoint: { x: 110, y: -134 },
  bowPoint: { x: 12, y: 0 },
  createProp: keyframes => ({
    ...COMMON,
    art: BROOM_ART,
    size: 290,
    pivot: { x: 0.04, y: 0 },
    keyframes,
  }),
};

export const VEHICLES: Record<string, Vehicle> = {
  gift_broom: BROOM_VEHICLE,
  gift_pony: PONY_VEHICLE,
  gift_scooter: SCOOTER_VEHICLE,
  gift_skateboard: SKATEBOARD_VEHICLE,
};

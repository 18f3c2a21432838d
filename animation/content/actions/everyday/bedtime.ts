import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createSlide } from '../../props/slide';
import { BED, NIGHTCAP } from './props/bedding';

const BED_X = 112;
const BED_SIZE = 260;
const OFFSTAGE_X = 490;

export const ON_RECEIVER_HEAD = targetReceiver('headTop', { y: 22 });
export const WORN_NIGHTCAP: Omit<Prop, 'keyframes'> = {
  art: NIGHTCAP,
  worn: { by: 'receiver' },
  size: 200,
  pivot: { x: 0, y: 0.24 },
  rotatesWithBone: true,
};

export const IN_BED: PoseSpec = {
  ...POSES.sit,
  lift: 16,
  torsoDegrees: -12,
  ...ARMS.limp,
  leadLeg: { hipDegrees: -88, kneeDegrees: 4 },
  rearLeg: { hipDegrees: -86, kneeDegrees: 4 },
};

/** Clears the footboard while the bed slides. */
export const ABOVE_BED: PoseSpec = { lift: 106, ...ARMS.wide, ...LEGS.tucked };

/** A quilt of `QUILT_SIZE` at `ON_BED` covers a receiver who is `IN_BED`. */
export const QUILT_SIZE = 226;
export const ON_BED = targetWorld(BED_X, -72);
export const QUILT_OFFSTAGE = targetWorld(OFFSTAGE_X, -72);

export function createBed(arrivalMs: number, departureMs: number): Prop {
  return {
    art: BED,
    size: BED_SIZE,
    pivot: { x: 0, y: 0.48 },
    ...createSlide({
      from: targetWorld(OFFSTAGE_X, 0),
      to: targetWorld(BED_X, 0),
      arrivalMs,
      departureMs,
    }),
  };
}

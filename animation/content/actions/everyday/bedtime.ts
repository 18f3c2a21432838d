import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { BED, NIGHTCAP } from './props/bedding';

const BED_X = 104;
const BED_SIZE = 260;

export const ON_RECEIVER_HEAD = targetReceiver('headTop', { y: 22 });
export const WORN_NIGHTCAP: Omit<Prop, 'keyframes'> = {
  art: NIGHTCAP,
  worn: { by: 'receiver' },
  size: 200,
  pivot: { x: 0, y: 0.24 },
  rotatesWithBone: true,
};

export const IN_BED: PoseSpec = { ...POSES.sit, lift: 14, ...ARMS.limp };

/** A quilt of `QUILT_SIZE` at `ON_BED` covers a receiver who is `IN_BED`. */
export const QUILT_SIZE = 226;
export const ON_BED = { at: targetWorld(BED_X, -62), scale: 1, degrees: 0 };

export function createBed(fromMs: number, toMs: number): Prop {
  return {
    art: BED,
    size: BED_SIZE,
    pivot: { x: 0, y: 0.48 },
    keyframes: [
      { atMs: fromMs, holdMs: toMs - fromMs, layer: 'behind', at: targetWorld(BED_X, 0) },
    ],
  };
}

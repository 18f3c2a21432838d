import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver } from '../../../engine/clips/format/targets';
import { NIGHTCAP } from './props/bedding';

export const ON_RECEIVER_HEAD = targetReceiver('headTop', { y: 22 });
export const WORN_NIGHTCAP: Omit<Prop, 'keyframes'> = {
  art: NIGHTCAP,
  worn: { by: 'receiver' },
  size: 200,
  pivot: { x: 0, y: 0.24 },
  rotatesWithBone: true,
};

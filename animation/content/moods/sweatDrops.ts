import type { Effect } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';

export const SWEAT_DROPS: Effect = {
  ...EFFECTS.waterStream,
  at: targetSender('temple', { x: 10 }),
  to: targetSender('temple', { x: 44, y: 20 }),
  count: 2,
  size: 26,
  lifetimeMs: 1200,
};

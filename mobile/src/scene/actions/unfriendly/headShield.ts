import type { Prop } from '../../clips/clip';
import { targetReceiver } from '../../clips/targets';
import { WIDE_UMBRELLA } from '../affectionate/props/weatherGear';

export const SHIELD_TOP = targetReceiver('headTop', { y: -96 });

/** An umbrella that opens over the receiver, so that a blow lands on `SHIELD_TOP`. */
export function createHeadShield(fromMs: number, toMs: number): Prop {
  return {
    art: WIDE_UMBRELLA,
    size: 270,
    pivot: { x: 0, y: -0.38 },
    keyframes: [{ atMs: fromMs, holdMs: toMs - fromMs, layer: 'behind', at: SHIELD_TOP }],
  };
}

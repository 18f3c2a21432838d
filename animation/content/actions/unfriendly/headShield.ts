import type { Prop, SpriteArt, SpriteLayer } from '../../../engine/clips/format/clip';
import { targetReceiver } from '../../../engine/clips/format/targets';
import { UMBRELLA_CANOPY, WIDE_UMBRELLA } from '../../props/weather';

export const SHIELD_TOP = targetReceiver('headTop', { y: -96 });

/** An umbrella that opens over the receiver, so that a blow lands on `SHIELD_TOP`. */
export function createHeadShield(fromMs: number, toMs: number): Prop[] {
  const createPart = (art: SpriteArt, layer: SpriteLayer): Prop => ({
    art,
    size: 270,
    pivot: { x: 0, y: -0.36 },
    keyframes: [{ atMs: fromMs, holdMs: toMs - fromMs, layer, at: SHIELD_TOP }],
  });
  return [createPart(WIDE_UMBRELLA, 'behind'), createPart(UMBRELLA_CANOPY, 'held')];
}

import type { SpriteArt, SpriteLayer, Prop } from '../../../engine/clips/format/clip';
import { targetWorld, targetReceiver } from '../../../engine/clips/format/targets';
import { UMBRELLA_CANOPY, WIDE_UMBRELLA } from '../../props/weather';

const FLIGHT_MS = 260;

export const SHIELD_TOP = targetReceiver('headTop', { y: -96 });

/** An umbrella that flies in over the receiver, so that a blow lands on `SHIELD_TOP`. */
export function createHeadShield(fromMs: number, toMs: number): Prop[] {
  const createPart = (art: SpriteArt, layer: SpriteLayer): Prop => ({
    art,
    size: 270,
    pivot: { x: 0, y: -0.36 },
    keyframes: [
      { atMs: fromMs - FLIGHT_MS, at: targetWorld(440, -420), degrees: 50, layer },
      { atMs: fromMs, ease: 'decelerate', holdMs: toMs - fromMs, at: SHIELD_TOP, degrees: 0 },
      { atMs: toMs + FLIGHT_MS, ease: 'accelerate', at: targetWorld(500, -480), degrees: 50 },
    ],
  });
  return [createPart(WIDE_UMBRELLA, 'behind'), createPart(UMBRELLA_CANOPY, 'held')];
}

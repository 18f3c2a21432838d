import type { Prop } from '../../../engine/clips/format/clip';

const ARM_SWING_MS = 200;
const HIDING_MS = 60;

/**
 * Keeps a wide prop at full size until its hand is behind the back at `atMs`, and then reduces it
 * to the width of the body. The prop needs `exit: 'cut'`.
 */
export function createFullSizeStowing(atMs: number): Prop['keyframes'][number][] {
  return [
    { atMs: atMs - HIDING_MS, moveMs: ARM_SWING_MS - HIDING_MS, layer: 'behind' },
    { atMs, scale: 0.5 },
  ];
}

import type { Prop } from '../../engine/clips/format/clip';
import { UMBRELLA_CANOPY, UMBRELLA_SHAFT } from '../props/weather';

/** An umbrella that is held at its grip. The canopy hangs along the shaft until `openMs`. */
export function createFoldingUmbrella(openMs: number): Pick<Prop, 'art' | 'parts' | 'pivot'> {
  return {
    art: UMBRELLA_SHAFT,
    pivot: { x: 0, y: 0.22 },
    parts: [
      {
        art: UMBRELLA_CANOPY,
        joint: { x: 0, y: -0.38 },
        keyframes: [
          { atMs: 0, scaleX: 0.12, scaleY: 2 },
          { atMs: openMs, moveMs: 180, ease: 'decelerate', scaleX: 1, scaleY: 1 },
        ],
      },
    ],
  };
}

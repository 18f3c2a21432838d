import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld, targetReceiver, targetSelf } from '../../../engine/clips/format/targets';
import { createRetrieval } from '../../poses/stowing';
import { createFoldingUmbrella } from '../foldingUmbrella';

const OPENING_MS = 300;
const RELEASE_MS = 120;
const FLIGHT_MS = 700;

export const SHIELD_TOP = targetReceiver('headTop', { y: -96 });

/** The receiver's lead arm guards the face, and holds the umbrella in `shieldedProps`. */
export const GUARDING_ARM: ArmSpec = {
  reach: targetSelf('cheek', { x: 40, y: 16 }),
  bend: 'forward',
  handShape: 'grip',
};

/** The receiver opens an umbrella from behind the back, so that a blow lands on `SHIELD_TOP`. */
export function createHeadShield(retrieveMs: number, tossMs: number): Prop {
  return {
    ...createFoldingUmbrella(retrieveMs + OPENING_MS),
    size: 300,
    exit: 'cut',
    keyframes: [
      ...createRetrieval(retrieveMs, { at: targetReceiver('leadHand') }),
      { atMs: retrieveMs + OPENING_MS, holdMs: tossMs - retrieveMs - OPENING_MS, degrees: 22 },
      {
        atMs: tossMs + RELEASE_MS,
        ease: 'decelerate',
        degrees: 10,
        layer: 'behind',
        at: targetReceiver('temple', { x: 30, y: -30 }),
      },
      {
        atMs: tossMs + FLIGHT_MS,
        arc: 80,
        at: targetWorld(460, -440),
        degrees: 90,
        layer: 'behind',
      },
    ],
  };
}

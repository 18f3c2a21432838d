import orangeImage from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import type { Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const FIRST_THROW_MS = 320;
const THROW_INTERVAL_MS = 300;
const FLIGHT_MS = 680;
const FINAL_CATCH_MS = 2900;
const ORANGE_COUNT = 3;
const CYCLE_MS = THROW_INTERVAL_MS * ORANGE_COUNT;
const IN_LEAD_HAND = targetSender('leadHand', { x: 6, y: -26 });
const IN_REAR_HAND = targetSender('rearHand', { x: -6, y: -26 });

/** The oranges end in the rear hand, on the head and in the lead hand. */
const FINAL_CATCHES: PropKeyframe[] = [
  { atMs: 2600, arc: 240, at: IN_REAR_HAND },
  { atMs: FINAL_CATCH_MS, arc: 150, at: targetSender('headTop', { y: -30 }) },
  { atMs: FINAL_CATCH_MS, at: IN_LEAD_HAND },
];

function createOrange(finalCatch: PropKeyframe, index: number): Prop {
  const startMs = FIRST_THROW_MS + index * THROW_INTERVAL_MS;
  const cycles = [startMs, startMs + CYCLE_MS].flatMap((throwMs): PropKeyframe[] => [
    { atMs: throwMs + FLIGHT_MS, arc: 250, at: IN_REAR_HAND },
    { atMs: throwMs + CYCLE_MS, arc: -16, at: IN_LEAD_HAND },
  ]);
  return {
    art: orangeImage,
    size: 68,
    keyframes: [{ atMs: startMs, at: IN_LEAD_HAND }, ...cycles, finalCatch, { atMs: 3200 }],
  };
}

export const ORANGES: GiftArt = {
  image: orangeImage,
  use: {
    durationMs: 3500,
    keyMs: 1500,
    sender: [
      ...repeatKeyframes(
        { fromMs: 245, toMs: 2495, count: 8 },
        {
          expression: 'happy',
          faceOffsetY: -6,
          headDegrees: 3,
          leadArm: positionHand(98, 26, 'open'),
          rearArm: { ...positionHand(-106, 4, 'open'), bend: 'backward' },
          ...LEGS.apart,
        },
        {
          headDegrees: -3,
          leadArm: positionHand(102, -2, 'open'),
          rearArm: { ...positionHand(-102, 26, 'open'), bend: 'backward' },
        },
      ),
      { atMs: FINAL_CATCH_MS, expression: 'surprised', squash: 0.07, ...LEGS.bent },
      { atMs: 3040, holdMs: 180, expression: 'winking', squash: 0, faceOffsetY: 0, ...LEGS.heelUp },
    ],
    props: FINAL_CATCHES.map(createOrange),
    haptics: [{ atMs: FINAL_CATCH_MS, type: 'success' }],
  },
};

import orangeImage from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import type { Prop, PropKeyframe } from '../../clips/clip';
import { targetSender } from '../../clips/targets';
import { repeatKeyframes } from '../../clips/timing';
import { LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';
import { placeHand } from '../hands';

const FIRST_THROW_MS = 340;
const THROW_INTERVAL_MS = 320;
const FLIGHT_MS = 720;
const ORANGE_COUNT = 3;
const CYCLE_MS = THROW_INTERVAL_MS * ORANGE_COUNT;
const IN_LEAD_HAND = targetSender('leadHand', { x: 6, y: -26 });
const IN_REAR_HAND = targetSender('rearHand', { x: -6, y: -26 });

/** The oranges end in the rear hand, on the head and in the lead hand. */
const FINAL_CATCHES: PropKeyframe[] = [
  { atMs: 2780, arc: 240, at: IN_REAR_HAND },
  { atMs: 3100, arc: 150, at: targetSender('headTop', { y: -30 }) },
  { atMs: 3100, at: IN_LEAD_HAND },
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
    keyframes: [{ atMs: startMs, at: IN_LEAD_HAND }, ...cycles, finalCatch, { atMs: 3400 }],
  };
}

export const ORANGES: GiftArt = {
  image: orangeImage,
  use: {
    durationMs: 3700,
    keyMs: 1500,
    sender: [
      ...repeatKeyframes(
        { fromMs: 260, toMs: 2660, count: 8 },
        {
          expression: 'happy',
          faceOffsetY: -6,
          headDegrees: 3,
          leadArm: placeHand(98, 26, 'open'),
          rearArm: { ...placeHand(-106, 4, 'open'), bend: 'backward' },
          ...LEGS.apart,
        },
        {
          headDegrees: -3,
          leadArm: placeHand(102, -2, 'open'),
          rearArm: { ...placeHand(-102, 26, 'open'), bend: 'backward' },
        },
      ),
      { atMs: 3100, expression: 'surprised', squash: 0.07, ...LEGS.bent },
      { atMs: 3240, holdMs: 180, expression: 'winking', squash: 0, faceOffsetY: 0, ...LEGS.heelUp },
    ],
    props: FINAL_CATCHES.map(createOrange),
    haptics: [{ atMs: 3100, type: 'success' }],
  },
};

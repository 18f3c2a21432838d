import orangeImage from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import type { Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks } from '../../effects/accents';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import {
  createLeadReachBehind,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const FIRST_THROW_MS = 380;
const THROW_INTERVAL_MS = 260;
const FLIGHT_MS = 590;
const CYCLE_MS = THROW_INTERVAL_MS * 3;
const STOW_MS = 3260;

const IN_LEAD_HAND = targetSender('leadHand', { x: 6, y: -26 });
const IN_REAR_HAND = targetSender('rearHand', { x: -6, y: -26 });

/** The sender keeps two oranges, and passes one to the partner. */
const FINAL_CATCHES: PropKeyframe[] = [
  { atMs: 2540, arc: 230, at: IN_REAR_HAND },
  { atMs: 2760, arc: 170, at: targetReceiver('leadHand', { y: -26 }) },
  { atMs: 2760, at: IN_LEAD_HAND },
];

function createOrange(finalCatch: PropKeyframe, index: number): Prop {
  const startMs = FIRST_THROW_MS + index * THROW_INTERVAL_MS;
  const cycles = [startMs, startMs + CYCLE_MS].flatMap((throwMs): PropKeyframe[] => [
    { atMs: throwMs + FLIGHT_MS, arc: 240, at: IN_REAR_HAND },
    { atMs: throwMs + CYCLE_MS, arc: -16, at: IN_LEAD_HAND },
  ]);
  return {
    name: `orange${index}`,
    art: orangeImage,
    size: 64,
    keyframes: [
      ...createRetrieval(TAKE_MS, { at: targetSender('leadHand', { x: 6 + index * 14, y: -26 }) }),
      { atMs: startMs },
      ...cycles,
      finalCatch,
      ...createStowing(STOW_MS),
    ],
  };
}

export const ORANGES: GiftArt = {
  image: orangeImage,
  use: {
    durationMs: 3500,
    keyMs: 1730,
    sender: [
      createReachBehind(TAKE_MS),
      ...repeatKeyframes(
        { fromMs: 340, toMs: 2290, count: 8 },
        {
          expression: 'happy',
          lookAt: targetSelf('aboveHead', { x: 30 }),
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
      { atMs: 2600, lookAt: 'partner', faceOffsetY: 0, leadArm: positionHand(70, 26, 'open') },
      {
        atMs: 2900,
        holdMs: 140,
        expression: 'content',
        torsoDegrees: 16,
        headDegrees: 8,
        ...LEGS.anklesCrossed,
      },
      createReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 520, moveMs: 260, pose: WATCHING_POSES.curious, advance: -24 },
      ...repeatKeyframes(
        { fromMs: 760, toMs: 2200, count: 3 },
        { expression: 'surprised', lookAt: { prop: 'orange1' }, headDegrees: -12, faceOffsetY: -6 },
        { expression: 'happy', headDegrees: 2, faceOffsetY: 2 },
      ),
      {
        atMs: 2700,
        holdMs: 60,
        pose: POSES.leanBack,
        expression: 'surprised',
        leadArm: positionHand(76, -4, 'open'),
      },
      {
        atMs: 2900,
        holdMs: 140,
        expression: 'laughing',
        squash: 0.04,
        leadArm: positionHand(72, 20, 'open'),
      },
      createLeadReachBehind(STOW_MS),
    ],
    props: FINAL_CATCHES.map(createOrange),
    ...createAccentTracks([
      { atMs: FIRST_THROW_MS, sound: 'whoosh' },
      { atMs: 2760, sound: 'pop', impact: 'tap' },
    ]),
  },
};

import penguinImage from '@lobehub/fluent-emoji-3d/assets/1f427.webp';
import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createJump } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const STEP_MS = 230;
const WADDLE_ADVANCES = [-14, -32, -50, -68, -68, -50, -32];
const FLIPPERS: PoseSpec = {
  leadArm: { shoulderDegrees: -22, elbowDegrees: 0, wristDegrees: -65, handShape: 'open' },
  rearArm: { shoulderDegrees: 22, elbowDegrees: 0, wristDegrees: 65, handShape: 'open' },
};

const WADDLE_STEPS = WADDLE_ADVANCES.map((advance, index) => ({
  atMs: 760 + index * STEP_MS,
  advance,
  degrees: index % 2 === 0 ? -11 : 11,
}));

export const PENGUIN: GiftArt = {
  image: penguinImage,
  use: {
    durationMs: 3400,
    keyMs: 1450,
    sender: [
      { atMs: 260, expression: 'surprised', headDegrees: 8, faceOffsetY: 5 },
      { atMs: 540, pose: FLIPPERS, expression: 'happy' },
      ...WADDLE_STEPS.map(({ atMs, advance, degrees }): ActorKeyframe => ({
        atMs,
        advance,
        rootDegrees: degrees,
        travel: 'slide',
        ease: 'smooth',
        arc: 8,
      })),
      ...createJump(2540),
      { atMs: 2920, holdMs: 160, pose: POSES.laugh },
    ],
    props: [
      {
        art: penguinImage,
        size: 150,
        pivot: { x: 0, y: 0.44 },
        keyframes: [
          { atMs: 220, at: targetWorld(0, 0) },
          { atMs: 540, degrees: 10 },
          ...WADDLE_STEPS.map(({ atMs, advance, degrees }) => ({
            atMs,
            arc: 8,
            degrees: degrees * 1.5,
            at: targetWorld(advance, 0),
          })),
          { atMs: 2320, degrees: 0, scaleY: 0.82 },
          { atMs: 2740, arc: 70, holdMs: 340, scaleY: 1, at: targetWorld(-10, 0) },
        ],
      },
    ],
    effects: [
      {
        type: 'fall',
        particles: [snowflakeImage],
        atMs: 200,
        at: targetWorld(-120, -450),
        count: 8,
        size: 40,
        distance: 380,
        spread: 400,
        lifetimeMs: 1500,
        spinDegrees: 120,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: 2740, type: 'light' }],
  },
};

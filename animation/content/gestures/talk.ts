import type { Clip } from '../../engine/clips/format/clip';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { LISTENING } from './responses';

/** Plays for a message that matches no other gesture, so both avatars show no emotion. */
export const TALK: Clip = {
  durationMs: 1300,
  keyMs: 220,
  sender: [
    {
      atMs: 220,
      expression: 'talking',
      torsoDegrees: 3,
      headDegrees: -5,
      leadArm: { shoulderDegrees: -40, elbowDegrees: -66, handShape: 'open' },
    },
    ...repeatKeyframes(
      { fromMs: 380, toMs: 1020, count: 3 },
      { expression: 'neutral', headDegrees: -1, leadArm: { elbowDegrees: -40 } },
      { expression: 'talking', headDegrees: -5, leadArm: { elbowDegrees: -66 } },
    ),
  ],
  receiver: [
    { atMs: 320, holdMs: 260, pose: LISTENING },
    { atMs: 780, headDegrees: 4, faceOffsetY: 5 },
    { atMs: 1000, headDegrees: -2, faceOffsetY: -1 },
  ],
};

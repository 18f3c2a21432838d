import type { Clip } from '../../engine/clips/format/clip';
import { repeatKeyframes } from '../../engine/clips/format/timing';

/** Plays for a message that matches no other gesture. */
export const TALK: Clip = {
  durationMs: 1300,
  keyMs: 220,
  sender: [
    {
      atMs: 220,
      expression: 'talking',
      headDegrees: -4,
      leadArm: { shoulderDegrees: -36, elbowDegrees: -62, handShape: 'open' },
    },
    ...repeatKeyframes(
      { fromMs: 380, toMs: 1020, count: 3 },
      { expression: 'neutral', headDegrees: -1, leadArm: { elbowDegrees: -50 } },
      { expression: 'talking', headDegrees: -4, leadArm: { elbowDegrees: -62 } },
    ),
  ],
};

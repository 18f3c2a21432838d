import type { Clip, PropKeyframe } from '../../../engine/clips/format/clip';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { LEAD_HAND } from '../../poses/hands';
import { createRetrieval } from '../../poses/stowing';
import { type Ending, joinSections } from './clipSections';
import { type Handheld, TAKE_MS, createTakingOut, holdAtMouth } from './handling';
import { WATCHING_POSES } from './partnerResponses';

const LICKED_MS = 1300;
const LICKING = { fromMs: 660, toMs: LICKED_MS, count: 2 };

interface LickOptions {
  treat: Handheld;
  /** The rotation that points the edible end of the image up. */
  uprightDegrees: number;
  /** The keyframes of the treat after LICKED_MS. */
  treatKeyframes: PropKeyframe[];
  ending: Ending;
}

/** Slides the treat up along the tongue twice. `ending` starts at LICKED_MS. */
export function createLicking({
  treat,
  uprightDegrees,
  treatKeyframes,
  ending,
}: LickOptions): Clip {
  const { art, size, pivot, tip } = treat;
  const degrees = uprightDegrees - 30;
  const belowTongue = { ...treat, tip: { x: tip.x + 0.04, y: tip.y - 0.2 } };
  return joinSections(
    {
      sender: [
        ...createTakingOut(),
        ...repeatKeyframes(
          LICKING,
          {
            expression: 'teasing',
            faceOffsetY: 4,
            squash: 0.03,
            leadArm: holdAtMouth(belowTongue, degrees),
          },
          { faceOffsetY: -3, squash: -0.02, leadArm: holdAtMouth(treat, degrees) },
        ),
      ],
      receiver: [{ atMs: 560, moveMs: 280, holdMs: LICKED_MS - 560, pose: WATCHING_POSES.hungry }],
      props: [
        {
          art,
          size,
          pivot,
          keyframes: [
            ...createRetrieval(TAKE_MS, { at: LEAD_HAND, degrees: uprightDegrees }),
            { atMs: LICKING.fromMs, holdMs: LICKED_MS - LICKING.fromMs, degrees },
            ...treatKeyframes,
          ],
        },
      ],
      accents: [{ atMs: LICKING.fromMs, sound: 'kiss' }],
    },
    ending,
  );
}

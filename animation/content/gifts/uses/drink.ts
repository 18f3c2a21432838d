import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Clip, PropKeyframe } from '../../../engine/clips/format/clip';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { LEAD_HAND } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import { type Ending, joinSections } from './clipSections';
import { GRIPPING_OUT, type Handheld, TAKE_MS, createTakingOut, holdAtMouth } from './handling';

const LIPS_MS = 760;
const DRUNK_MS = 1300;
const LOWERED_MS = 1450;

interface DrinkOptions {
  cup: Handheld;
  uprightDegrees: number;
  tiltedDegrees: number;
  /** The sender's pose and the partner's before the first gulp. */
  openingPose: PoseSpec;
  watching: PoseSpec;
  /** The keyframes of the cup after LOWERED_MS. */
  cupKeyframes: PropKeyframe[];
  ending: Ending;
}

/** Drinks from the rim, or from the tip of a straw. `ending` starts at LOWERED_MS. */
export function createDrinking(options: DrinkOptions): Clip {
  const { cup, uprightDegrees, tiltedDegrees, openingPose, watching, cupKeyframes, ending } =
    options;
  const { art, size, pivot } = cup;

  return joinSections(
    {
      sender: [
        ...createTakingOut(openingPose),
        {
          atMs: LIPS_MS,
          moveMs: 180,
          pose: POSES.stand,
          expression: 'kissing',
          leadArm: holdAtMouth(cup, tiltedDegrees),
        },
        ...repeatKeyframes(
          { fromMs: 900, toMs: DRUNK_MS, count: 2 },
          { squash: -0.04 },
          { squash: 0.02 },
        ),
        { atMs: LOWERED_MS, expression: 'chewing', leadArm: GRIPPING_OUT },
      ],
      receiver: [{ atMs: 560, moveMs: 280, holdMs: LOWERED_MS - 560, pose: watching }],
      props: [
        {
          art,
          size,
          pivot,
          keyframes: [
            ...createRetrieval(TAKE_MS, { at: LEAD_HAND, degrees: uprightDegrees }),
            { atMs: LIPS_MS, moveMs: 180, holdMs: DRUNK_MS - LIPS_MS, degrees: tiltedDegrees },
            { atMs: LOWERED_MS, degrees: uprightDegrees },
            ...cupKeyframes,
          ],
        },
      ],
      accents: [{ atMs: 900, sound: 'gulp', impact: 'tap' }],
    },
    ending,
  );
}

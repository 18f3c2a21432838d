import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Clip, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import type { Shape } from '../../../engine/shapes/shape';
import { drawDot } from '../../effects/particleArt';
import { LEAD_HAND } from '../../poses/hands';
import { createRetrieval } from '../../poses/stowing';
import { type Ending, joinSections } from './clipSections';
import { GRIPPING_OUT, type Handheld, TAKE_MS, createTakingOut, holdAtMouth } from './handling';

export const BITE_MS = 820;

interface EatOptions {
  food: Handheld;
  heldDegrees: number;
  biteDegrees: number;
  crumbColor: string;
  /** The food after the bite, drawn in the square of the image. Its keyframes start after BITE_MS. */
  leftover: { art: Shape[]; keyframes: PropKeyframe[] };
  /** The partner's pose until the bite. */
  watching: PoseSpec;
  ending: Ending;
}

/** Chews with the leftover held out. */
export const CHEWING: ActorKeyframe[] = [
  { atMs: BITE_MS + 240, expression: 'chewing', squash: 0.04, leadArm: GRIPPING_OUT },
  { atMs: BITE_MS + 400, squash: -0.02, torsoDegrees: 0 },
];

/** The sender takes one bite, and `ending` starts 60 ms after BITE_MS. */
export function createEating(options: EatOptions): Clip {
  const { food, heldDegrees, biteDegrees, crumbColor, leftover, watching, ending } = options;
  const { art, size, pivot } = food;
  return joinSections(
    {
      sender: [
        ...createTakingOut(),
        { atMs: 600, expression: 'laughing', torsoDegrees: -6 },
        {
          atMs: BITE_MS - 80,
          holdMs: 140,
          torsoDegrees: 2,
          leadArm: holdAtMouth(food, biteDegrees),
        },
      ],
      receiver: [{ atMs: 520, moveMs: 260, holdMs: BITE_MS - 520, pose: watching }],
      props: [
        {
          art,
          size,
          pivot,
          exit: 'cut',
          keyframes: [
            ...createRetrieval(TAKE_MS, { at: LEAD_HAND, degrees: heldDegrees }),
            { atMs: BITE_MS - 80, moveMs: 160, holdMs: 80, degrees: biteDegrees },
          ],
        },
        {
          art: leftover.art,
          size,
          pivot,
          entrance: 'cut',
          exit: 'cut',
          keyframes: [
            { atMs: BITE_MS, at: LEAD_HAND, degrees: biteDegrees },
            ...leftover.keyframes,
          ],
        },
      ],
      effects: [
        {
          type: 'fall',
          particles: [drawDot(crumbColor)],
          atMs: BITE_MS,
          durationMs: 240,
          lifetimeMs: 380,
          at: targetSender('mouth', { x: 12, y: 12 }),
          count: 3,
          size: 12,
          spread: 50,
          distance: 90,
        },
      ],
      accents: [{ atMs: BITE_MS, sound: 'crunch', impact: 'tap' }],
    },
    ending,
  );
}

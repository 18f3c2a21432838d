import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Point } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { positionHandAtMouth } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1600;

interface BlowOptions {
  /** The pivot is the mouthpiece. */
  horn: GiftProp;
  orientation: Pick<PropKeyframe, 'degrees' | 'scaleX'>;
  /** The grips and the bell are offsets from the mouth. */
  leadGrip: Point;
  rearGrip: Point;
  bell: Point;
  reaction: Reaction;
}

export function createBlownGift(options: BlowOptions): GiftArt {
  const { horn, orientation, leadGrip, rearGrip, bell, reaction } = options;
  const leadArm = positionHandAtMouth(leadGrip.x, leadGrip.y);
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: 1180,
    sender: [
      {
        atMs: 320,
        expression: 'happy',
        advance: -30,
        squash: -0.04,
        leadArm,
        rearArm: positionHandAtMouth(rearGrip.x, rearGrip.y),
      },
      ...repeatKeyframes(
        { fromMs: 540, toMs: USE_MS, count: 3 },
        {
          expression: 'chewing',
          torsoDegrees: 4,
          squash: 0.04,
          leadArm: positionHandAtMouth(leadGrip.x, leadGrip.y + 7),
          ...LEGS.bent,
        },
        { torsoDegrees: -6, squash: -0.02, leadArm, ...LEGS.apart },
      ),
    ],
    props: [
      {
        ...horn,
        rotatesWithBone: true,
        keyframes: [
          { atMs: 320, holdMs: USE_MS - 320, ...orientation, at: targetSender('mouth') },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 500,
        durationMs: 1900,
        at: targetSender('mouth', bell),
        count: 4,
        size: 46,
        distance: 150,
        spread: 50,
      },
    ],
  });
  return { image: horn.art, use };
}

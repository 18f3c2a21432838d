import type { Clip, Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Point } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { positionHandAtMouth } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { createReachBehind, createStowing } from '../../poses/stowing';
import { type Ending, joinSections } from './clipSections';
import { TAKE_MS } from './handling';
import { WATCHING_POSES } from './partnerResponses';

const RAISED_MS = 440;
const STOW_MS = 3240;

interface BlowOptions {
  /** The pivot is the mouthpiece. */
  horn: Pick<Prop, 'art' | 'size' | 'pivot'>;
  orientation: Pick<PropKeyframe, 'degrees' | 'scaleX'>;
  /** The grips and the bell are offsets from the mouth. */
  leadGrip: Point;
  rearGrip: Point;
  bell: Point;
  hornKeyframes?: PropKeyframe[];
  ending: Omit<Ending, 'durationMs'>;
}

/** The sender plays the horn. `ending` lasts from 1400 to 3000 ms, and then the horn is stowed. */
export function createBlowing(options: BlowOptions): Clip {
  const { horn, orientation, leadGrip, rearGrip, bell, hornKeyframes = [], ending } = options;
  const leadArm = positionHandAtMouth(leadGrip.x, leadGrip.y);
  const rearArm = positionHandAtMouth(rearGrip.x, rearGrip.y);
  return joinSections(
    {
      sender: [
        createReachBehind(TAKE_MS),
        { atMs: RAISED_MS, expression: 'happy', advance: -36, squash: -0.04, leadArm, rearArm },
        ...repeatKeyframes(
          { fromMs: 620, toMs: 1400, count: 2 },
          {
            expression: 'chewing',
            torsoDegrees: 4,
            squash: 0.04,
            leadArm: positionHandAtMouth(leadGrip.x, leadGrip.y + 7),
          },
          { torsoDegrees: -6, squash: -0.02, leadArm, ...LEGS.apart },
        ),
      ],
      receiver: [
        { atMs: 520, moveMs: 260, pose: WATCHING_POSES.curious },
        ...createNodding({ fromMs: 700, toMs: 1400, count: 2 }),
      ],
      props: [
        {
          ...horn,
          rotatesWithBone: true,
          keyframes: [
            {
              atMs: TAKE_MS,
              ...orientation,
              scale: 0.3,
              layer: 'behind',
              at: targetSender('chest'),
            },
            { atMs: RAISED_MS, scale: 1, layer: 'held', at: targetSender('mouth') },
            ...hornKeyframes,
            ...createStowing(STOW_MS, targetSender('chest')),
          ],
        },
      ],
      effects: [
        {
          ...EFFECTS.risingNotes,
          atMs: 600,
          durationMs: 900,
          at: targetSender('mouth', bell),
          count: 4,
          size: 46,
          distance: 140,
          spread: 50,
        },
      ],
      accents: [{ atMs: 620, sound: 'honk' }],
    },
    { ...ending, durationMs: 3500, sender: [...ending.sender, createReachBehind(STOW_MS)] },
  );
}

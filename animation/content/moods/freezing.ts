import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { createTrembling } from '../poses/moves';
import { WRAPPED_SCARF } from '../props/clothing';
import { attachProp } from './attachProp';
import { createHandRubbing } from './loopMoves';
import type { MoodArt } from './moodArt';
import { SNOW_CAP_ART, SNOWFLAKE_ART } from './props/weather';

const HUDDLED: PoseSpec = {
  expression: 'hurt',
  squash: 0.05,
  faceOffsetY: 3,
  leadArm: positionHand(-26, 26, 'flat'),
  rearArm: positionHand(26, 16, 'flat'),
  ...LEGS.knockKneed,
};
const SNOWFALL = {
  type: 'fall',
  particles: [SNOWFLAKE_ART],
  count: 1,
  size: 52,
  distance: 280,
  spread: 20,
  lifetimeMs: 3000,
  spinDegrees: 140,
} satisfies Omit<Effect, 'at'>;

export const FREEZING: MoodArt = {
  icon: snowflakeImage,
  isLoop: true,
  durationMs: 5000,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: HUDDLED },
    ...createTrembling({ fromMs: 100, toMs: 1600, count: 8 }),
    {
      atMs: 2200,
      expression: 'sad',
      rootDegrees: 0,
      squash: 0.02,
      headDegrees: 4,
      ...ARMS.clasped,
    },
    ...createHandRubbing({ fromMs: 2420, toMs: 4200, count: 4 }),
    { atMs: 4700, pose: HUDDLED },
  ],
  props: [
    attachProp({ art: WRAPPED_SCARF, size: 104, at: targetSender('chest', { x: -3, y: 0 }) }),
    attachProp({
      art: SNOW_CAP_ART,
      worn: { by: 'sender' },
      size: 150,
      at: targetSender('headTop', { y: -2 }),
    }),
  ],
  effects: [
    { ...SNOWFALL, atMs: 900, at: targetSender('ground', { x: -116, y: -360 }) },
    { ...SNOWFALL, atMs: 2300, at: targetSender('ground', { x: 94, y: -360 }) },
  ],
};

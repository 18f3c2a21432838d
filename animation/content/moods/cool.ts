import sunglassesImage from '@lobehub/fluent-emoji-3d/assets/1f576-fe0f.webp';
import coolFaceImage from '@lobehub/fluent-emoji-3d/assets/1f60e.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { drawSparkle } from '../effects/particleArt';
import { positionHand } from '../poses/hands';
import { ARMS, LEGS } from '../poses/limbs';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';

const LEANING: PoseSpec = {
  expression: 'smug',
  rootDegrees: -3,
  torsoDegrees: -3,
  ...ARMS.crossed,
  ...LEGS.anklesCrossed,
};
const FINGER_GUNS: PoseSpec = {
  torsoDegrees: -7,
  headDegrees: -2,
  leadArm: positionHand(84, 4, 'point'),
  rearArm: positionHand(8, 18, 'point'),
};

export const COOL: MoodArt = {
  icon: coolFaceImage,
  isLoop: true,
  durationMs: 5200,
  keyMs: 3900,
  sender: [
    { atMs: 0, pose: LEANING },
    ...repeatKeyframes(
      { fromMs: 480, toMs: 2880, count: 3 },
      { headDegrees: 4, faceOffsetY: 4 },
      { headDegrees: -2, faceOffsetY: -1 },
    ),
    { atMs: 3400, ease: 'overshoot', holdMs: 1100, ...FINGER_GUNS },
  ],
  props: [attachProp({ art: sunglassesImage, size: 126, at: targetSender('eyes', { y: 2 }) })],
  effects: [
    {
      type: 'twinkle',
      particles: [drawSparkle('#FFFFFF')],
      at: targetSender('eye', { x: 28, y: -16 }),
      count: 1,
      size: 52,
      distance: 0,
      lifetimeMs: 2600,
      spinDegrees: 180,
    },
  ],
};

import palmTreeImage from '@lobehub/fluent-emoji-3d/assets/1f334.webp';
import juiceImage from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import type { PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { BUBBLE_ART } from '../effects/particleArt';
import { LEAD_HAND, positionHand } from '../poses/hands';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { BEANBAG_ART } from './props/seats';

const DRINK_LOWERED = positionHand(80, 16, 'grip');
const LOUNGING: PoseSpec = {
  expression: 'content',
  lift: 18,
  rootDegrees: -15,
  headDegrees: 3,
  leadArm: DRINK_LOWERED,
  rearArm: { shoulderDegrees: 78, elbowDegrees: -34, handShape: 'relaxed' },
  leadLeg: { hipDegrees: -80, kneeDegrees: 34 },
  rearLeg: { hipDegrees: -58, kneeDegrees: 44 },
};

export const CHILL: MoodArt = {
  icon: palmTreeImage,
  isLoop: true,
  durationMs: 6800,
  keyMs: 0,
  sender: [
    { atMs: 0, pose: LOUNGING, advance: -8 },
    ...repeatKeyframes(
      { fromMs: 650, toMs: 3900, count: 3 },
      { headDegrees: 7, leadLeg: { kneeDegrees: 54 } },
      { headDegrees: 3, leadLeg: { kneeDegrees: 34 } },
    ),
    {
      atMs: 4600,
      holdMs: 1200,
      expression: 'kissing',
      headDegrees: 8,
      leadArm: positionHand(44, 16, 'grip'),
    },
  ],
  props: [
    attachProp({
      art: BEANBAG_ART,
      size: 230,
      layer: 'behind',
      at: targetSender('ground', { x: -12, y: -86 }),
    }),
    {
      art: juiceImage,
      size: 84,
      pivot: { x: 0, y: 0.28 },
      keyframes: [{ atMs: 0, at: LEAD_HAND, scaleX: -1 }],
    },
  ],
  effects: [
    {
      type: 'rise',
      particles: [BUBBLE_ART],
      at: targetSender('leadHand', { x: 22, y: -54 }),
      count: 2,
      size: 20,
      spread: 24,
      distance: 70,
      lifetimeMs: 2200,
    },
  ],
};

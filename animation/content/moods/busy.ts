import laptopImage from '@lobehub/fluent-emoji-3d/assets/1f4bb.webp';
import pageImage from '@lobehub/fluent-emoji-3d/assets/1f4c4.webp';
import bellImage from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import envelopeImage from '@lobehub/fluent-emoji-3d/assets/2709-fe0f.webp';
import type { ActorKeyframe, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { targetSender, targetSelf } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { positionHand } from '../poses/hands';
import { attachProp } from './attachProp';
import type { MoodArt } from './moodArt';
import { LAPTOP_ART } from './props/handhelds';

const TYPING: PoseSpec = {
  expression: 'determined',
  lookAt: targetSelf('chest', { x: 60, y: 10 }),
  headDegrees: 6,
  headTurn: 1.2,
  faceOffsetY: 5,
  leadArm: positionHand(80, 40, 'curled'),
  rearArm: positionHand(-14, 28, 'point'),
};

function createTyping(fromMs: number, toMs: number): ActorKeyframe[] {
  return repeatKeyframes(
    { fromMs, toMs, count: 5 },
    { headDegrees: 5, rearArm: positionHand(-18, 12, 'point') },
    { headDegrees: 6, rearArm: TYPING.rearArm },
  );
}

export const BUSY: MoodArt = {
  icon: laptopImage,
  isLoop: true,
  durationMs: 5400,
  keyMs: 180,
  sender: [
    { atMs: 0, pose: TYPING },
    ...createTyping(180, 1800),
    {
      atMs: 2300,
      holdMs: 800,
      expression: 'confused',
      lookAt: targetSelf('aboveHead'),
      headDegrees: -7,
      headTurn: 0,
      faceOffsetY: -5,
    },
    { atMs: 3600, pose: TYPING },
    ...createTyping(3780, 5400),
  ],
  props: [attachProp({ art: LAPTOP_ART, size: 122, at: targetSender('chest', { x: 40, y: 12 }) })],
  effects: [
    {
      type: 'orbit',
      particles: [envelopeImage, bellImage, pageImage],
      at: targetSender('ground', { y: -366 }),
      size: 52,
      distance: 84,
      lifetimeMs: 5400,
    },
  ],
};

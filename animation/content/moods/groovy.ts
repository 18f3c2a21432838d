import headphonesImage from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import { createSwayCycle } from './loopMoves';
import type { MoodArt } from './moodArt';
import { BOOMBOX_ART } from './props/handhelds';

const DURATION_MS = 2200;

export const GROOVY: MoodArt = {
  icon: headphonesImage,
  isLoop: true,
  durationMs: DURATION_MS,
  keyMs: 0,
  sender: createSwayCycle(DURATION_MS, {
    back: { ...POSES.danceBack, expression: 'kissing' },
    dip: {
      squash: 0.03,
      faceOffsetY: 4,
      leadArm: { shoulderDegrees: -40, elbowDegrees: -20 },
      rearArm: { shoulderDegrees: 40, elbowDegrees: 20 },
      ...LEGS.bent,
    },
    forward: { ...POSES.danceForward, expression: 'content' },
  }),
  props: [
    {
      art: BOOMBOX_ART,
      size: 100,
      pivot: { x: 0, y: 0.36 },
      keyframes: [
        { atMs: 0, layer: 'behind', at: targetSender('ground', { x: -112 }) },
        ...repeatKeyframes(
          { fromMs: DURATION_MS / 8, toMs: DURATION_MS, count: 4 },
          { scaleX: 1.05, scaleY: 0.92 },
          { scaleX: 1, scaleY: 1 },
        ),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      at: targetSender('ground', { x: -132, y: -90 }),
      count: 3,
      size: 46,
      distance: 220,
      spread: 36,
      lifetimeMs: 2800,
    },
  ],
};

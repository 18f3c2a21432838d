import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { targetSender } from '../../engine/clips/format/targets';
import { repeatKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { LEGS } from '../poses/limbs';
import { POSES } from '../poses/poses';
import type { MoodArt } from './moodArt';

export const IN_LOVE: MoodArt = {
  icon: heartImage,
  isLoop: true,
  durationMs: 3600,
  keyMs: 200,
  sender: [
    { atMs: 0, holdMs: 400, pose: POSES.adore },
    { atMs: 1800, holdMs: 400, torsoDegrees: 3, headDegrees: 7, squash: 0.03, ...LEGS.knockKneed },
  ],
  props: [
    {
      art: heartImage,
      size: 62,
      keyframes: [
        { atMs: 0, layer: 'front', degrees: 14, at: targetSender('ground', { x: 84, y: -350 }) },
        ...[0, 1200, 2400].flatMap(beatMs =>
          repeatKeyframes(
            { fromMs: beatMs + 200, toMs: beatMs + 680, count: 2 },
            { moveMs: 160, scale: 1.2 },
            { scale: 1 },
          ),
        ),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingHearts,
      at: targetSender('ground', { x: -112, y: -200 }),
      size: 44,
      distance: 170,
      spread: 44,
      lifetimeMs: 2600,
    },
  ],
};

import fireworksImage from '@lobehub/fluent-emoji-3d/assets/1f386.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { FINALE_MS, FIRST_BURST_MS, SHELL_PROPS, SHELLS } from './fireworkShells';
import { LONG_MATCH, SKYROCKET } from './props/pyrotechnics';

const IGNITION_MS = 480;
const LAUNCH_MS = 900;

const GAZING_UP: PoseSpec = {
  ...POSES.sit,
  expression: 'starstruck',
  headDegrees: -9,
  faceOffsetY: -6,
};

/** The first burst knocks the avatar onto the ground, where it watches until the finale. */
function createWatching(reaction: PoseSpec): ActorKeyframe[] {
  return [
    { atMs: LAUNCH_MS, pose: POSES.gasp, expression: 'hurt', advance: -20, squash: 0.06 },
    {
      atMs: FIRST_BURST_MS,
      expression: 'surprised',
      squash: -0.03,
      headDegrees: -10,
      faceOffsetY: -6,
    },
    { atMs: 1480, arc: 26, pose: GAZING_UP, squash: 0.07 },
    { atMs: 1750, holdMs: FINALE_MS - 1750, squash: 0, ...reaction },
    { atMs: FINALE_MS + 180, ease: 'overshoot', ...ARMS.raised },
    ...createBouncing({ fromMs: 2600, toMs: 3100, count: 2 }),
  ];
}

export const FIREWORKS: ActionArt = {
  icon: fireworksImage,
  durationMs: 3500,
  keyMs: FINALE_MS + 480,
  sender: [
    { atMs: 220, pose: POSES.brandish },
    {
      atMs: IGNITION_MS,
      holdMs: 140,
      pose: POSES.lunge,
      advance: -14,
      leadArm: { reach: targetWorld(-58, -84) },
    },
    ...createWatching({
      expression: 'laughing',
      leadArm: { aim: targetWorld(60, -260), handShape: 'point' },
    }),
  ],
  receiver: [
    { atMs: 380, holdMs: 240, pose: POSES.leanIn, expression: 'surprised', faceOffsetY: 6 },
    ...createWatching(ARMS.clasped),
  ],
  props: [
    ...SHELL_PROPS,
    {
      art: SKYROCKET,
      size: 150,
      pivot: { x: 0, y: 0.5 },
      exit: 'cut',
      keyframes: [
        { atMs: 200, holdMs: 320, at: targetWorld(0, 0) },
        ...repeatKeyframes({ fromMs: 580, toMs: 820, count: 2 }, { degrees: 5 }, { degrees: -5 }),
        { atMs: LAUNCH_MS, degrees: 0, scaleY: 0.8 },
        {
          atMs: FIRST_BURST_MS,
          ease: 'accelerate',
          scale: 0.4,
          scaleY: 1.3,
          at: targetWorld(0, -310),
        },
      ],
    },
    {
      art: LONG_MATCH,
      size: 96,
      pivot: { x: -0.36, y: 0 },
      keyframes: [
        { atMs: 220, degrees: -60, at: targetSender('leadHand') },
        { atMs: IGNITION_MS, holdMs: 140, degrees: 32 },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      atMs: IGNITION_MS,
      durationMs: 480,
      at: targetWorld(0, -42),
      distance: 20,
      lifetimeMs: 180,
    },
  ],
  timeOfDay: [{ atMs: 460, moveMs: 260, holdMs: 2740, value: 'night' }],
  haptics: [
    { atMs: LAUNCH_MS, type: 'light' },
    ...SHELLS.map(({ atMs }): HapticKeyframe => ({ atMs, type: 'heavy' })),
  ],
  shakes: [
    { atMs: FIRST_BURST_MS, strength: 6 },
    { atMs: FINALE_MS, strength: 9 },
  ],
};

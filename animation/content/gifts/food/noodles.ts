import noodlesImage from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { drawDrop, drawScent } from '../../effects/particleArt';
import { LEGS } from '../../poses/limbs';
import type { GiftArt } from '../giftArt';

const SNAP_MS = 1800;
const NOODLE_ART: Shape[] = [-7, 6].map(x => ({
  type: 'path',
  d: `M${x / 2} -47Q${x + 9} -32 ${x} -16T${x} 16T${x} 47`,
  stroke: '#FFCB45',
  strokeWidth: 7,
}));
const ARMS_WITH_BOWL = {
  leadArm: { reach: targetSelf('ground', { x: 64, y: -146 }), bend: 'forward' },
  rearArm: { reach: targetSelf('ground', { x: -24, y: -92 }) },
} satisfies PoseSpec;

export const NOODLES: GiftArt = {
  image: noodlesImage,
  use: {
    durationMs: 3100,
    keyMs: 1250,
    sender: [
      { atMs: 300, holdMs: 150, expression: 'starstruck', faceOffsetY: 6, ...ARMS_WITH_BOWL },
      { atMs: 720, expression: 'laughing', headDegrees: 8, ...LEGS.bent },
      ...repeatKeyframes(
        { fromMs: 900, toMs: 1640, count: 3 },
        {
          expression: 'kissing',
          headDegrees: -6,
          faceOffsetY: -4,
          squash: -0.05,
          ...LEGS.straight,
        },
        { headDegrees: 3, squash: -0.01 },
      ),
      {
        atMs: SNAP_MS + 60,
        ease: 'overshoot',
        holdMs: 140,
        expression: 'surprised',
        headDegrees: -14,
        squash: -0.07,
      },
      { atMs: 2160, expression: 'chewing', headDegrees: 0, faceOffsetY: 0, squash: 0.05 },
      {
        atMs: 2520,
        holdMs: 260,
        expression: 'content',
        headDegrees: -8,
        squash: 0,
        ...LEGS.heelUp,
      },
    ],
    props: [
      {
        art: NOODLE_ART,
        size: 92,
        pivot: { x: 0, y: -0.48 },
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs: 760, scaleY: 0.8, at: targetSender('mouth') },
          ...repeatKeyframes(
            { fromMs: 900, toMs: 1540, count: 4 },
            { scaleX: -1, scaleY: 1.1 },
            { scaleX: 1 },
          ),
          { atMs: 1700, degrees: -70, scaleY: 0.7 },
          { atMs: SNAP_MS, degrees: -130, scaleY: 0.1 },
        ],
      },
      {
        art: noodlesImage,
        size: 112,
        keyframes: [{ atMs: 280, holdMs: 2500, at: targetSender('ground', { x: 16, y: -112 }) }],
      },
    ],
    effects: [
      {
        ...EFFECTS.steam,
        particles: [drawScent('#FFFFFF')],
        atMs: 250,
        at: targetSender('chest', { x: -26, y: 20 }),
      },
      {
        ...EFFECTS.splash,
        particles: [drawDrop('#F2A63B')],
        atMs: SNAP_MS,
        at: targetSender('mouth'),
        size: 20,
        distance: 110,
      },
    ],
    haptics: [{ atMs: SNAP_MS, type: 'light' }],
  },
};

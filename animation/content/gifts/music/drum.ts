import drumImage from '@lobehub/fluent-emoji-3d/assets/1fa98.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const FINAL_BEAT_MS = 2400;
const DRUMHEAD = targetWorld(-121, -108);
const LEAD_HIT: ArmSpec = { reach: targetWorld(-98, -112), bend: 'backward', handShape: 'open' };
const REAR_HIT: ArmSpec = { reach: targetWorld(-144, -112), handShape: 'open' };
const LEAD_BEAT = {
  ease: 'accelerate',
  headDegrees: 7,
  leadArm: LEAD_HIT,
  rearArm: { ...positionHand(-74, -8, 'open'), bend: 'forward' },
} as const;
const REAR_BEAT = {
  ease: 'accelerate',
  headDegrees: -7,
  leadArm: { ...positionHand(68, -8, 'open'), bend: 'backward' },
  rearArm: REAR_HIT,
} as const;

export const DRUM: GiftArt = {
  image: drumImage,
  use: {
    durationMs: 3200,
    keyMs: 1100,
    sender: [
      { atMs: 280, expression: 'happy', ...ARMS.shrugging, ...LEGS.apart },
      ...repeatKeyframes({ fromMs: 460, toMs: 1260, count: 3 }, LEAD_BEAT, REAR_BEAT),
      ...repeatKeyframes(
        { fromMs: 1380, toMs: 1980, count: 4 },
        { ...LEAD_BEAT, expression: 'laughing' },
        REAR_BEAT,
      ),
      { atMs: 2240, ease: 'decelerate', pose: POSES.cheer, expression: 'determined' },
      {
        atMs: FINAL_BEAT_MS,
        ease: 'accelerate',
        holdMs: 120,
        pose: POSES.stand,
        expression: 'shouting',
        leadArm: LEAD_HIT,
        rearArm: REAR_HIT,
        ...LEGS.bent,
      },
      { atMs: 2740, ease: 'overshoot', holdMs: 160, pose: POSES.welcome },
    ],
    props: [
      {
        art: drumImage,
        size: 140,
        pivot: { x: 0, y: 0.44 },
        keyframes: [
          { atMs: 240, holdMs: 180, at: targetWorld(-121, 4) },
          ...repeatKeyframes(
            { fromMs: 480, toMs: 2000, count: 10 },
            { scaleX: 1.05, scaleY: 0.96 },
            { scaleX: 1, scaleY: 1 },
          ),
          { atMs: FINAL_BEAT_MS + 40, moveMs: 60, scaleX: 1.2, scaleY: 0.9 },
          { atMs: 2900, ease: 'elastic', scaleX: 1, scaleY: 1 },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 460,
        durationMs: 1500,
        at: targetWorld(-10, -120),
        size: 44,
        distance: 150,
        spread: 40,
        lifetimeMs: 700,
      },
      {
        ...EFFECTS.risingNotes,
        atMs: 620,
        durationMs: 1400,
        at: targetWorld(-244, -120),
        size: 44,
        distance: 150,
        spread: 40,
        lifetimeMs: 700,
      },
      {
        ...EFFECTS.starBurst,
        atMs: FINAL_BEAT_MS,
        at: DRUMHEAD,
        count: 6,
        distance: 150,
        layer: 'behind',
      },
    ],
    haptics: [
      { atMs: 460, type: 'light' },
      { atMs: 780, type: 'light' },
      { atMs: 1100, type: 'light' },
      { atMs: FINAL_BEAT_MS, type: 'heavy' },
    ],
    shakes: [{ atMs: FINAL_BEAT_MS, strength: 7 }],
  },
};

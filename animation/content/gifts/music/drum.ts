import drumImage from '@lobehub/fluent-emoji-3d/assets/1fa98.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES, createDancing } from '../uses/partnerResponses';

const SET_DOWN_MS = 560;
const FINAL_BEAT_MS = 2500;
const DRUM_X = -34;

const LEAD_HIT: ArmSpec = { reach: targetWorld(DRUM_X + 14, -116), handShape: 'flat' };
const REAR_HIT: ArmSpec = { reach: targetWorld(DRUM_X - 26, -114), handShape: 'flat' };

const LEAD_BEAT = {
  ease: 'accelerate',
  headDegrees: 5,
  leadArm: LEAD_HIT,
  rearArm: positionHand(20, -4, 'flat'),
} as const;
const REAR_BEAT = {
  ease: 'accelerate',
  headDegrees: -7,
  leadArm: positionHand(88, -30, 'flat'),
  rearArm: REAR_HIT,
} as const;

export const DRUM: GiftArt = {
  image: drumImage,
  use: {
    durationMs: 3500,
    keyMs: 1152,
    sender: [
      ...createTakingOut({ leadArm: positionHand(70, -6, 'grip') }),
      {
        atMs: SET_DOWN_MS,
        ease: 'accelerate',
        lookAt: { prop: 'drum' },
        advance: 10,
        torsoDegrees: 6,
        leadArm: LEAD_HIT,
        ...LEGS.apart,
      },
      ...repeatKeyframes({ fromMs: 720, toMs: 1440, count: 3 }, REAR_BEAT, LEAD_BEAT),
      ...repeatKeyframes(
        { fromMs: 1540, toMs: 2100, count: 4 },
        { ...REAR_BEAT, expression: 'laughing' },
        LEAD_BEAT,
      ),
      { atMs: 2340, ease: 'decelerate', pose: POSES.cheer, expression: 'determined' },
      {
        atMs: FINAL_BEAT_MS,
        ease: 'accelerate',
        holdMs: 80,
        pose: LEGS.bent,
        expression: 'shouting',
        torsoDegrees: 6,
        leadArm: LEAD_HIT,
        rearArm: REAR_HIT,
      },
      { atMs: 2820, holdMs: 400, pose: POSES.leanBack, expression: 'surprised', faceOffsetY: -6 },
    ],
    receiver: [
      { atMs: 520, moveMs: 260, pose: WATCHING_POSES.curious, advance: -20 },
      ...createDancing({ fromMs: 820, toMs: 2200, count: 3 }),
      { atMs: FINAL_BEAT_MS + 100, moveMs: 140, pose: POSES.startled, lookAt: { prop: 'drum' } },
      { atMs: 2860, holdMs: 300, pose: POSES.duck, expression: 'scared', faceOffsetY: -6 },
    ],
    props: [
      {
        name: 'drum',
        art: drumImage,
        size: 132,
        pivot: { x: 0, y: 0.44 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: targetSender('leadHand', { x: 30, y: 110 }) }),
          { atMs: SET_DOWN_MS, moveMs: 140, ease: 'accelerate', at: targetWorld(DRUM_X, 4) },
          ...repeatKeyframes(
            { fromMs: 720, toMs: 2100, count: 8 },
            { scaleX: 1.06, scaleY: 0.96 },
            { scaleX: 1, scaleY: 1 },
          ),
          { atMs: FINAL_BEAT_MS + 40, moveMs: 60, holdMs: 60, scaleX: 1.25, scaleY: 0.84 },
          // The last beat bounces the drum over the partner.
          { atMs: 3300, arc: 240, degrees: 300, scaleX: 1, scaleY: 1, at: targetWorld(470, -240) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 720,
        durationMs: 1300,
        at: targetWorld(10, -170),
        count: 4,
        size: 42,
        distance: 160,
        spread: 40,
        lifetimeMs: 700,
        layer: 'behind',
      },
      { ...EFFECTS.flash, atMs: FINAL_BEAT_MS, at: targetWorld(DRUM_X, -120), size: 170 },
    ],
    camera: createPushIn({ x: 10, fromMs: 760, toMs: 2050 }),
    ...createAccentTracks([
      ...[720, 1150, 1540, 1860].map((atMs): Accent => ({ atMs, sound: 'bonk', impact: 'tap' })),
      { atMs: FINAL_BEAT_MS, sound: 'thud', impact: 'heavy' },
    ]),
  },
};

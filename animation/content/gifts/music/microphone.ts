import microphoneImage from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { type Handheld, TAKE_MS, createTakingOut, holdAtMouth } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const HIGH_NOTE_MS = 1580;
const RELEASE_MS = 2440;
const DROP_MS = 2700;

const MIC: Handheld = {
  art: microphoneImage,
  size: 92,
  pivot: { x: -0.3, y: 0.32 },
  tip: { x: 0.42, y: -0.48 },
};
const SINGING_DEGREES = -98;

export const MICROPHONE: GiftArt = {
  image: microphoneImage,
  use: {
    durationMs: 3500,
    keyMs: 1140,
    sender: [
      ...createTakingOut({ lookAt: 'partner', leadArm: holdAtMouth(MIC, SINGING_DEGREES) }),
      ...repeatKeyframes(
        { fromMs: 620, toMs: 1380, count: 2 },
        {
          expression: 'laughing',
          torsoDegrees: -6,
          headDegrees: -5,
          rearArm: ARMS.wide.rearArm,
          ...LEGS.heelUp,
        },
        {
          expression: 'talking',
          torsoDegrees: 5,
          headDegrees: 0,
          rearArm: HAND_ON_HEART,
          ...LEGS.apart,
        },
      ),
      {
        atMs: HIGH_NOTE_MS,
        expression: 'shouting',
        torsoDegrees: -12,
        headDegrees: -8,
        squash: -0.05,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.lunging,
      },
      ...createTrembling({ fromMs: 1640, toMs: 2000, count: 3 }),
      {
        atMs: 2240,
        holdMs: 160,
        pose: POSES.proud,
        advance: -24,
        leadArm: positionHand(108, -14, 'grip'),
      },
      { atMs: RELEASE_MS + 40, holdMs: 340, leadArm: positionHand(108, -18, 'open') },
      { atMs: 3040, holdMs: 200, pose: ARMS.crossed, torsoDegrees: -6, headDegrees: -8 },
    ],
    receiver: [
      ...repeatKeyframes(
        { fromMs: 620, toMs: 1380, count: 2 },
        { pose: POSES.danceBack, expression: 'content', advance: -14, ...ARMS.raised },
        { pose: POSES.danceForward, torsoDegrees: 4, ...ARMS.raised },
      ),
      { atMs: HIGH_NOTE_MS + 120, holdMs: 500, pose: WATCHING_POSES.amazed },
      { atMs: DROP_MS - 60, pose: POSES.leanIn, lookAt: { prop: 'microphone' }, faceOffsetY: 7 },
      { atMs: 2940, ease: 'decelerate', pose: POSES.jump, lift: 46 },
      { atMs: 3180, ease: 'accelerate', pose: POSES.land, expression: 'laughing' },
    ],
    props: [
      {
        name: 'microphone',
        art: MIC.art,
        size: MIC.size,
        pivot: MIC.pivot,
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: LEAD_HAND, degrees: SINGING_DEGREES }),
          { atMs: 2240, moveMs: 240, holdMs: RELEASE_MS - 2240, degrees: 30 },
          { atMs: DROP_MS, ease: 'accelerate', degrees: 44, at: targetWorld(-54, -16) },
          { atMs: 2920, arc: 26, degrees: 30, at: targetWorld(70, -14) },
          { atMs: 3340, ease: 'linear', degrees: 44, at: targetWorld(400, -14) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 560,
        durationMs: 1300,
        at: targetWorld(-12, -240),
        count: 5,
        size: 46,
        distance: 150,
        spread: 60,
        layer: 'behind',
      },
      { ...EFFECTS.flash, atMs: DROP_MS, at: targetWorld(10, -20) },
    ],
    camera: createPushIn({ x: 0, fromMs: 700, toMs: 2200 }),
    ...createAccentTracks([
      { atMs: HIGH_NOTE_MS, sound: 'slideUp' },
      { atMs: DROP_MS, sound: 'thud', impact: 'heavy' },
    ]),
  },
};

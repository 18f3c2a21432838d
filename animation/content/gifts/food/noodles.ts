import noodlesImage from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import { targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  listShapes,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawDrop, drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const SLURP_MS = 860;
const SNAP_MS = 1900;
const SPLASH_MS = SNAP_MS + 220;
const STOW_MS = 3200;
const BROTH = [drawDrop('#F2A63B')];

const NOODLE_STRANDS = [-6, 5].map(x =>
  strokePath(`M${x / 2} -47Q${x + 9} -32 ${x} -16T${x} 16T${x} 47`, '#FFCB45', 7),
);

/** The image's chopsticks float above its bowl, so the clip draws them resting in it. */
const BOWL = listShapes({
  chopsticks: strokePath('M8 -6L40 -42M16 -4L47 -34', '#E9B077', 4),
  noodles: fillPath('M-36 -2Q-30 -22 -12 -16Q0 -28 14 -16Q32 -20 36 -2Z', '#FFCB45'),
  strands: strokePath('M-24 -6Q-18 -16 -8 -8M0 -10Q10 -20 20 -6', '#E9A52C', 2.5),
  foot: fillRoundedPath('M-17 32H17V41H-17Z', '#C21848'),
  bowl: fillPath('M-43 -4H43Q42 36 0 36T-43 -4Z', createVerticalGradient('#F03A66', '#C9184C')),
});

export const NOODLES: GiftArt = {
  image: noodlesImage,
  use: {
    durationMs: 3450,
    keyMs: 1300,
    sender: [
      ...createTakingOut({ leadArm: positionHand(76, 46, 'flat') }),
      {
        atMs: 720,
        holdMs: SLURP_MS - 720,
        expression: 'laughing',
        torsoDegrees: 8,
        headDegrees: 8,
        leadArm: positionHand(60, 34, 'flat'),
      },
      ...repeatKeyframes(
        { fromMs: 1040, toMs: SNAP_MS - 100, count: 3 },
        {
          expression: 'kissing',
          torsoDegrees: 0,
          headDegrees: 0,
          squash: -0.05,
          leadArm: positionHand(68, 56, 'flat'),
          rearArm: ARMS.out.rearArm,
        },
        { squash: 0 },
      ),
      {
        atMs: SNAP_MS + 60,
        ease: 'overshoot',
        holdMs: 200,
        expression: 'surprised',
        lookAt: 'partner',
        headDegrees: -14,
        squash: -0.07,
      },
      { atMs: 2400, expression: 'chewing', headDegrees: 0, squash: 0.04 },
      { atMs: 2700, holdMs: 260, expression: 'shy', squash: 0, rearArm: POSES.giggle.rearArm },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, holdMs: 400, pose: WATCHING_POSES.hungry },
      {
        atMs: 1500,
        holdMs: SPLASH_MS - 1560,
        pose: WATCHING_POSES.curious,
        expression: 'surprised',
        lookAt: 'partner',
        advance: 24,
      },
      { atMs: SPLASH_MS + 40, holdMs: 160, pose: POSES.leanBack, expression: 'hurt', advance: 6 },
      { atMs: 2600, pose: POSES.facepalm },
      { atMs: 2960, holdMs: 220, pose: ARMS.crossed },
    ],
    props: [
      {
        art: NOODLE_STRANDS,
        size: 84,
        pivot: { x: 0, y: -0.48 },
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs: SLURP_MS, scaleY: 0.5, degrees: -28, at: targetSender('mouth') },
          ...repeatKeyframes(
            { fromMs: 1040, toMs: 1700, count: 4 },
            { degrees: -34, scaleY: 1.1 },
            { degrees: -22 },
          ),
          { atMs: SNAP_MS - 40, degrees: -100, scaleY: 0.9 },
          { atMs: SNAP_MS + 60, degrees: -140, scaleY: 0.1 },
        ],
      },
      {
        art: BOWL,
        size: 100,
        pivot: { x: 0, y: 0.4 },
        keyframes: [...createRetrieval(TAKE_MS, { at: LEAD_HAND }), ...createStowing(STOW_MS)],
      },
    ],
    effects: [
      {
        ...EFFECTS.steam,
        particles: [drawScent('#FFFFFF')],
        atMs: 420,
        durationMs: 1200,
        at: targetSender('leadHand', { x: 26, y: -70 }),
      },
      {
        ...EFFECTS.waterStream,
        particles: BROTH,
        atMs: SNAP_MS - 40,
        durationMs: 140,
        lifetimeMs: 240,
        at: targetSender('mouth', { x: 60 }),
        to: targetReceiver('nose'),
        count: 5,
        distance: 24,
      },
      {
        ...EFFECTS.splash,
        particles: BROTH,
        atMs: SPLASH_MS,
        at: targetReceiver('nose'),
        count: 5,
        size: 20,
        distance: 70,
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 640, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: 1100, sound: 'slideUp' },
      { atMs: SPLASH_MS, sound: 'splat', impact: 'light' },
    ]),
  },
};

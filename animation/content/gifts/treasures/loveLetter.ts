import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { targetReceiver, targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS, createTakingOut } from '../uses/handling';

const OPEN_MS = 760;
const HUG_MS = 1900;
const KISS_MS = 2560;
const ARRIVAL_MS = 2920;
const STOW_MS = 3240;

const SHEET = listShapes({
  paper: outlinePath('M-34 -28H34V28H-34Z', '#FFF6F8', '#F2B6C6', 1.5),
  lines: strokePath('M-26 -18H4M-26 -8H26M-26 2H26M-26 12H12', '#E8456B', 3),
});

export const LOVE_LETTER: GiftArt = {
  image: letterImage,
  use: {
    durationMs: 3500,
    keyMs: 1400,
    sender: [
      ...createTakingOut({ leadArm: positionHand(84, 44, 'grip') }),
      {
        atMs: OPEN_MS,
        expression: 'neutral',
        lookAt: targetSelf('leadHand', { y: -80 }),
        headDegrees: 3,
        faceOffsetY: 4,
      },
      { atMs: 1100, headDegrees: 8 },
      {
        atMs: 1360,
        holdMs: 240,
        expression: 'shy',
        headDegrees: 2,
        squash: 0.03,
        rearArm: ARMS.onCheeks.rearArm,
        ...LEGS.knockKneed,
      },
      {
        atMs: HUG_MS,
        holdMs: 260,
        pose: POSES.adore,
        lookAt: 'partner',
        leadArm: positionHand(26, 40, 'flat'),
        rearArm: positionHand(-22, 24, 'flat'),
      },
      {
        atMs: KISS_MS - 140,
        expression: 'kissing',
        torsoDegrees: 0,
        rearArm: POSES.giggle.rearArm,
      },
      { atMs: KISS_MS + 60, holdMs: 360, torsoDegrees: 8, rearArm: positionHand(60, -16, 'flat') },
      createReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, pose: POSES.shy, lookAt: LEAD_HAND },
      ...createSwaying({ fromMs: 860, toMs: 1700, count: 2 }),
      {
        atMs: HUG_MS + 100,
        holdMs: ARRIVAL_MS - HUG_MS - 160,
        pose: POSES.pleased,
        lookAt: 'partner',
      },
      { atMs: ARRIVAL_MS + 100, holdMs: 240, pose: POSES.adore, torsoDegrees: -10 },
    ],
    props: [
      {
        art: letterImage,
        size: 96,
        pivot: { x: 0, y: 0.3 },
        parts: [
          {
            art: SHEET,
            isBehind: true,
            keyframes: [
              { atMs: OPEN_MS, moveMs: 260, holdMs: 860, y: -54 },
              { atMs: HUG_MS, y: 0 },
            ],
          },
        ],
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: LEAD_HAND }),
          { atMs: HUG_MS, moveMs: 300, degrees: -14, scale: 0.9 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingHearts,
        atMs: 1360,
        durationMs: 900,
        at: targetSender('head'),
        count: 6,
        size: 44,
        distance: 150,
        spread: 250,
        lifetimeMs: 700,
        layer: 'behind',
      },
      {
        ...EFFECTS.heartStream,
        atMs: KISS_MS,
        durationMs: 160,
        lifetimeMs: ARRIVAL_MS - KISS_MS,
        at: targetSender('mouth', { x: 50 }),
        to: targetReceiver('cheek'),
        count: 3,
        size: 44,
        distance: 30,
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 700, toMs: 3000 }),
    ...createAccentTracks([
      { atMs: 1360, sound: 'chime' },
      { atMs: KISS_MS, sound: 'kiss', impact: 'tap' },
    ]),
  },
};

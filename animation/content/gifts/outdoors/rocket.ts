import rocketImage from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createTrembling, createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const PLACEMENT_MS = 620;
const LIFTOFF_MS = 1550;
const BURST_MS = 2400;
const LAUNCH_PAD = targetWorld(-10, -10);
const LOOK_AT_ROCKET = { prop: 'rocket' };
const COVERING_EARS: PoseSpec = { ...POSES.cower, ...ARMS.onCheeks };

export const ROCKET: GiftArt = {
  image: rocketImage,
  use: {
    durationMs: 3450,
    keyMs: 1900,
    sender: [
      createReachBehind(140),
      {
        atMs: 360,
        pose: POSES.brandish,
        lookAt: LOOK_AT_ROCKET,
        leadArm: positionHand(84, 20, 'grip'),
      },
      {
        atMs: PLACEMENT_MS,
        holdMs: 100,
        pose: POSES.kneel,
        torsoDegrees: 12,
        leadArm: { reach: targetWorld(-34, -76), handShape: 'grip' },
      },
      { atMs: 1100, pose: COVERING_EARS, advance: -50 },
      ...createTrembling({ fromMs: 1160, toMs: 1600, count: 4 }),
      {
        atMs: 1860,
        holdMs: 500,
        pose: POSES.sit,
        expression: 'surprised',
        headDegrees: -12,
        faceOffsetY: -6,
      },
      {
        atMs: 2750,
        holdMs: 400,
        pose: ARMS.raised,
        expression: 'laughing',
        headDegrees: -10,
        faceOffsetY: -6,
      },
    ],
    receiver: [
      {
        atMs: 600,
        holdMs: 160,
        pose: POSES.leanIn,
        expression: 'confused',
        lookAt: LOOK_AT_ROCKET,
        faceOffsetY: 5,
      },
      { atMs: 1150, holdMs: 450, pose: COVERING_EARS, advance: -50 },
      {
        atMs: 1860,
        holdMs: 400,
        pose: POSES.leanBack,
        expression: 'surprised',
        headDegrees: -12,
        faceOffsetY: -6,
      },
      { atMs: 2600, pose: POSES.wave, faceOffsetY: -6 },
      ...createWaving({ fromMs: 2740, toMs: 3160, count: 2 }),
    ],
    props: [
      {
        name: LOOK_AT_ROCKET.prop,
        art: rocketImage,
        size: 150,
        pivot: { x: -0.32, y: 0.32 },
        exit: 'cut',
        keyframes: [
          ...createRetrieval(140, { at: targetSender('leadHand', { x: 24, y: 66 }), degrees: -45 }),
          { atMs: PLACEMENT_MS + 60, moveMs: 60, at: LAUNCH_PAD },
          ...repeatKeyframes(
            { fromMs: 860, toMs: 1440, count: 6 },
            { degrees: -48 },
            { degrees: -42 },
          ),
          { atMs: LIFTOFF_MS, degrees: -45, scale: 0.92 },
          { atMs: 2250, ease: 'accelerate', scale: 1, at: targetWorld(LAUNCH_PAD.x, -500) },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.steam,
        atMs: 800,
        durationMs: 1100,
        at: LAUNCH_PAD,
        count: 6,
        size: 64,
        distance: 30,
        spread: 140,
        lifetimeMs: 450,
      },
      {
        ...EFFECTS.steam,
        atMs: 1900,
        durationMs: 350,
        at: LAUNCH_PAD,
        count: 5,
        size: 56,
        distance: 400,
        lifetimeMs: 520,
        layer: 'behind',
      },
      {
        ...EFFECTS.starBurst,
        atMs: BURST_MS,
        at: targetWorld(LAUNCH_PAD.x, -410),
        size: 46,
        distance: 110,
        lifetimeMs: 850,
      },
    ],
    camera: createPushIn({ fromMs: 1000, toMs: LIFTOFF_MS, x: 0, zoom: 1.18 }),
    ...createAccentTracks([
      { atMs: PLACEMENT_MS, sound: 'click', impact: 'tap' },
      { atMs: LIFTOFF_MS, sound: 'whoosh', impact: 'heavy' },
      { atMs: BURST_MS, sound: 'sparkle' },
    ]),
  },
};

import discoBallImage from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks } from '../../effects/accents';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import { drawString } from '../../props/handhelds';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';
import { FLICKING_UP, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const HUNG_MS = 900;
const DANCE = { fromMs: 1140, toMs: 2040, count: 2 };
const BUMP_MS = 2560;
const BALL = targetWorld(0, -392);
const LIGHT_COLORS = ['#FF5CC8', '#FFE14D', '#3DDC97', '#8A7DFF'];

const POINTING_UP: PoseSpec = {
  ...POSES.danceBack,
  expression: 'laughing',
  leadArm: positionHand(96, -76, 'point'),
  rearArm: ARMS.onHips.rearArm,
};
const POINTING_BACK: PoseSpec = {
  ...POSES.danceForward,
  expression: 'smug',
  leadArm: ARMS.onHips.leadArm,
};

/** Both spin, and end in a pose with their hands joined under the ball. */
const FINALE: ActorKeyframe[] = [
  { atMs: 2200, pose: POSES.jump, expression: 'laughing', lift: 24, facing: 'away', advance: 12 },
  { atMs: 2380, facing: 'partner', advance: 24 },
  {
    atMs: BUMP_MS,
    ease: 'accelerate',
    holdMs: 500,
    pose: LEGS.lunging,
    expression: 'happy',
    advance: 30,
    torsoDegrees: -6,
    leadArm: { reach: targetWorld(0, -190), handShape: 'grip' },
    rearArm: { ...ARMS.raised.rearArm, handShape: 'point' },
  },
];

export const DISCO_BALL: GiftArt = {
  image: discoBallImage,
  use: {
    durationMs: 3500,
    keyMs: 1440,
    sender: [
      ...createTakingOut({ leadArm: positionHand(84, 30, 'flat') }),
      {
        atMs: 640,
        holdMs: 240,
        lookAt: { prop: 'ball' },
        headDegrees: -10,
        faceOffsetY: -6,
        leadArm: FLICKING_UP,
      },
      ...repeatKeyframes(
        DANCE,
        { pose: POINTING_UP, lookAt: 'partner', ease: 'overshoot' },
        { pose: POINTING_BACK, ease: 'overshoot' },
      ),
      ...FINALE,
    ],
    receiver: [
      { atMs: 480, moveMs: 240, pose: WATCHING_POSES.curious },
      {
        atMs: HUNG_MS,
        pose: POSES.gasp,
        lookAt: { prop: 'ball' },
        headDegrees: -10,
        faceOffsetY: -6,
      },
      ...repeatKeyframes(
        DANCE,
        { pose: POINTING_BACK, lookAt: 'partner', ease: 'overshoot' },
        { pose: POINTING_UP, ease: 'overshoot' },
      ),
      ...FINALE,
    ],
    props: [
      createRotatingRays({
        color: '#FF8AD8',
        size: 520,
        at: BALL,
        fromMs: HUNG_MS + 100,
        toMs: 3000,
      }),
      {
        name: 'ball',
        art: discoBallImage,
        size: 108,
        parts: [
          {
            art: drawString(3),
            isBehind: true,
            keyframes: [
              { atMs: 0, y: -96, opacity: 0 },
              { atMs: HUNG_MS, moveMs: 80, opacity: 1 },
            ],
          },
        ],
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: targetSender('leadHand', { x: 14, y: -52 }) }),
          { atMs: 560 },
          { atMs: HUNG_MS, ease: 'decelerate', at: BALL },
          ...repeatKeyframes(
            { fromMs: 1140, toMs: 3000, count: 3 },
            { degrees: 7 },
            { degrees: -7 },
          ),
          { atMs: 3320, ease: 'anticipate', degrees: 0, at: targetWorld(0, -560) },
        ],
      },
    ],
    effects: [
      {
        type: 'orbit',
        particles: LIGHT_COLORS.map(drawGlow),
        atMs: HUNG_MS,
        durationMs: 2200,
        at: targetWorld(0, -24),
        count: 8,
        size: 96,
        distance: 250,
        lifetimeMs: 1800,
        layer: 'behind',
      },
      {
        type: 'twinkle',
        particles: LIGHT_COLORS.map(drawSparkle),
        atMs: HUNG_MS,
        durationMs: 2000,
        at: BALL,
        count: 5,
        size: 40,
        distance: 100,
        lifetimeMs: 500,
      },
    ],
    timeOfDay: [
      { atMs: HUNG_MS, moveMs: 400, holdMs: 2150, value: 'night' },
      { atMs: 3400, value: 'current' },
    ],
    ...createAccentTracks([
      { atMs: HUNG_MS, sound: 'sparkle' },
      { atMs: BUMP_MS, sound: 'clap', impact: 'light' },
    ]),
  },
};

import type { ActorKeyframe } from '../../engine/clips/format/actorKeyframe';
import type { Clip, ImageAsset } from '../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../engine/clips/format/targets';
import { delayKeyframes } from '../../engine/clips/format/timing';
import { EFFECTS } from '../effects/effects';
import { positionHand } from '../poses/hands';
import { LEGS } from '../poses/limbs';
import { createClapping } from '../poses/moves';
import { POSES } from '../poses/poses';
import { appendReaction } from './reaction';
import { BOX, BOX_ON_PALM, createUnwrapping } from './unwrapping';

const BOX_IN_ARMS = { x: 10, y: 14 };

/** The sender sneaks up with a box behind its back and hands it to the receiver, who opens it. */
export function createFriendHandOver(image: ImageAsset): Clip {
  const unwrapMs = 1400;
  const unwrapping = createUnwrapping(image, targetReceiver);
  const applause: ActorKeyframe[] = [
    { atMs: 260, holdMs: 340, pose: POSES.shy, advance: -10 },
    {
      atMs: 820,
      ease: 'overshoot',
      pose: POSES.pleased,
      advance: -20,
      headDegrees: -10,
      faceOffsetY: -5,
    },
    { atMs: 1020, expression: 'laughing', headDegrees: -5, faceOffsetY: 0 },
    ...createClapping({ fromMs: 1160, toMs: 1820, count: 3 }),
  ];
  const clip = appendReaction(
    { ...unwrapping, sender: applause },
    {
      durationMs: unwrapMs,
      keyMs: unwrapMs + 1400,
      sender: [
        {
          atMs: 200,
          expression: 'smug',
          torsoDegrees: 4,
          rearArm: { shoulderDegrees: 34, elbowDegrees: 10, layer: 'front' },
        },
        { atMs: 520, advance: 26, torsoDegrees: 7, squash: 0.04 },
        {
          atMs: 800,
          ease: 'overshoot',
          pose: POSES.present,
          expression: 'laughing',
          leadArm: positionHand(70, 14, 'open'),
        },
        {
          atMs: 1060,
          holdMs: 160,
          pose: POSES.offer,
          leadArm: { reach: targetWorld(-8, -122) },
          ...LEGS.heelUp,
        },
      ],
      props: [
        {
          ...BOX,
          keyframes: [
            {
              atMs: 200,
              holdMs: 320,
              degrees: -14,
              at: targetSender('rearHand', { x: -14, y: -26 }),
            },
            { atMs: 800, holdMs: 280, degrees: 0, at: targetSender('leadHand', BOX_ON_PALM) },
            {
              atMs: 1220,
              holdMs: 180,
              at: targetReceiver('leadHand', BOX_ON_PALM),
              contact: targetSender('leadHand'),
            },
          ],
        },
      ],
      effects: [
        { ...EFFECTS.exclamation, atMs: 720, at: targetReceiver('headTop', { x: -84, y: -30 }) },
      ],
      haptics: [{ atMs: 1120, type: 'light' }],
    },
  );
  return {
    ...clip,
    receiver: [
      { atMs: 420, holdMs: 200, pose: POSES.think },
      { atMs: 800, ease: 'overshoot', holdMs: 100, pose: POSES.gasp },
      { atMs: 1120, holdMs: 100, pose: POSES.offer, leadArm: { reach: targetWorld(26, -122) } },
      ...delayKeyframes(unwrapMs, unwrapping.sender),
    ],
  };
}

/** A box drops into the sender's arms. The sender checks that nobody is looking and opens it. */
export function createSelfHandOver(image: ImageAsset): Clip {
  const catchMs = 560;
  const unwrapMs = 1350;
  return appendReaction(createUnwrapping(image, targetSender), {
    durationMs: unwrapMs,
    keyMs: unwrapMs + 1400,
    sender: [
      {
        atMs: 260,
        holdMs: 300,
        pose: POSES.welcome,
        expression: 'surprised',
        headDegrees: -12,
        faceOffsetY: -6,
      },
      {
        atMs: 700,
        ease: 'decelerate',
        pose: POSES.hold,
        expression: 'laughing',
        squash: 0.12,
        ...LEGS.bent,
      },
      {
        atMs: 880,
        holdMs: 100,
        pose: POSES.hold,
        expression: 'smug',
        headDegrees: -6,
        headTurn: -1,
        faceOffsetY: 0,
      },
      { atMs: 1100, holdMs: 80, headDegrees: 6, headTurn: 1.2 },
      { atMs: unwrapMs, pose: POSES.offer, leadArm: positionHand(92, -6, 'open') },
    ],
    props: [
      {
        ...BOX,
        keyframes: [
          { atMs: 180, degrees: 50, at: targetWorld(0, -420) },
          {
            atMs: catchMs,
            ease: 'accelerate',
            degrees: 0,
            at: targetSender('leadHand', BOX_ON_PALM),
          },
          { atMs: 700, ease: 'decelerate', holdMs: 480, at: targetSender('chest', BOX_IN_ARMS) },
          { atMs: unwrapMs, at: targetSender('leadHand', BOX_ON_PALM) },
        ],
      },
    ],
    haptics: [{ atMs: catchMs, type: 'light' }],
  });
}

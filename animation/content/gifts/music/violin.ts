import violinImage from '@lobehub/fluent-emoji-3d/assets/1f3bb.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { listShapes, strokePath } from '../../../engine/shapes/namedShapes';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { REAR_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS } from '../uses/handling';
import { WATCHING_POSES, createSmilingApplause } from '../uses/partnerResponses';

const BOW_MS = 2740;
const STOW_MS = 3240;

const VIOLIN_BOW = listShapes({
  hair: strokePath('M3 46V-46', '#FFF3D6', 2.5),
  stick: strokePath('M-2 48V-42L3 -47', '#4A2A22', 3),
});

const DOWN_BOW = positionHand(4, 46, 'grip');
const UP_BOW = positionHand(30, 20, 'grip');
const HAND_ON_NECK = positionHand(98, 8, 'grip');

export const VIOLIN: GiftArt = {
  image: violinImage,
  use: {
    durationMs: 3500,
    keyMs: 1700,
    sender: [
      createReachBehind(TAKE_MS),
      {
        atMs: 420,
        expression: 'content',
        advance: -16,
        headDegrees: 9,
        leadArm: HAND_ON_NECK,
        rearArm: DOWN_BOW,
      },
      ...repeatKeyframes(
        { fromMs: 720, toMs: 1700, count: 2 },
        { torsoDegrees: 4, rearArm: UP_BOW },
        { torsoDegrees: -8, rearArm: DOWN_BOW },
      ),
      ...repeatKeyframes(
        { fromMs: 1820, toMs: 2380, count: 4 },
        { expression: 'sad', lookAt: 'partner', squash: -0.04, rearArm: UP_BOW, ...LEGS.heelUp },
        { rearArm: positionHand(18, 32, 'grip') },
      ),
      {
        atMs: BOW_MS,
        holdMs: 260,
        pose: POSES.bow,
        torsoDegrees: 14,
        leadArm: HAND_ON_NECK,
        rearArm: { ...ARMS.wide.rearArm, handShape: 'grip' },
      },
      createReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 520, moveMs: 260, holdMs: 200, pose: WATCHING_POSES.curious },
      {
        atMs: 1100,
        holdMs: 200,
        pose: POSES.sad,
        expression: 'pleading',
        lookAt: 'partner',
        rearArm: HAND_ON_HEART,
      },
      { atMs: 1560, pose: POSES.sob },
      ...createBouncing({ fromMs: 1700, toMs: 2400, count: 3 }),
      ...createSmilingApplause(2620, 3240).map((keyframe): ActorKeyframe => ({
        ...keyframe,
        expression: 'crying',
      })),
    ],
    props: [
      {
        art: violinImage,
        size: 132,
        pivot: { x: -0.33, y: 0.35 },
        rotatesWithBone: true,
        keyframes: [
          ...createRetrieval(TAKE_MS, { degrees: 58, at: targetSender('chest', { x: 6, y: -16 }) }),
          ...createStowing(STOW_MS),
        ],
      },
      {
        art: VIOLIN_BOW,
        size: 124,
        pivot: { x: 0, y: 0.42 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { degrees: 42, at: REAR_HAND }),
          { atMs: BOW_MS, moveMs: 360, degrees: -30 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 560,
        durationMs: 1600,
        at: targetWorld(-14, -230),
        count: 4,
        size: 42,
        distance: 150,
        spread: 50,
        lifetimeMs: 1100,
        layer: 'behind',
      },
      {
        ...EFFECTS.rain,
        atMs: 1560,
        durationMs: 900,
        at: targetReceiver('eyes', { y: 16 }),
        count: 4,
        spread: 130,
        distance: 110,
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 900, toMs: 2400 }),
    ...createAccentTracks([
      { atMs: 720, sound: 'strum' },
      { atMs: BOW_MS, sound: 'clap' },
    ]),
  },
};

import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import { targetReceiver, targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillRoundedPath,
  listShapes,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { drawRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const FLASH_TIMES = [1000, 1640];
const PRINT_MS = 1900;
const CATCH_MS = 2440;
const STOW_MS = 3240;

/** The image faces the viewer, so the clip draws a camera whose lens points at the partner. */
const TURNED_CAMERA = listShapes({
  flash: fillRoundedPath('M-20 -38H2V-24H-20Z', '#FFF3B8', 2),
  body: fillRoundedPath('M-40 -22H16V26H-40Z', '#5E5A6B', 5),
  topPlate: fillRoundedPath('M-40 -22H16V-13H-40Z', '#E4E0EE', 5),
  shutter: strokePath('M-37 -30H-29', '#F0384F', 5),
  barrel: fillRoundedPath('M4 -12H36V24H4Z', '#33303F', 3),
  ring: strokePath('M20 -13V25', '#B5B1C2', 3),
  lens: outlinePath(createEllipsePath(38, 6, 8, 20), '#5CC2FF', '#33303F', 4),
});

const PHOTO: Shape[] = [
  { type: 'rect', x: -40, y: -47, width: 80, height: 94, rx: 4, fill: '#FFFFFF' },
  {
    type: 'rect',
    x: -33,
    y: -40,
    width: 66,
    height: 64,
    fill: createVerticalGradient('#4DB8FF', '#FFB3D9'),
  },
  { type: 'circle', cy: -6, r: 21, fill: '#FFC83D' },
  strokePath('M-7 -13v3M7 -13v3M-10 0Q0 10 10 0', '#5A2E2E', 4),
];

const LENS = targetSender('leadHand', { x: 46, y: -38 });

export const CAMERA: GiftArt = {
  image: cameraImage,
  use: {
    durationMs: 3500,
    keyMs: 1560,
    sender: [
      ...createTakingOut({ advance: -40 }),
      {
        atMs: 720,
        holdMs: 380,
        expression: 'winking',
        lookAt: 'partner',
        torsoDegrees: 5,
        headDegrees: -5,
        leadArm: { reach: targetSelf('eye', { x: 48, y: 44 }), bend: 'forward', handShape: 'grip' },
        rearArm: ARMS.onHips.rearArm,
        ...LEGS.apart,
      },
      { atMs: 1400, holdMs: 340, torsoDegrees: -4, headDegrees: -8, ...LEGS.oneKnee },
      {
        atMs: 2060,
        holdMs: 400,
        pose: POSES.stand,
        expression: 'happy',
        lookAt: { prop: 'photo' },
        leadArm: positionHand(48, 50, 'grip'),
      },
      { atMs: 2760, holdMs: 240, expression: 'laughing', torsoDegrees: 6 },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 520, moveMs: 240, pose: WATCHING_POSES.amazed },
      {
        atMs: 860,
        ease: 'overshoot',
        holdMs: 240,
        pose: POSES.peace,
        expression: 'happy',
        advance: -20,
      },
      { atMs: 1420, ease: 'overshoot', holdMs: 320, pose: POSES.flex, expression: 'smug' },
      {
        atMs: 2080,
        pose: POSES.stand,
        expression: 'surprised',
        lookAt: { prop: 'photo' },
        faceOffsetY: -5,
      },
      { atMs: CATCH_MS, faceOffsetY: 0, leadArm: positionHand(88, -10, 'grip') },
      {
        atMs: 2700,
        holdMs: 300,
        expression: 'loving',
        headDegrees: -6,
        rearArm: HAND_ON_HEART,
        ...LEGS.heelUp,
      },
      createLeadReachBehind(STOW_MS),
    ],
    props: [
      {
        name: 'photo',
        art: PHOTO,
        size: 72,
        pivot: { x: 0, y: 0.55 },
        entrance: 'cut',
        keyframes: [
          { atMs: PRINT_MS, scale: 0.4, at: targetSender('leadHand', { y: -30 }) },
          { atMs: CATCH_MS, arc: 110, scale: 1, degrees: -8, at: targetReceiver('leadHand') },
          ...createStowing(STOW_MS),
        ],
      },
      {
        art: TURNED_CAMERA,
        size: 96,
        pivot: { x: -0.1, y: 0.42 },
        keyframes: [...createRetrieval(TAKE_MS, { at: LEAD_HAND }), ...createStowing(STOW_MS)],
      },
    ],
    effects: FLASH_TIMES.map(atMs => ({
      type: 'pop',
      particles: [drawRays('#FFFFFF')],
      atMs,
      at: LENS,
      size: 260,
      distance: 0,
      lifetimeMs: 300,
    })),
    camera: createPushIn({ x: -10, fromMs: 760, toMs: 2900 }),
    ...createAccentTracks(FLASH_TIMES.map(atMs => ({ atMs, sound: 'click', impact: 'tap' }))),
  },
};

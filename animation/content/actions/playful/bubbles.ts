import bubblesImage from '@lobehub/fluent-emoji-3d/assets/1fae7.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetPartner,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { BUBBLE_ART } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { BUBBLE_WAND } from '../../props/handhelds';
import type { ActionArt } from '../actionArt';
import { SOAP_BUBBLE } from './props/soapBubble';

const BLOW_MS = 420;
const BIG_BLOW_MS = 1020;
const CAPTURE_MS = 1550;
const STOW_MS = 2200;
const POP_MS = 2600;
const LAND_MS = 2820;

const WAND_RING = targetSender('leadHand', { x: 18, y: -54 });
const AROUND_RECEIVER = targetReceiver('chest', { y: -14 });
const BLOW: PoseSpec = {
  ...POSES.brandish,
  expression: 'kissing',
  torsoDegrees: 4,
  headDegrees: -4,
  headTurn: 1.2,
  leadArm: { shoulderDegrees: -66, elbowDegrees: -36, handShape: 'grip', layer: 'front' },
};

export const BUBBLES: ActionArt = {
  icon: bubblesImage,
  durationMs: 3500,
  keyMs: 1950,
  sender: [
    { ...createReachBehind(160), lookAt: 'partner' },
    { atMs: BLOW_MS, holdMs: 220, pose: BLOW, advance: -70 },
    { atMs: 900, expression: 'content', torsoDegrees: -12, squash: -0.07 },
    { atMs: BIG_BLOW_MS, holdMs: 420, pose: BLOW, squash: 0.05, ...LEGS.lunging },
    { atMs: 1720, holdMs: 280, pose: BLOW, expression: 'happy', torsoDegrees: -6, headDegrees: -8 },
    createReachBehind(STOW_MS),
    { atMs: POP_MS - 160, pose: POSES.brandish, advance: -66, leadArm: { handShape: 'point' } },
    {
      atMs: POP_MS,
      ease: 'accelerate',
      holdMs: 140,
      pose: POSES.lunge,
      advance: -52,
      leadArm: { reach: targetWorld(-46, -196), handShape: 'point' },
    },
    { atMs: 2960, holdMs: 260, pose: POSES.shy, headDegrees: -4 },
  ],
  receiver: [
    {
      atMs: 700,
      moveMs: 280,
      holdMs: 300,
      pose: POSES.pleased,
      lookAt: targetPartner('leadHand'),
      advance: -10,
    },
    { atMs: 1300, holdMs: 250, pose: POSES.gasp },
    {
      atMs: 1950,
      pose: POSES.jump,
      expression: 'happy',
      lookAt: 'partner',
      lift: 60,
      squash: 0,
      rootDegrees: -12,
      ...LEGS.tucked,
    },
    { atMs: 2350, lift: 58, rootDegrees: 10, ...ARMS.raised },
    { atMs: POP_MS, holdMs: 80, expression: 'scared', lift: 68, rootDegrees: 0 },
    { atMs: LAND_MS, ease: 'accelerate', pose: POSES.sit, squash: 0.16 },
    { atMs: 2980, holdMs: 200, expression: 'surprised', lookAt: targetWorld(40, -380), squash: 0 },
  ],
  props: [
    {
      art: BUBBLE_WAND,
      size: 96,
      entrance: 'cut',
      pivot: { x: 0, y: 0.34 },
      keyframes: [
        ...createRetrieval(160, { at: targetSender('leadHand'), degrees: 16 }),
        ...createStowing(STOW_MS),
      ],
    },
    {
      art: SOAP_BUBBLE,
      size: 420,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: BIG_BLOW_MS, at: WAND_RING, scale: 0.1, layer: 'front' },
        { atMs: 1330, at: targetSender('leadHand', { x: 112, y: -56 }), scale: 0.44, scaleY: 0.68 },
        {
          atMs: CAPTURE_MS,
          at: AROUND_RECEIVER,
          contact: targetReceiver('chest'),
          scale: 1,
          scaleX: 0.84,
          scaleY: 1.06,
        },
        ...repeatKeyframes(
          { fromMs: 1750, toMs: POP_MS, count: 2 },
          { scaleX: 1.1, scaleY: 0.94, degrees: -10 },
          { scaleX: 0.88, scaleY: 1.05, degrees: 10 },
        ),
      ],
    },
  ],
  effects: [
    {
      type: 'stream',
      particles: [BUBBLE_ART],
      atMs: BLOW_MS - 80,
      durationMs: 420,
      at: WAND_RING,
      to: targetWorld(170, -360),
      count: 7,
      size: 50,
      spread: 200,
      lifetimeMs: 800,
    },
    {
      type: 'burst',
      particles: [BUBBLE_ART],
      atMs: POP_MS,
      at: AROUND_RECEIVER,
      count: 6,
      size: 50,
      distance: 220,
    },
    {
      type: 'rise',
      particles: [BUBBLE_ART],
      atMs: 2980,
      durationMs: 160,
      at: targetReceiver('mouth', { x: 40 }),
      count: 3,
      size: 40,
      distance: 130,
      lifetimeMs: 360,
    },
  ],
  camera: createPushIn({ fromMs: BIG_BLOW_MS, toMs: 1300, x: -20, zoom: 1.16 }),
  ...createAccentTracks([
    { atMs: BIG_BLOW_MS, sound: 'slideUp' },
    { atMs: CAPTURE_MS, sound: 'boing', impact: 'tap' },
    { atMs: POP_MS, sound: 'pop', impact: 'light' },
    { atMs: LAND_MS, sound: 'thud', impact: 'light' },
  ]),
};

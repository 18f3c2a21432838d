import candyImage from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import lollipopImage from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import pinataImage from '@lobehub/fluent-emoji-3d/assets/1fa85.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop, PropPart } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval, createStowing } from '../../poses/stowing';
import { drawString } from '../../props/handhelds';
import type { ActionArt } from '../actionArt';
import { PINATA_STICK } from './props/party';
import { PINATA_FRONT, PINATA_REAR, PINATA_RING } from './props/pinataArt';

const REVEAL_MS = 240;
const MISS_MS = 1000;
const HIT_MS = 1850;
const CATCH_MS = 2500;
const END_MS = 3100;
const PINATA_PROP = { prop: 'pinata' };
const ROPE_END = targetWorld(0, -338);
const ROPE_OFFSTAGE = targetWorld(0, -580);
const PINATA_BELLY = targetWorld(8, -300);
const SWEET_LANDING_XS = [-16, 230, -250, 40, -70, 190, 10, -210];
const ROPE_JOINT = { x: 0, y: -0.12 };

const WINDING_UP: PoseSpec = {
  ...LEGS.bent,
  expression: 'determined',
  torsoDegrees: -10,
  headDegrees: -8,
  faceOffsetY: -6,
  leadArm: positionHand(96, -6, 'grip'),
  rearArm: ARMS.out.rearArm,
};
const SWINGING: PoseSpec = {
  ...POSES.lunge,
  torsoDegrees: 2,
  headDegrees: -14,
  faceOffsetY: -5,
  leadArm: { reach: targetWorld(44, -196), handShape: 'grip' },
};

/** Swings the half open at the hit. `direction` is 1 for the right half. */
function createHalf(art: Shape[], direction: number): PropPart {
  return {
    art,
    joint: ROPE_JOINT,
    keyframes: [
      { atMs: HIT_MS, moveMs: 30, degrees: -16 * direction, x: 3 * direction },
      { atMs: HIT_MS + 240, ease: 'decelerate', degrees: -38 * direction, x: 16 * direction },
      { atMs: HIT_MS + 900, ease: 'elastic', degrees: -62 * direction, x: 0 },
    ],
  };
}

/** The sweet flies out of the piñata, bounces once at `landingX`, and stays on the ground. */
function createSweet(landingX: number, index: number): Prop {
  const releaseMs = HIT_MS + 60 + index * 30;
  const landingMs = releaseMs + 560;
  const restingMs = landingMs + 180;
  const groundY = -14 - (index % 3) * 5;
  return {
    art: index % 3 === 2 ? lollipopImage : candyImage,
    size: 44,
    entrance: 'cut',
    exit: 'fade',
    keyframes: [
      { atMs: releaseMs, layer: 'behind', at: PINATA_BELLY },
      { atMs: landingMs, arc: 90, degrees: 300 + index * 50, at: targetWorld(landingX, groundY) },
      {
        atMs: restingMs,
        arc: 22,
        holdMs: 3320 - restingMs,
        at: targetWorld(1.1 * landingX, groundY),
      },
    ],
  };
}

export const PINATA: ActionArt = {
  icon: pinataImage,
  durationMs: 3500,
  keyMs: HIT_MS + 60,
  sender: [
    {
      atMs: 420,
      holdMs: 420,
      pose: POSES.present,
      lookAt: PINATA_PROP,
      advance: -50,
      faceOffsetY: -6,
      leadArm: { aim: targetWorld(0, -300), handShape: 'point' },
    },
    { atMs: 1200, pose: POSES.giggle },
    ...createBouncing({ fromMs: 1300, toMs: 1600, count: 2 }),
    {
      atMs: HIT_MS + 60,
      moveMs: 160,
      holdMs: 140,
      pose: POSES.gasp,
      headDegrees: -10,
      faceOffsetY: -6,
    },
    {
      atMs: CATCH_MS,
      holdMs: 160,
      pose: POSES.lookUp,
      expression: 'happy',
      advance: 10,
      leadArm: positionHand(84, 4, 'grip'),
    },
    {
      atMs: 2900,
      holdMs: 200,
      expression: 'laughing',
      lookAt: 'partner',
      headDegrees: 0,
      faceOffsetY: 0,
      leadArm: positionHand(56, 4, 'grip'),
    },
    { atMs: 3320, pose: REACHING_BEHIND, advance: 0 },
  ],
  receiver: [
    {
      atMs: REVEAL_MS,
      pose: REACHING_BEHIND,
      expression: 'surprised',
      lookAt: PINATA_PROP,
      headDegrees: -10,
      faceOffsetY: -6,
    },
    { atMs: 620, holdMs: MISS_MS - 760, pose: WINDING_UP, advance: -40 },
    { atMs: MISS_MS, ease: 'accelerate', pose: SWINGING, advance: -10 },
    {
      atMs: 1240,
      holdMs: 140,
      expression: 'confused',
      torsoDegrees: 12,
      leadArm: positionHand(80, 30, 'grip'),
    },
    { atMs: HIT_MS - 150, pose: WINDING_UP, expression: 'angry', advance: -40, squash: 0.08 },
    {
      atMs: HIT_MS,
      ease: 'accelerate',
      holdMs: 160,
      pose: SWINGING,
      expression: 'shouting',
      advance: -14,
    },
    {
      atMs: 2400,
      holdMs: 620,
      pose: POSES.proud,
      expression: 'laughing',
      advance: -30,
      leadArm: positionHand(70, 34, 'grip'),
    },
    { atMs: 3300, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner', advance: -8 },
  ],
  props: [
    {
      name: PINATA_PROP.prop,
      art: PINATA_RING,
      size: 150,
      pivot: ROPE_JOINT,
      entrance: 'cut',
      exit: 'cut',
      parts: [
        { art: drawString(3), isBehind: true, keyframes: [{ atMs: 0, y: -110, scaleY: 1.25 }] },
        createHalf(PINATA_REAR, -1),
        createHalf(PINATA_FRONT, 1),
      ],
      keyframes: [
        { atMs: 100, layer: 'behind', at: ROPE_OFFSTAGE },
        { atMs: 520, ease: 'bounce', holdMs: 340, at: ROPE_END },
        { atMs: MISS_MS, ease: 'decelerate', holdMs: 160, degrees: 10, at: targetWorld(-14, -420) },
        { atMs: 1600, ease: 'bounce', holdMs: HIT_MS - 1600, degrees: 0, at: ROPE_END },
        { atMs: HIT_MS + 260, ease: 'decelerate', degrees: 14, at: targetWorld(-34, -356) },
        { atMs: 2600, holdMs: END_MS - 2600, degrees: -4, at: targetWorld(6, -350) },
        { atMs: END_MS + 320, ease: 'accelerate', degrees: 0, at: ROPE_OFFSTAGE },
      ],
    },
    {
      art: PINATA_STICK,
      size: 150,
      pivot: { x: 0, y: 0.36 },
      contactArea: { x: 0, y: -0.42, radius: 0.06 },
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: targetReceiver('leadHand'), degrees: -10 }),
        { atMs: MISS_MS - 140, degrees: 0 },
        { atMs: 1240, holdMs: 140, degrees: -120 },
        { atMs: HIT_MS - 150, degrees: 2 },
        { atMs: HIT_MS, ease: 'accelerate', holdMs: 160, degrees: -20, contact: PINATA_BELLY },
        { atMs: 2400, degrees: -170 },
        ...createStowing(3300),
      ],
    },
    {
      art: lollipopImage,
      size: 64,
      pivot: { x: 0.2, y: 0.28 },
      keyframes: [
        { atMs: HIT_MS + 220, degrees: -200, at: PINATA_BELLY },
        { atMs: CATCH_MS, ease: 'accelerate', degrees: 20, at: LEAD_HAND, contact: LEAD_HAND },
        ...createStowing(3320),
      ],
    },
    ...SWEET_LANDING_XS.map(createSweet),
  ],
  effects: [{ ...EFFECTS.flash, atMs: HIT_MS - 50, at: PINATA_BELLY, size: 90, lifetimeMs: 200 }],
  camera: [
    { atMs: HIT_MS, moveMs: 300, holdMs: 300, zoom: 1.14, at: targetWorld(0, -214) },
    { atMs: 2600, zoom: 1 },
  ],
  hitStops: [{ atMs: HIT_MS, durationMs: 90 }],
  shakes: [{ atMs: HIT_MS, strength: 7 }],
  haptics: [
    { atMs: MISS_MS, type: 'selection' },
    { atMs: HIT_MS, type: 'heavy' },
  ],
  sounds: [
    { atMs: MISS_MS - 100, name: 'whoosh' },
    { atMs: HIT_MS, name: 'crunch' },
    { atMs: HIT_MS + 200, name: 'sparkle' },
  ],
};

import dropletsImage from '@lobehub/fluent-emoji-3d/assets/1f4a6.webp';
import { targetSender, targetReceiver } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawConfetti } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createGloating, createShakingOff, createThrow } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import { PUDDLE } from '../../props/weather';
import type { ActionArt } from '../actionArt';
import { drawSplat } from './props/splat';
import { FILLED_BALLOON } from './props/water';

const RETRIEVE_MS = 180;
const THROW_MS = 1000;
const HIT_MS = 1380;
const BURST_MS = HIT_MS + 110;
const SPIT_MS = 2400;
const SHAKE_OFF_MS = 2860;

const IN_HAND = targetSender('rearHand', { x: -8, y: -30 });

export const WATER_BALLOON: ActionArt = {
  icon: dropletsImage,
  durationMs: 3500,
  keyMs: HIT_MS + 60,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), expression: 'smug', lookAt: 'partner' },
    {
      atMs: 380,
      pose: POSES.proud,
      rearArm: { shoulderDegrees: 56, elbowDegrees: 50, handShape: 'open', layer: 'front' },
    },
    { atMs: 640, squash: 0.05 },
    ...createThrow(THROW_MS),
    ...createGloating(1700, SPIT_MS),
    { atMs: SPIT_MS + 160, moveMs: 80, holdMs: 300, pose: POSES.recoil },
    { atMs: 3040, holdMs: 200, pose: POSES.drenched, headTurn: 1 },
  ],
  receiver: [
    {
      atMs: 480,
      moveMs: 200,
      holdMs: 400,
      expression: 'scared',
      lookAt: { prop: 'balloon' },
      ...ARMS.shrugging,
    },
    {
      atMs: 1160,
      holdMs: HIT_MS - 1200,
      pose: POSES.lookUp,
      expression: 'shouting',
      ...ARMS.out,
      ...LEGS.knockKneed,
    },
    { atMs: HIT_MS, holdMs: 200, pose: POSES.recoil, headTurn: 1 },
    {
      atMs: 1860,
      holdMs: 300,
      pose: POSES.drenched,
      expression: 'chewing',
      lookAt: 'partner',
      headTurn: 1,
    },
    { atMs: SPIT_MS - 80, torsoDegrees: -10, squash: -0.04 },
    { atMs: SPIT_MS, holdMs: 360, pose: POSES.leanIn, expression: 'kissing' },
    ...createShakingOff({ fromMs: SHAKE_OFF_MS, toMs: 3220, count: 2 }),
  ],
  props: [
    {
      art: drawSplat('#A5DFFF', '#3D9BF5'),
      size: 250,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        {
          atMs: HIT_MS - 10,
          at: targetReceiver('cheek', { x: 20, y: -14 }),
          scale: 0.75,
          opacity: 0.9,
          layer: 'behind',
        },
        {
          atMs: BURST_MS + 120,
          ease: 'decelerate',
          at: targetReceiver('nose'),
          scale: 1,
          opacity: 0.7,
          layer: 'front',
        },
        { atMs: 1900, ease: 'accelerate', at: targetReceiver('ground'), scaleY: 0.15 },
      ],
    },
    {
      name: 'balloon',
      art: FILLED_BALLOON,
      size: 88,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, { at: IN_HAND }),
        { atMs: 600, arc: 60, at: IN_HAND, scaleX: 0.9, scaleY: 1.1 },
        { atMs: 680, scaleX: 1.25, scaleY: 0.8 },
        { atMs: THROW_MS, ease: 'elastic', scaleX: 1, scaleY: 1 },
        {
          atMs: HIT_MS,
          arc: 110,
          at: targetReceiver('cheek', { x: 22, y: -16 }),
          contact: targetReceiver('cheek'),
          degrees: 340,
          scaleX: 0.8,
          scaleY: 1.2,
        },
        { atMs: BURST_MS, scaleX: 0.5, scaleY: 1.5 },
      ],
    },
    {
      art: PUDDLE,
      size: 260,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [{ atMs: 1900, holdMs: 1350, at: targetReceiver('ground'), layer: 'behind' }],
    },
  ],
  effects: [
    {
      type: 'burst',
      particles: [drawConfetti('#E23C8B')],
      atMs: BURST_MS,
      at: targetReceiver('cheek'),
      count: 3,
      size: 34,
      distance: 150,
      spinDegrees: 300,
    },
    {
      ...EFFECTS.rain,
      atMs: BURST_MS,
      durationMs: 1200,
      at: targetReceiver('forehead'),
      count: 5,
      size: 24,
      distance: 240,
    },
    {
      ...EFFECTS.waterStream,
      atMs: SPIT_MS,
      durationMs: 380,
      at: targetReceiver('mouth', { x: 14 }),
      to: targetSender('cheek'),
      size: 30,
      distance: 40,
      spread: 6,
      lifetimeMs: 220,
    },
  ],
  camera: createPushIn({ fromMs: HIT_MS, toMs: 2700, x: 6, zoom: 1.2 }),
  ...createAccentTracks([
    { atMs: THROW_MS, sound: 'whoosh' },
    { atMs: HIT_MS, sound: 'splash', impact: 'heavy' },
    { atMs: SPIT_MS + 140, sound: 'splash', impact: 'tap' },
  ]),
};

import wavingImage from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import { targetPartner, targetReceiver, type Target } from '../../../engine/clips/format/targets';
import { repeatKeyframes, type Repetition } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { createRingWaves } from './ringing';

const NOTICE_MS = 620;

/** Waves at eye level, clear of the face. `side` is 1 for the lead arm and -1 for the rear arm. */
function createHighWaving(repetition: Repetition, side: 1 | -1): ActorKeyframe[] {
  const arm = side === 1 ? 'leadArm' : 'rearArm';
  return repeatKeyframes(
    repetition,
    {
      torsoDegrees: -3 * side,
      [arm]: { ...positionHand(114 * side, -38, 'open'), wristDegrees: -6 * side },
    },
    {
      torsoDegrees: -7 * side,
      [arm]: { ...positionHand(98 * side, -54, 'open'), wristDegrees: -28 * side },
    },
  );
}

function createMotionLines(atMs: number, hand: Target): Effect {
  return {
    ...createRingWaves(atMs, { ...hand, y: -10 }),
    size: 84,
    lifetimeMs: 340,
    layer: 'behind',
  };
}

export const WAVE: ActionArt = {
  icon: wavingImage,
  durationMs: 2500,
  keyMs: 1480,
  sender: [
    { atMs: 160, expression: 'happy', lookAt: 'partner', squash: 0.06, ...LEGS.bent },
    { atMs: 440, ease: 'decelerate', arc: 16, pose: POSES.wave, advance: -12, ...LEGS.heelUp },
    ...createHighWaving({ fromMs: 600, toMs: 1480, count: 3 }, 1),
    { atMs: 1640, expression: 'laughing', ...LEGS.straight },
    {
      atMs: 1900,
      holdMs: 300,
      pose: ARMS.behindBack,
      expression: 'happy',
      torsoDegrees: 7,
      headDegrees: -12,
      ...LEGS.toeDown,
    },
  ],
  receiver: [
    { atMs: 220, holdMs: 200, lookAt: 'partner', headDegrees: 4 },
    {
      atMs: NOTICE_MS,
      ease: 'overshoot',
      holdMs: 140,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
      headDegrees: -6,
      squash: -0.05,
    },
    {
      atMs: 1000,
      arc: 14,
      pose: POSES.pleased,
      lookAt: 'partner',
      leadArm: ARMS.relaxed.leadArm,
      rearArm: positionHand(-98, -54, 'open'),
    },
    ...createHighWaving({ fromMs: 1300, toMs: 2200, count: 3 }, -1),
  ],
  effects: [
    ...[700, 1050, 1400].map(atMs => createMotionLines(atMs, LEAD_HAND)),
    ...[1400, 1750].map(atMs => createMotionLines(atMs, targetReceiver('rearHand'))),
    {
      ...EFFECTS.exclamation,
      atMs: NOTICE_MS - 80,
      size: 44,
      lifetimeMs: 420,
      at: targetReceiver('headTop', { x: -80, y: -10 }),
    },
  ],
  camera: createPushIn({ fromMs: 900, toMs: 2000, zoom: 1.14, y: -186, x: 0 }),
  haptics: [{ atMs: 440, type: 'selection' }],
  sounds: [{ atMs: NOTICE_MS, name: 'pop' }],
};

import wavingImage from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { repeatKeyframes, type Repetition } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { createPushIn } from '../../effects/pushIn';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const NOTICE_MS = 620;

/** Waves at eye level, clear of the face. */
function createHighWaving(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { torsoDegrees: -3, leadArm: { ...positionHand(108, -50, 'open'), wristDegrees: 4 } },
    { torsoDegrees: -8, leadArm: { ...positionHand(92, -62, 'open'), wristDegrees: -24 } },
  );
}

export const WAVE: ActionArt = {
  icon: wavingImage,
  durationMs: 2500,
  keyMs: 1480,
  sender: [
    { atMs: 160, expression: 'happy', lookAt: 'partner', squash: 0.06, ...LEGS.bent },
    { atMs: 440, ease: 'decelerate', arc: 16, pose: POSES.wave, advance: -30, ...LEGS.heelUp },
    ...createHighWaving({ fromMs: 600, toMs: 1480, count: 3 }),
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
      pose: POSES.wave,
      lookAt: 'partner',
      advance: -30,
      rearArm: ARMS.onHips.rearArm,
    },
    ...createHighWaving({ fromMs: 1300, toMs: 2200, count: 3 }),
  ],
  effects: [
    {
      ...EFFECTS.exclamation,
      atMs: NOTICE_MS - 80,
      size: 44,
      lifetimeMs: 420,
      at: targetReceiver('headTop', { x: -80, y: -10 }),
    },
  ],
  camera: createPushIn({ fromMs: 900, toMs: 2000, zoom: 1.14, y: -186 }),
  haptics: [{ atMs: 440, type: 'selection' }],
  sounds: [{ atMs: NOTICE_MS, name: 'pop' }],
};

import chiliImage from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import fireImage from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawGlow } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const CHILI = createEatenGift({
  food: { art: chiliImage, size: 92, pivot: { x: 0.14, y: -0.32 } },
  uprightDegrees: 138,
  crumbColor: '#E8224F',
  reaction: {
    durationMs: 1850,
    sender: [
      { atMs: 120, holdMs: 240, pose: POSES.gasp },
      { atMs: 480, pose: POSES.leanBack, expression: 'shouting', advance: -20, travel: 'slide' },
      ...repeatKeyframes(
        { fromMs: 580, toMs: 1240, count: 4 },
        { lift: 14, advance: -50, ...ARMS.wide, ...LEGS.kneeUp },
        { lift: 4, ...ARMS.out, ...LEGS.heelUp },
      ),
      { atMs: 1420, holdMs: 130, pose: POSES.dizzy },
    ],
    props: [
      {
        art: drawGlow('#FF2A1F'),
        size: 210,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [{ atMs: 240, holdMs: 1100, opacity: 0.7, at: targetSender('nose') }],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [fireImage],
        atMs: 440,
        durationMs: 720,
        at: targetSender('mouth', { x: 20, y: 6 }),
        to: targetSender('mouth', { x: 200, y: 30 }),
        count: 7,
        size: 70,
        distance: 0,
        spread: 70,
        lifetimeMs: 380,
      },
      {
        ...EFFECTS.steam,
        atMs: 160,
        at: targetSender('headTop', { y: -24 }),
        size: 44,
        spread: 130,
        lifetimeMs: 500,
      },
    ],
    haptics: [{ atMs: 460, type: 'heavy' }],
    shakes: [{ atMs: 460, strength: 5 }],
  },
});

import donutImage from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { BITE_MS, CHEWING, createEating } from '../uses/eat';
import { CLOSE_UP } from '../uses/handling';
import { WATCHING_POSES, createDancing } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const SHARED_BITE_MS = 1900;
const DANCE = { fromMs: 2380, toMs: 3140, count: 2 };

function drawSprinkle(color: string): Shape[] {
  return [strokePath('M-30 0H30', color, 32)];
}

export const DONUT: GiftArt = {
  image: donutImage,
  use: createEating({
    food: { art: donutImage, size: 88, pivot: { x: 0.34, y: 0.38 }, tip: { x: -0.32, y: -0.16 } },
    heldDegrees: 20,
    biteDegrees: -8,
    crumbColor: '#7A4536',
    leftover: {
      art: LEFTOVERS.donut,
      keyframes: [
        { atMs: 1700, moveMs: 400, holdMs: SHARED_BITE_MS - 1700, degrees: 60 },
        { atMs: SHARED_BITE_MS + 100, scale: 0.2, at: targetReceiver('mouth') },
      ],
    },
    watching: WATCHING_POSES.hungry,
    ending: {
      durationMs: 3450,
      keyMs: BITE_MS - 40,
      sender: [
        ...CHEWING,
        { atMs: 1380, expression: 'confused', lookAt: 'partner', headDegrees: -7 },
        {
          atMs: 1760,
          holdMs: 200,
          expression: 'happy',
          advance: 20,
          torsoDegrees: 5,
          leadArm: { reach: targetPartner('mouth', { x: 62, y: 34 }), handShape: 'grip' },
        },
        { atMs: 2180, pose: POSES.pleased, advance: 0 },
        ...createDancing(DANCE),
      ],
      receiver: [
        { atMs: 1340, advance: 20, torsoDegrees: 10, headDegrees: -8 },
        {
          atMs: 1760,
          holdMs: SHARED_BITE_MS - 1760,
          pose: POSES.leanIn,
          expression: 'laughing',
          headDegrees: -10,
          advance: 20,
        },
        { atMs: 2140, pose: ARMS.onCheeks, expression: 'chewing', squash: 0.05, advance: 0 },
        ...repeatKeyframes(
          DANCE,
          { pose: POSES.danceBack, expression: 'content' },
          { pose: POSES.danceForward },
        ),
      ],
      effects: [
        {
          ...EFFECTS.confettiFall,
          particles: ['#F25CC1', '#2F8FF0', '#FFC83D', '#FFFFFF'].map(drawSprinkle),
          atMs: 2100,
          at: targetWorld(0, -420),
          lifetimeMs: 800,
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 2050 }),
      accents: [
        { atMs: SHARED_BITE_MS, sound: 'crunch', impact: 'tap' },
        { atMs: DANCE.fromMs, sound: 'sparkle' },
      ],
    },
  }),
};

import penguinImage from '@lobehub/fluent-emoji-3d/assets/1f427.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { PENGUIN } from '../../pets/penguin';
import { LOOK_AT_PET, createPetProp } from '../../pets/pet';
import { LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const STEP_MS = 220;
const DIVE_MS = 2500;
const WADDLE_XS = [14, 28, 42, 42, 28, 14];
const FLIPPERS: PoseSpec = {
  leadArm: { shoulderDegrees: -22, elbowDegrees: 0, wristDegrees: -65, handShape: 'open' },
  rearArm: { shoulderDegrees: 22, elbowDegrees: 0, wristDegrees: 65, handShape: 'open' },
};

const WADDLE_STEPS = WADDLE_XS.map((x, index) => ({
  atMs: 1100 + index * STEP_MS,
  x,
  degrees: index % 2 === 0 ? -12 : 12,
}));

export const PENGUIN_GIFT: GiftArt = {
  image: penguinImage,
  use: {
    durationMs: 3500,
    keyMs: 1540,
    sender: [
      { atMs: 300, expression: 'surprised', lookAt: LOOK_AT_PET, headTurn: -1, faceOffsetY: 5 },
      { atMs: 880, pose: FLIPPERS, expression: 'happy', advance: -40, faceOffsetY: 4 },
      ...WADDLE_STEPS.map(({ atMs, x, degrees }): ActorKeyframe => ({
        atMs,
        advance: x - 50,
        rootDegrees: degrees,
        travel: 'slide',
        ease: 'smooth',
        arc: 8,
      })),
      { atMs: 2650, holdMs: 100, pose: POSES.gasp },
      { atMs: 3050, holdMs: 220, pose: POSES.pointAndLaugh, lookAt: 'partner' },
    ],
    receiver: [
      {
        atMs: 800,
        holdMs: 300,
        pose: POSES.think,
        lookAt: LOOK_AT_PET,
        advance: -40,
        faceOffsetY: 5,
      },
      { atMs: 1450, pose: POSES.giggle },
      ...createBouncing({ fromMs: 1600, toMs: 2300, count: 3 }),
      { atMs: DIVE_MS, pose: POSES.crouch, expression: 'surprised' },
      {
        atMs: 2760,
        ease: 'decelerate',
        pose: POSES.jump,
        expression: 'scared',
        lift: 76,
        ...LEGS.tucked,
      },
      {
        atMs: 3060,
        ease: 'accelerate',
        holdMs: 160,
        pose: POSES.land,
        expression: 'surprised',
        headTurn: -1,
      },
    ],
    props: [
      createPetProp(PENGUIN, {
        acts: [
          { atMs: 0, behavior: 'travel' },
          { atMs: DIVE_MS - 200, behavior: 'rejoice' },
        ],
        keyframes: [
          { atMs: 20, layer: 'front', at: targetWorld(-410, 6) },
          ...[-310, -210, -110, -20].map((x, index): PropKeyframe => ({
            atMs: (index + 1) * STEP_MS,
            arc: 10,
            degrees: index % 2 === 0 ? -12 : 12,
            at: targetWorld(x, 6),
          })),
          ...WADDLE_STEPS.map(({ atMs, x, degrees }) => ({
            atMs,
            arc: 8,
            degrees: degrees * 1.5,
            at: targetWorld(x - 20, 6),
          })),
          { atMs: 2340, degrees: -10, scaleY: 0.86 },
          { atMs: DIVE_MS + 60, arc: 30, degrees: 78, scaleY: 1, at: targetWorld(0, -28) },
          { atMs: 3150, ease: 'linear', at: targetWorld(400, -28) },
        ],
      }),
    ],
    effects: [{ ...EFFECTS.dust, atMs: DIVE_MS + 60, at: targetWorld(20, -10), distance: 70 }],
    camera: createPushIn({ fromMs: 1300, toMs: 2200, x: 0, zoom: 1.18 }),
    ...createAccentTracks([
      { atMs: 1100, sound: 'squeak' },
      { atMs: DIVE_MS, sound: 'slideDown', impact: 'tap' },
    ]),
  },
};

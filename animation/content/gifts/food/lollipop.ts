import lollipopImage from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawSparkle } from '../../effects/particleArt';
import { ARM_HOLDING_OUT } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLickedGift } from '../uses/lick';

export const LOLLIPOP = createLickedGift({
  treat: { art: lollipopImage, size: 88, pivot: { x: 0.32, y: 0.32 } },
  uprightDegrees: 45,
  reaction: {
    durationMs: 1500,
    sender: [
      ...repeatKeyframes(
        { fromMs: 220, toMs: 940, count: 2 },
        {
          expression: 'dizzy',
          rootDegrees: -7,
          headDegrees: -9,
          rearArm: ARMS.wide.rearArm,
          ...LEGS.kneeUp,
        },
        { rootDegrees: 4, headDegrees: 5, ...LEGS.heelUp },
      ),
      { atMs: 1180, pose: POSES.laugh, leadArm: ARM_HOLDING_OUT },
    ],
    effects: [
      {
        type: 'orbit',
        particles: ['#FF5C7A', '#FFC83D', '#3DDC97', '#6C63FF', '#FF8A3D'].map(drawSparkle),
        durationMs: 1250,
        at: targetSender('headTop', { y: -14 }),
        count: 5,
        size: 42,
        distance: 104,
      },
    ],
  },
});

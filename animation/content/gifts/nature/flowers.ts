import flowersImage from '@lobehub/fluent-emoji-3d/assets/1f490.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawPetal } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { SNIFF, SNIFF_END_MS, createScent, createSniffedKeyframes } from '../uses/sniff';

const SHARE_MS = 2400;
const STOW_MS = 3250;
const UPRIGHT_DEGREES = 48;

export const FLOWERS: GiftArt = {
  image: flowersImage,
  use: {
    durationMs: 3500,
    keyMs: 1000,
    sender: [
      ...SNIFF.sender,
      {
        atMs: 1800,
        expression: 'loving',
        lift: 48,
        squash: 0,
        leadArm: positionHand(98, 10, 'grip'),
        rearArm: ARMS.wide.rearArm,
        ...LEGS.heelUp,
      },
      {
        atMs: SHARE_MS,
        holdMs: 520,
        pose: POSES.offer,
        lookAt: 'partner',
        advance: 24,
        leadArm: positionHand(108, 30, 'grip'),
      },
      { atMs: STOW_MS, pose: REACHING_BEHIND, advance: 0 },
    ],
    receiver: [
      ...SNIFF.receiver,
      { atMs: 1850, pose: POSES.lookUp, expression: 'surprised' },
      {
        atMs: SHARE_MS + 100,
        holdMs: 200,
        pose: ARMS.behindBack,
        expression: 'content',
        headDegrees: 10,
        faceOffsetY: 5,
      },
      { atMs: 3050, holdMs: 120, pose: POSES.adore, lift: 40 },
    ],
    props: [
      {
        art: flowersImage,
        size: 124,
        pivot: { x: 0.25, y: 0.25 },
        keyframes: [
          ...createSniffedKeyframes(UPRIGHT_DEGREES),
          { atMs: 1800, degrees: UPRIGHT_DEGREES + 6 },
          { atMs: SHARE_MS, degrees: UPRIGHT_DEGREES + 20 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      createScent('#FFD1E8'),
      {
        type: 'fall',
        particles: ['#FF6FB5', '#FFC83D', '#FFD1E8'].map(drawPetal),
        atMs: SNIFF_END_MS,
        at: targetWorld(0, -420),
        count: 10,
        size: 26,
        distance: 360,
        spread: 520,
        lifetimeMs: 950,
        spinDegrees: 260,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ fromMs: 800, toMs: 1300, x: -10 }),
    ...createAccentTracks([
      { atMs: SNIFF_END_MS, sound: 'slideUp', impact: 'tap' },
      { atMs: 2800, sound: 'chime' },
    ]),
  },
};

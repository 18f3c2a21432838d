import megaphoneImage from '@lobehub/fluent-emoji-3d/assets/1f4e3.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { AnchorName } from '../../../engine/rig/anchors';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createJump, createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { drawPomPom } from './props/party';

const STAR_JUMP_MS = 1850;
const POM_POM = drawPomPom('#FF3D8B', '#FFD84D');

const CHANT_FORWARD: PoseSpec = {
  expression: 'happy',
  torsoDegrees: -6,
  leadArm: positionHand(104, -58),
  rearArm: positionHand(-62, 40),
  ...LEGS.kneeUp,
};
const CHANT_BACKWARD: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: 6,
  leadArm: positionHand(58, 40),
  rearArm: positionHand(-112, -58),
  ...LEGS.heelUp,
};
const HIGH_V: PoseSpec = { leadArm: CHANT_FORWARD.leadArm, rearArm: CHANT_BACKWARD.rearArm };
const STAR_JUMP: PoseSpec = {
  ...HIGH_V,
  expression: 'laughing',
  lift: 100,
  leadLeg: { hipDegrees: -66, kneeDegrees: 0 },
  rearLeg: { hipDegrees: 66, kneeDegrees: 0 },
};

function createPomPom(hand: AnchorName): Prop {
  return {
    art: POM_POM,
    size: 88,
    keyframes: [
      { atMs: 200, layer: 'front', at: targetSender(hand) },
      ...repeatKeyframes({ fromMs: 300, toMs: 2650, count: 10 }, { degrees: 22 }, { degrees: -22 }),
    ],
  };
}

export const CHEER: ActionArt = {
  icon: megaphoneImage,
  durationMs: 3000,
  keyMs: STAR_JUMP_MS + 60,
  sender: [
    { atMs: 200, pose: POSES.crouch, expression: 'happy', advance: -14 },
    ...repeatKeyframes(
      { fromMs: 440, toMs: 1340, count: 2 },
      { pose: CHANT_FORWARD, arc: 14, holdMs: 90 },
      { pose: CHANT_BACKWARD, arc: 14, holdMs: 90 },
    ),
    { atMs: STAR_JUMP_MS - 240, pose: POSES.crouch },
    { atMs: STAR_JUMP_MS, ease: 'decelerate', holdMs: 100, pose: STAR_JUMP },
    { atMs: 2150, ease: 'accelerate', pose: POSES.land },
    {
      atMs: 2380,
      ease: 'overshoot',
      holdMs: 300,
      pose: HIGH_V,
      expression: 'winking',
      ...LEGS.apart,
    },
  ],
  receiver: [
    { atMs: 260, holdMs: 380, pose: POSES.sad },
    { atMs: 820, ease: 'overshoot', pose: POSES.stand, expression: 'surprised' },
    { atMs: 1040, expression: 'happy', ...ARMS.guard },
    ...createNodding({ fromMs: 1160, toMs: 1560, count: 2 }),
    {
      atMs: STAR_JUMP_MS,
      ease: 'overshoot',
      holdMs: 200,
      pose: POSES.flex,
      expression: 'starstruck',
    },
    ...createJump(2450),
  ],
  props: [createPomPom('leadHand'), createPomPom('rearHand')],
  effects: [
    {
      ...EFFECTS.starBurst,
      atMs: STAR_JUMP_MS - 160,
      at: targetReceiver('head'),
      count: 7,
      size: 44,
      distance: 180,
      lifetimeMs: 750,
      layer: 'behind',
    },
  ],
  haptics: [
    { atMs: 440, type: 'selection' },
    { atMs: 1040, type: 'selection' },
    { atMs: STAR_JUMP_MS, type: 'success' },
  ],
};

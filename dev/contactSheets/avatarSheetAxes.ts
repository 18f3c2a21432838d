import { createRandomAvatars } from '@poppet/animation/content/closet/createRandomAvatar';
import {
  EXPRESSIONS,
  FRONT_POSE,
  GAZES,
  HAND_SHAPES,
  type Pose,
} from '@poppet/animation/engine/rig/pose';
import { AVATAR_COLOR_IDS, AVATAR_SLOTS, ITEMS_BY_KIND, wearItem, type Avatar } from '@poppet/core';
import fc from 'fast-check';
import { SAMPLE_AVATARS } from '../sampleAvatars';
import { SHEET_POSES } from './avatarSheetPoses';

export interface Subject {
  avatar: Avatar;
  pose: Pose;
}

/** One value of an axis, such as one hair style or one expression. */
export interface Variant {
  name: string;
  apply: (subject: Subject) => Subject;
}

const RANDOM_AVATAR_COUNT = 24;
const RANDOM_SEED = Number(process.env.SEED ?? 1);
const RANDOM_STEP_COUNT = 1000;

function createSeededRandom(seed: number): () => number {
  const step = fc.noBias(fc.nat(RANDOM_STEP_COUNT - 1));
  const [steps] = fc.sample(fc.infiniteStream(step), { seed, numRuns: 1 });
  return () => Number(steps?.next().value) / RANDOM_STEP_COUNT;
}

function varyAvatar(name: string, change: (avatar: Avatar) => Avatar): Variant {
  return { name, apply: ({ avatar, pose }) => ({ avatar: change(avatar), pose }) };
}

function varyPose(name: string, changes: Partial<Pose>): Variant {
  return { name, apply: ({ avatar, pose }) => ({ avatar, pose: { ...pose, ...changes } }) };
}

const SLOT_AXES = AVATAR_SLOTS.map((slot): [string, Variant[]] => [
  slot,
  ITEMS_BY_KIND.closet
    .filter(item => item.slot === slot)
    .map(({ id }) => varyAvatar(id, avatar => wearItem(avatar, slot, id))),
]);

const COLOR_AXES = Object.entries(AVATAR_COLOR_IDS).map(([slot, colorIds]): [string, Variant[]] => [
  `${slot}Color`,
  colorIds.map(id =>
    varyAvatar(id, avatar => ({ ...avatar, colors: { ...avatar.colors, [slot]: id } })),
  ),
]);

export const VARIANTS_BY_AXIS: Record<string, Variant[]> = {
  ...Object.fromEntries([...SLOT_AXES, ...COLOR_AXES]),
  sample: Object.entries(SAMPLE_AVATARS).map(([name, avatar]) => varyAvatar(name, () => avatar)),
  random: createRandomAvatars(RANDOM_AVATAR_COUNT, createSeededRandom(RANDOM_SEED)).map(
    (avatar, index) => varyAvatar(`${index + 1}`, () => avatar),
  ),
  pose: Object.entries(SHEET_POSES).map(([name, pose]) => varyPose(name, pose)),
  turn: [
    varyPose('front', { view: FRONT_POSE.view, headTurn: FRONT_POSE.headTurn }),
    varyPose('threeQuarter', {}),
    varyPose('overShoulder', { headTurn: -1 }),
  ],
  gaze: GAZES.map(gaze => varyPose(gaze, { gaze })),
  expression: EXPRESSIONS.map(expression => varyPose(expression, { expression })),
  hand: HAND_SHAPES.map(handShape =>
    varyPose(handShape, {
      leadArm: { shoulderDegrees: -70, elbowDegrees: -25, handShape },
      rearArm: { shoulderDegrees: 80, elbowDegrees: 60, handShape },
    }),
  ),
};

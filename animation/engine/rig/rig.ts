import type { Point } from '../shapes/shape';
import type { BoneAnchor, BoneAnchorName } from './anchors';
import {
  getHeadView,
  HEAD_TURNS,
  type ArmPose,
  type BodyView,
  type HeadView,
  type LegPose,
  type Pose,
} from './pose';
import { BONE_LENGTHS, TURNED_BODY_WIDTH } from './proportions';

export const RIG_WIDTH = 240;
export const RIG_HEIGHT = 360;
export const GROUND_Y = 350;

/** The center of the hips of a standing avatar on the rig canvas. */
export const ROOT_POSITION: Point = { x: 120, y: 239 };

const ORIGIN: Point = { x: 0, y: 0 };
const FACE_SLIDE_PER_TURN = 13;
/** Hanging hair swings around this point of the head bone. */
const HAIR_PIVOT_Y = -76;
/** Costume ears swing around this point, and shift with the crown as the head turns. */
const EAR_PIVOT_Y = -108;
const EAR_SHIFT_PER_TURN = 3;
const SEATED_SKIRT_LENGTH = 0.45;

/** The measurements of one face shape and body shape. It is plain data for the UI thread. */
export interface Rig {
  key: string;
  faceWidth: number;
  /** Keeps hanging arms clear of wide hips. */
  armSpreadDegrees: number;
  joints: Record<BodyView, Record<'leadShoulder' | 'rearShoulder' | 'leadHip' | 'rearHip', Point>>;
  anchors: Record<HeadView, Record<BoneAnchorName, BoneAnchor>>;
}

/** The position and clockwise rotation of a bone on the rig canvas. */
export interface BoneTransform extends Point {
  degrees: number;
  lengthScale: number;
  /** Applies to the drawing on the bone, and not to its children. */
  widthScale?: number;
}

export function attachBone(
  parent: BoneTransform,
  pivot: Point,
  degrees: number,
  lengthScale = 1,
): BoneTransform {
  'worklet';
  const radians = (parent.degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const pivotY = pivot.y * parent.lengthScale;
  return {
    x: parent.x + pivot.x * cosine - pivotY * sine,
    y: parent.y + pivot.x * sine + pivotY * cosine,
    degrees: parent.degrees + degrees,
    lengthScale,
  };
}

function attachArm(torso: BoneTransform, shoulder: Point, arm: ArmPose, spreadDegrees: number) {
  'worklet';
  const { shoulderDegrees, elbowDegrees, wristDegrees = 0, lengthScale } = arm;
  const upper = attachBone(torso, shoulder, shoulderDegrees + spreadDegrees, lengthScale);
  const lower = attachBone(upper, { x: 0, y: BONE_LENGTHS.upperArm }, elbowDegrees, lengthScale);
  return { upper, lower, hand: attachBone(lower, { x: 0, y: BONE_LENGTHS.forearm }, wristDegrees) };
}

function attachLeg(root: BoneTransform, hip: Point, leg: LegPose) {
  'worklet';
  const upper = attachBone(root, hip, leg.hipDegrees);
  return { upper, lower: attachBone(upper, { x: 0, y: BONE_LENGTHS.thigh }, leg.kneeDegrees) };
}

/** A skirt rides up when both thighs rise, so that it does not hang through a seat. */
function attachHips(root: BoneTransform, pose: Pose): BoneTransform {
  'worklet';
  const lowerThighDegrees = Math.min(
    Math.abs(pose.leadLeg.hipDegrees),
    Math.abs(pose.rearLeg.hipDegrees),
  );
  const length = Math.max(SEATED_SKIRT_LENGTH, Math.cos((lowerThighDegrees * Math.PI) / 180));
  return {
    ...attachBone(root, ORIGIN, pose.skirtDegrees, length),
    widthScale: pose.view === 'front' ? 1 : TURNED_BODY_WIDTH,
  };
}

/** Returns the offset of the face on the head. */
export function getFaceOffset(pose: Pose): Point {
  'worklet';
  const remainder = pose.headTurn - HEAD_TURNS[getHeadView(pose)];
  return { x: remainder * FACE_SLIDE_PER_TURN, y: pose.faceOffsetY };
}

export function computeSkeleton(pose: Pose, rig: Rig) {
  'worklet';
  const joints = rig.joints[pose.view];
  const root: BoneTransform = {
    x: ROOT_POSITION.x + pose.rootOffsetX,
    y: ROOT_POSITION.y + pose.rootOffsetY,
    degrees: pose.rootDegrees,
    lengthScale: 1,
  };
  const torso = attachBone(root, ORIGIN, pose.torsoDegrees);
  const head = attachBone(torso, { x: 0, y: -BONE_LENGTHS.torso }, pose.headDegrees);
  const hairPivot = attachBone(head, { x: 0, y: HAIR_PIVOT_Y }, pose.hairDegrees);
  const earShift = HEAD_TURNS[getHeadView(pose)] * EAR_SHIFT_PER_TURN;
  const earPivot = attachBone(head, { x: earShift, y: EAR_PIVOT_Y }, pose.earDegrees);
  const leadArm = attachArm(torso, joints.leadShoulder, pose.leadArm, -rig.armSpreadDegrees);
  const rearArm = attachArm(torso, joints.rearShoulder, pose.rearArm, rig.armSpreadDegrees);
  const leadLeg = attachLeg(root, joints.leadHip, pose.leadLeg);
  const rearLeg = attachLeg(root, joints.rearHip, pose.rearLeg);
  return {
    root,
    hips: attachHips(root, pose),
    torso,
    head,
    headBack: head,
    hair: attachBone(hairPivot, { x: 0, y: -HAIR_PIVOT_Y }, 0),
    ears: attachBone(earPivot, { x: 0, y: -EAR_PIVOT_Y }, 0),
    face: attachBone(head, getFaceOffset(pose), 0),
    leadUpperArm: leadArm.upper,
    leadForearm: leadArm.lower,
    leadHand: leadArm.hand,
    rearUpperArm: rearArm.upper,
    rearForearm: rearArm.lower,
    rearHand: rearArm.hand,
    leadThigh: leadLeg.upper,
    leadShin: leadLeg.lower,
    rearThigh: rearLeg.upper,
    rearShin: rearLeg.lower,
  };
}

export type Skeleton = ReturnType<typeof computeSkeleton>;
export type BoneName = keyof Skeleton | 'thighGusset' | 'shinGusset';

import type { Point } from '../shapes/shape';
import type { Pose } from './pose';

export const RIG_WIDTH = 240;
export const RIG_HEIGHT = 360;
export const GROUND_Y = 350;

/** The pivot of each bone in the coordinates of its parent. */
export const PIVOTS = {
  root: { x: 120, y: 256 },
  torso: { x: 0, y: 0 },
  head: { x: 0, y: -84 },
  leadUpperArm: { x: 30, y: -66 },
  rearUpperArm: { x: -30, y: -66 },
  forearm: { x: 0, y: 36 },
  hand: { x: 0, y: 40 },
  leadThigh: { x: 18, y: 2 },
  rearThigh: { x: -18, y: 2 },
  shin: { x: 0, y: 38 },
} as const;

/** The position and clockwise rotation of a bone on the rig canvas. */
export interface BoneTransform extends Point {
  degrees: number;
  lengthScale: number;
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

export function computeSkeleton(pose: Pose) {
  'worklet';
  const { leadArm, rearArm, leadLeg, rearLeg } = pose;
  const root = {
    x: PIVOTS.root.x + pose.rootOffsetX,
    y: PIVOTS.root.y + pose.rootOffsetY,
    degrees: pose.rootDegrees,
    lengthScale: 1,
  };
  const torso = attachBone(root, PIVOTS.torso, pose.torsoDegrees);
  const head = attachBone(torso, PIVOTS.head, pose.headDegrees);
  const leadUpperArm = attachBone(
    torso,
    PIVOTS.leadUpperArm,
    leadArm.shoulderDegrees,
    leadArm.lengthScale,
  );
  const rearUpperArm = attachBone(
    torso,
    PIVOTS.rearUpperArm,
    rearArm.shoulderDegrees,
    rearArm.lengthScale,
  );
  const leadForearm = attachBone(
    leadUpperArm,
    PIVOTS.forearm,
    leadArm.elbowDegrees,
    leadArm.lengthScale,
  );
  const rearForearm = attachBone(
    rearUpperArm,
    PIVOTS.forearm,
    rearArm.elbowDegrees,
    rearArm.lengthScale,
  );
  const leadThigh = attachBone(root, PIVOTS.leadThigh, leadLeg.hipDegrees);
  const rearThigh = attachBone(root, PIVOTS.rearThigh, rearLeg.hipDegrees);
  return {
    root,
    torso,
    head,
    face: attachBone(head, { x: pose.faceOffsetX, y: pose.faceOffsetY }, 0),
    leadUpperArm,
    leadForearm,
    leadHand: attachBone(leadForearm, PIVOTS.hand, leadArm.wristDegrees ?? 0),
    rearUpperArm,
    rearForearm,
    rearHand: attachBone(rearForearm, PIVOTS.hand, rearArm.wristDegrees ?? 0),
    leadThigh,
    leadShin: attachBone(leadThigh, PIVOTS.shin, leadLeg.kneeDegrees),
    rearThigh,
    rearShin: attachBone(rearThigh, PIVOTS.shin, rearLeg.kneeDegrees),
  };
}

export type Skeleton = ReturnType<typeof computeSkeleton>;
export type BoneName = keyof Skeleton;

import type { Point } from '../shapes/shape';
import { attachBone, type BoneName, type BoneTransform, type Skeleton } from './rig';

// A gusset is the triangle of cloth that joins the two legs of a skirt. Its apex is at the root, and
// its hem runs between the legs. It is not in the skeleton, so it is computed only for a skirt.

/** The size at which a gusset is drawn, with its apex at the origin and its hem below. */
export const GUSSET_SIZE = { halfWidth: 36, length: 70 };

/** The inner corner of a skirt's hem, in the coordinates of the leg bone that carries it. */
const THIGH_HEM_CORNER: Point = { x: 24, y: 54 };
const SHIN_HEM_CORNER: Point = { x: 20, y: 46 };

/** When a shin bends further away from the other leg, the gusset's corner slides to its knee. */
const MAX_BEND_DEGREES = 40;

interface Leg {
  thigh: BoneTransform;
  hemBone: BoneTransform;
}

/** Returns the clockwise angle of `point` from the downward axis of `root`, and its distance. */
function measureFromRoot(root: BoneTransform, point: Point) {
  'worklet';
  const offset = { x: point.x - root.x, y: point.y - root.y };
  const { x, y } = attachBone({ x: 0, y: 0, degrees: -root.degrees, lengthScale: 1 }, offset, 0);
  return { radians: Math.atan2(-x, y), distance: Math.hypot(x, y) };
}

/** The triangle is isosceles, because a view cannot be skewed on Android. */
function spanLegs(root: BoneTransform, lead: Leg, rear: Leg, corner: Point): BoneTransform {
  'worklet';
  /** `side` is 1 for the leg in front, -1 for the leg behind and 0 for the center of the hem. */
  const measureHem = ({ thigh, hemBone }: Leg, side: number) => {
    const outwardBendDegrees = side * (thigh.degrees - hemBone.degrees);
    const y = corner.y * Math.min(Math.max(2 - outwardBendDegrees / MAX_BEND_DEGREES, 0), 1);
    return measureFromRoot(root, attachBone(hemBone, { x: -side * corner.x, y }, 0));
  };
  const isCrossed = measureHem(lead, 0).radians > measureHem(rear, 0).radians;
  const front = measureHem(isCrossed ? rear : lead, 1);
  const back = measureHem(isCrossed ? lead : rear, -1);
  const halfRadians = Math.min(Math.max(0, (back.radians - front.radians) / 2), Math.PI / 2);
  const sideLength = Math.min(front.distance, back.distance);
  return {
    x: root.x,
    y: root.y,
    degrees: root.degrees + ((front.radians + back.radians) * 90) / Math.PI,
    lengthScale: (sideLength * Math.cos(halfRadians)) / GUSSET_SIZE.length,
    widthScale: (sideLength * Math.sin(halfRadians)) / GUSSET_SIZE.halfWidth,
  };
}

/** Returns a bone of `skeleton`, or computes a gusset from it. */
export function getBone(skeleton: Skeleton, boneName: BoneName): BoneTransform {
  'worklet';
  if (boneName !== 'thighGusset' && boneName !== 'shinGusset') return skeleton[boneName];
  const { root, leadThigh, leadShin, rearThigh, rearShin } = skeleton;
  const isLong = boneName === 'shinGusset';
  return spanLegs(
    root,
    { thigh: leadThigh, hemBone: isLong ? leadShin : leadThigh },
    { thigh: rearThigh, hemBone: isLong ? rearShin : rearThigh },
    isLong ? SHIN_HEM_CORNER : THIGH_HEM_CORNER,
  );
}

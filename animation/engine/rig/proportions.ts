/** The factors from the coordinates in which parts are drawn to the coordinates of their bones. */
export const HEAD_SCALE = 0.84;
export const TORSO_SCALE = 1.06;
export const LEG_SCALE = 1.24;
export const HAND_SCALE = 1.1;

/** The body is this much narrower in the three-quarter view. */
export const TURNED_BODY_WIDTH = 0.88;

/** The distances between joints in the coordinates in which parts are drawn. */
export const PART_LENGTHS = { upperArm: 36, forearm: 40, thigh: 38, shin: 32 } as const;

/** The distances between joints on the rig. The shin ends at the ankle. */
export const BONE_LENGTHS = { torso: 89, upperArm: 41, forearm: 46, thigh: 47, shin: 40 } as const;

/** Lengths are in part coordinates, and other values are factors. */
export interface FaceShape {
  width: number;
  chinLength: number;
  jawWidth: number;
  cheekWidth: number;
}

/** Widths are factors of the part coordinates. */
export interface BodyShape {
  shoulderWidth: number;
  chestWidth: number;
  waistWidth: number;
  hipWidth: number;
  limbWidth: number;
  /** How far the belly sags and, in the three-quarter view, protrudes. */
  bellyDepth: number;
}

export interface Build {
  face: FaceShape;
  body: BodyShape;
}

export const DEFAULT_BUILD: Build = {
  face: { width: 1, chinLength: 0, jawWidth: 1, cheekWidth: 1 },
  body: {
    shoulderWidth: 0.96,
    chestWidth: 0.95,
    waistWidth: 0.9,
    hipWidth: 0.92,
    limbWidth: 0.95,
    bellyDepth: 0,
  },
};

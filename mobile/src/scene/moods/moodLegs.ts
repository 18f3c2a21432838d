import type { PoseSpec } from '../clips/actorKeyframe';
import { LEGS } from '../poses/limbs';

/** Spread one of these into a pose or a keyframe to set both legs. */
export const MOOD_LEGS = {
  anklesCrossed: {
    leadLeg: { hipDegrees: -6, kneeDegrees: 44 },
    rearLeg: { hipDegrees: -6, kneeDegrees: 8 },
  },
  toeUp: {
    leadLeg: { hipDegrees: -14, kneeDegrees: -12 },
    rearLeg: LEGS.straight.rearLeg,
  },
  toeDown: {
    leadLeg: { hipDegrees: -22, kneeDegrees: 20 },
    rearLeg: LEGS.straight.rearLeg,
  },
} satisfies Record<string, PoseSpec>;

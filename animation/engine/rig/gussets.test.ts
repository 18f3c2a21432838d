import { DEFAULT_RIG } from './getRig';
import { getBone } from './gussets';
import { IDLE_POSE } from './pose';
import { computeSkeleton } from './rig';

function getGusset(boneName, leadHipDegrees, rearHipDegrees, rootDegrees = 0) {
  const pose = {
    ...IDLE_POSE,
    rootDegrees,
    leadLeg: { hipDegrees: leadHipDegrees, kneeDegrees: 0 },
    rearLeg: { hipDegrees: rearHipDegrees, kneeDegrees: 0 },
  };
  return getBone(computeSkeleton(pose, DEFAULT_RIG), boneName);
}

describe.each(['thighGusset', 'shinGusset'])('%s', boneName => {
  it('has no width between parallel legs', () => {
    expect(getGusset(boneName, 0, 0).widthScale).toBe(0);
  });

  it('widens as the legs part', () => {
    const stepWidth = getGusset(boneName, -20, 20).widthScale;

    expect(getGusset(boneName, -45, 45).widthScale).toBeGreaterThan(stepWidth);
  });

  it('opens between crossed legs', () => {
    expect(getGusset(boneName, 50, -50).widthScale).toBeGreaterThan(0);
  });

  it('points between a raised leg and a standing leg', () => {
    expect(getGusset(boneName, -90, 0).degrees).toBeCloseTo(-41, -1);
  });

  it('keeps its width when the avatar is upside down', () => {
    const uprightWidth = getGusset(boneName, -45, 45).widthScale;

    expect(getGusset(boneName, -45, 45, 180).widthScale).toBeCloseTo(uprightWidth);
  });
});

import { DEPTHS, getLayerDepth } from './layerDepths';
import { FRONT_POSE, IDLE_POSE } from './pose';

const PARTNER_DEPTH = getLayerDepth('torso', IDLE_POSE, false);

function getDepth(bone, leadArm = {}, pose = IDLE_POSE) {
  return getLayerDepth(bone, { ...pose, leadArm: { ...pose.leadArm, ...leadArm } }, true);
}

it('puts the far arm behind its torso in the three-quarter view', () => {
  expect(getDepth('leadForearm')).toBeLessThan(getDepth('torso'));
});

it('keeps both arms with their torso in the front view', () => {
  expect(getDepth('leadForearm', {}, FRONT_POSE)).toBe(getDepth('torso'));
});

it('passes a wrapping arm behind the partner, with its hand in front', () => {
  expect(getDepth('leadForearm', { layer: 'wrap' })).toBeLessThan(PARTNER_DEPTH);
  expect(getDepth('leadHand', { layer: 'wrap' })).toBeGreaterThan(PARTNER_DEPTH);
});

it('puts a held prop between a gripping hand and the body', () => {
  expect(getDepth('leadHand', { handShape: 'grip' })).toBeGreaterThan(DEPTHS.spriteHeld);
  expect(getDepth('torso')).toBeLessThan(DEPTHS.spriteHeld);
});

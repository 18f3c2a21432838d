import { BONE_LENGTHS } from '../../rig/proportions';
import { attachBone } from '../../rig/rig';
import { targetWorld } from '../format/targets';
import { sampleTestClip } from '../testing/sampleTestClip';
import { positionBone } from './positionBone';

function sampleSender(keyframe, direction) {
  return sampleTestClip({ sender: [{ atMs: 500, ...keyframe }] }, 500, direction).actors.sender;
}

it.each([1, -1])(
  'keeps the elbow of a squashed, stretched arm joined in direction %i',
  direction => {
    const actor = sampleSender(
      { squash: 0.5, leadArm: { reach: targetWorld(60, -140) } },
      direction,
    );

    const upperArm = positionBone(actor, 'leadUpperArm');
    const forearm = positionBone(actor, 'leadForearm');

    const elbow = attachBone(
      { ...upperArm, lengthScale: upperArm.scaleY },
      { x: 0, y: BONE_LENGTHS.upperArm },
      0,
    );
    expect(Math.hypot(elbow.x - forearm.x, elbow.y - forearm.y)).toBeCloseTo(0);
  },
);

it('squashes an upright bone along its length', () => {
  expect(positionBone(sampleSender({ squash: 0.5 }, 1), 'root')).toMatchObject({
    scaleX: 1.35,
    scaleY: 0.5,
  });
});

it('mirrors the drawing and the rotation of an avatar that faces left', () => {
  expect(positionBone(sampleSender({ rootDegrees: 30 }, -1), 'root')).toMatchObject({
    degrees: expect.closeTo(-30),
    scaleX: expect.closeTo(-1),
  });
});

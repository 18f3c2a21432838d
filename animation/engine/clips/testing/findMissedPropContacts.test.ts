import { targetWorld } from '../format/targets';
import { findMissedPropContacts } from './findMissedPropContacts';
import { createTestClip } from './sampleTestClip';

/** The tip of the stick is 100 from the origin, and points right at 0 `degrees`. */
function createStickClip(degrees, contact) {
  const stick = {
    art: [],
    size: 100,
    pivot: { x: -0.5, y: 0 },
    contactArea: { x: 0.5, y: 0, radius: 0 },
    keyframes: [{ atMs: 500, at: targetWorld(0, 0), degrees, contact }],
  };
  return createTestClip({ props: [stick] });
}

it('accepts a prop that is 12 rig units from its target', () => {
  expect(findMissedPropContacts(createStickClip(0, targetWorld(112, 0)))).toEqual([]);
});

it('reports a prop that is 13 rig units from its target', () => {
  expect(findMissedPropContacts(createStickClip(0, targetWorld(113, 0)))).toEqual([
    'prop 0 misses its world point by 13 at 500 ms: the target is at 13, 0 from its contactArea',
  ]);
});

it('rotates the contact area with the prop', () => {
  expect(findMissedPropContacts(createStickClip(-90, targetWorld(0, -100)))).toEqual([]);
});

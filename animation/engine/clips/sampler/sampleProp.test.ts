import { compileClip } from '../compiler/compileClip';
import { targetSender, targetWorld } from '../format/targets';
import { createTestClip, sampleTestClip } from '../testing/sampleTestClip';
import { isSpriteVisible } from './isSpriteVisible';

const THROWN_PROP = {
  art: 1,
  size: 50,
  keyframes: [
    { atMs: 500, at: targetSender('ground') },
    { atMs: 1000, at: targetWorld(125, 0), arc: 80 },
  ],
};

it.each([0, 300, 1200, 2000])('hides a prop at %d ms, outside its keyframes', timeMs => {
  const [sprite] = sampleTestClip({ props: [THROWN_PROP] }, timeMs).sprites;

  expect(isSpriteVisible(sprite)).toBe(false);
});

it('throws a prop on an arc that ignores later moves of the thrower', () => {
  const sender = [{ atMs: 700, moveMs: 200, advance: -80 }];

  const [sprite] = sampleTestClip({ sender, props: [THROWN_PROP] }, 750).sprites;

  expect(sprite).toMatchObject({ x: 0, y: -80 });
});

it('mirrors a prop with its clip', () => {
  expect(sampleTestClip({ props: [THROWN_PROP] }, 1000, -1).sprites[0]).toMatchObject({
    x: -125,
    scaleX: -1,
  });
});

it('keeps a prop with text readable in a mirrored clip', () => {
  const props = [{ ...THROWN_PROP, hasText: true }];

  expect(sampleTestClip({ props }, 1000, -1).sprites[0]).toMatchObject({ x: -125, scaleX: 1 });
});

describe('the parts of a prop', () => {
  const TAIL = { art: 2, joint: { x: -0.4, y: 0 }, keyframes: [{ atMs: 500, degrees: 90 }] };

  function createPet(parts, keyframes = [{ atMs: 200, holdMs: 1000, at: targetWorld(0, -100) }]) {
    return { props: [{ art: 1, size: 100, parts, keyframes }] };
  }

  it.each([1, -1])('rotate around their joints in direction %i', direction => {
    const [, tail] = sampleTestClip(createPet([TAIL]), 500, direction).sprites;

    expect(tail).toMatchObject({
      x: expect.closeTo(-40 * direction),
      y: expect.closeTo(-60),
      degrees: 90 * direction,
    });
  });

  it('add the rotation of their parent part', () => {
    const pet = createPet([{ ...TAIL, parts: [TAIL] }]);

    expect(sampleTestClip(pet, 500).sprites.map(({ degrees }) => degrees)).toEqual([0, 90, 180]);
  });

  it('are listed in the order of their frames', () => {
    const pet = createPet([{ art: 3 }, { ...TAIL, isBehind: true }]);

    const { sprites } = compileClip(createTestClip(pet));

    expect(sprites.map(({ art }) => art)).toEqual([2, 1, 3]);
    expect(sampleTestClip(pet, 500).sprites.map(({ degrees }) => degrees)).toEqual([90, 0, 0]);
  });

  it('swing behind a prop that travels', () => {
    const [, ear] = sampleTestClip(
      createPet([{ art: 2, swing: 1 }], THROWN_PROP.keyframes),
      650,
    ).sprites;

    expect(ear.degrees).toBeGreaterThan(5);
  });
});

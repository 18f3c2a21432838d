import { targetSender, targetWorld } from '../format/targets';
import { sampleTestClip } from '../testing/sampleTestClip';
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

import { compileClip } from '../compiler/compileClip';
import { createTestClip, sampleTestClip } from '../testing/sampleTestClip';
import { sampleLiveActor } from './sampleLiveActor';

const loop = compileClip(
  createTestClip({ isLoop: true, sender: [{ atMs: 0, expression: 'sad' }] }),
).motion;
const RESTING = { loop, direction: 1, role: null, isStill: false, blend: null };
const CLIP_FRAME = sampleTestClip(
  { sender: [{ atMs: 500, advance: 80, expression: 'happy' }] },
  500,
);

it('keeps an avatar without a role in its mood during a clip', () => {
  expect(sampleLiveActor(RESTING, CLIP_FRAME, 0).actor.state.pose.expression).toBe('sad');
});

it('hides the sprites of the mood while the avatar has a role', () => {
  expect(sampleLiveActor({ ...RESTING, role: 'sender' }, CLIP_FRAME, 0).loopOpacity).toBe(0);
});

it('blends an interrupted clip into the mood', () => {
  const from = sampleLiveActor({ ...RESTING, role: 'sender' }, CLIP_FRAME, 1000);
  const source = { ...RESTING, blend: { from, startMs: 1000 } };

  const advances = [1000, 1130, 1260].map(
    clockMs => sampleLiveActor(source, null, clockMs).actor.state.advance,
  );

  expect(advances).toEqual([80, 40, 0]);
});

it('blinks the two avatars at different times', () => {
  const blinks = [1, -1].map(
    direction => sampleLiveActor({ ...RESTING, direction }, null, 3650).isBlinking,
  );

  expect(blinks).toEqual([true, false]);
});

it('turns an avatar without a role toward what it watches', () => {
  const averted = createTestClip({ isLoop: true, sender: [{ atMs: 0, headTurn: -1 }] });
  const source = { ...RESTING, loop: compileClip(averted).motion, direction: -1 };
  const clipFrame = { ...CLIP_FRAME, focus: { x: -50, y: -460, weight: 1 } };

  const { pose } = sampleLiveActor(source, clipFrame, 0).actor.state;

  expect(pose).toMatchObject({ headTurn: 1, gaze: 'aheadUp', headDegrees: -14 });
});

it('opens the mouth wider for a louder voice', () => {
  const expressions = [0, 0.4, 0.9].map(
    loudness => sampleLiveActor(RESTING, null, 0, loudness).actor.state.pose.expression,
  );

  expect(expressions).toEqual(['neutral', 'talking', 'happy']);
});

it.each([1, -1])('puts the sender in front in direction %i', direction => {
  const source = { ...RESTING, role: 'sender', direction };

  expect(sampleLiveActor(source, CLIP_FRAME, 0).isInFront).toBe(true);
});

import { createScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import { ALL_CLIPS } from '@poppet/animation/content/testing/allClips';
import {
  createSpeechRequest,
  HUG_REQUEST,
} from '@poppet/animation/content/testing/playbackRequests';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import { targetWorld } from '@poppet/animation/engine/clips/format/targets';
import { sampleClip } from '@poppet/animation/engine/clips/sampler/sampleClip';
import { createTestClip } from '@poppet/animation/engine/clips/testing/sampleTestClip';
import { render } from '@testing-library/react-native';
import * as Reanimated from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { TestScene } from '../testing/sceneFixtures';
import { copyToUiRuntime } from '../testing/workletRuntime';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useAnimatedReaction: jest.fn(actual.useAnimatedReaction),
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useDerivedValue: jest.fn(actual.useDerivedValue),
    useFrameCallback: jest.fn(actual.useFrameCallback),
  };
});
jest.mock('react-native-worklets', () => {
  const mock = jest.requireActual('react-native-worklets/src/mock');
  return { ...mock, scheduleOnUI: jest.fn(mock.scheduleOnUI) };
});
jest.useFakeTimers();

function collectSceneWorklets() {
  const player = createScenePlayer();
  player.playNow(HUG_REQUEST);
  player.playNow(createSpeechRequest('hello', 'user'));
  render(
    <TestScene
      player={player}
      user={{ avatar: null, moodId: null, companionId: 'gift_puppy' }}
      isPartnerTyping
      collapseProgress={Reanimated.makeMutable(0)}
    />,
  );
  const { useAnimatedReaction, useAnimatedStyle, useDerivedValue, useFrameCallback } = Reanimated;
  const callbacks = [
    useAnimatedReaction,
    useAnimatedStyle,
    useDerivedValue,
    useFrameCallback,
    scheduleOnUI,
  ]
    .flatMap(spy => spy.mock.calls.flat())
    .filter(
      argument =>
        typeof argument === 'function' && !argument.__initData?.location.includes('node_modules'),
    );
  return [...new Map(callbacks.map(callback => [callback.name, callback])).values()];
}

it('passes only worklets and plain data from the scene to the UI thread', () => {
  const worklets = collectSceneWorklets();

  expect(worklets.length).toBeGreaterThan(20);
  expect(() => copyToUiRuntime(worklets, 'scene')).not.toThrow();
});

it('rejects a worklet that calls an ordinary function', () => {
  const double = value => value * 2;
  const worklet = () => {
    'worklet';
    return double(1);
  };

  expect(() => copyToUiRuntime(worklet, 'worklet')).toThrow('worklet.double is not a worklet');
});

it('samples every clip identically on the UI thread', () => {
  const sampleOnUi = copyToUiRuntime(sampleClip, 'sampleClip');
  const motions = ALL_CLIPS.map(([, clip]) => compileClip(clip).motion);

  const frames = motions.map(motion =>
    sampleOnUi(copyToUiRuntime(motion, 'motion'), motion.keyMs, -1),
  );

  expect(frames).toEqual(motions.map(motion => sampleClip(motion, motion.keyMs, -1)));
});

it('samples the nested parts of a prop on the UI thread', () => {
  const parts = [{ art: 2, parts: [{ art: 3, swing: 1 }] }];
  const props = [{ art: 1, size: 100, parts, keyframes: [{ atMs: 200, at: targetWorld(0, 0) }] }];
  const { motion } = compileClip(createTestClip({ props }));

  const frame = copyToUiRuntime(sampleClip, 'sampleClip')(motion, 200, 1);

  expect(frame.sprites).toHaveLength(3);
});

import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSceneRuntime } from './useSceneRuntime';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

const CLIP = {
  ...compileClip({
    durationMs: 2000,
    keyMs: 1500,
    camera: [{ atMs: 200, holdMs: 1400, zoom: 1.4 }],
    sender: [
      { atMs: 200, holdMs: 800, advance: 30 },
      { atMs: 1500, advance: 60 },
    ],
  }),
  direction: 1,
};

async function sampleAfterHalfSecond({ isActive, isMotionReduced }) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const { result } = renderHook(() => useSceneRuntime(CLIP, 1, isActive));
  await act(() => jest.advanceTimersByTimeAsync(500));
  return result.current.clipFrame.get();
}

async function getAdvanceAfterHalfSecond(options) {
  return (await sampleAfterHalfSecond(options)).actors.sender.state.advance;
}

it('plays the clip while it is active', async () => {
  expect(await getAdvanceAfterHalfSecond({ isActive: true, isMotionReduced: false })).toBe(30);
});

it('does not play the clip while it is inactive', async () => {
  expect(await getAdvanceAfterHalfSecond({ isActive: false, isMotionReduced: false })).toBe(0);
});

it('shows the key moment with Reduce Motion on', async () => {
  expect(await getAdvanceAfterHalfSecond({ isActive: true, isMotionReduced: true })).toBe(60);
});

it.each([
  [1.4, false],
  [1, true],
])('zooms by %d when Reduce Motion is %s', async (zoom, isMotionReduced) => {
  const { camera } = await sampleAfterHalfSecond({ isActive: true, isMotionReduced });

  expect(camera.zoom).toBe(zoom);
});

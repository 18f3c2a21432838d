import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { usePlaybackFeedback } from './usePlaybackFeedback';

jest.useFakeTimers();

const PLAYBACK = {
  request: { sentence: '' },
  clip: {
    haptics: [
      { atMs: 100, type: 'light' },
      { atMs: 900, type: 'heavy' },
    ],
  },
};

it('reports each haptic request at its time', () => {
  const onHaptic = jest.fn();
  renderHook(() => usePlaybackFeedback(PLAYBACK, onHaptic));

  jest.advanceTimersByTime(500);

  expect(onHaptic.mock.calls).toEqual([['light']]);
});

it('cancels the haptic requests of a skipped clip', () => {
  const onHaptic = jest.fn();
  const { rerender } = renderHook(playback => usePlaybackFeedback(playback, onHaptic), {
    initialProps: PLAYBACK,
  });

  rerender(null);
  jest.advanceTimersByTime(1000);

  expect(onHaptic).not.toHaveBeenCalled();
});

it('does not announce an empty sentence', () => {
  renderHook(() => usePlaybackFeedback(PLAYBACK));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('reports each sound at its time', () => {
  const sounds = [
    { atMs: 100, name: 'pop' },
    { atMs: 900, name: 'thud' },
  ];
  const onSound = jest.fn();
  renderHook(() => usePlaybackFeedback({ ...PLAYBACK, clip: { sounds } }, undefined, onSound));

  jest.advanceTimersByTime(500);

  expect(onSound.mock.calls).toEqual([['pop']]);
});

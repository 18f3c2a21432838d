import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useCueFeedback } from './useCueFeedback';

jest.useFakeTimers();

const PLAYBACK = {
  cue: { sentence: '' },
  clip: {
    haptics: [
      { atMs: 100, type: 'light' },
      { atMs: 900, type: 'heavy' },
    ],
  },
};

it('reports each haptic cue at its time', () => {
  const onHaptic = jest.fn();
  renderHook(() => useCueFeedback(PLAYBACK, onHaptic));

  jest.advanceTimersByTime(500);

  expect(onHaptic.mock.calls).toEqual([['light']]);
});

it('cancels the haptic cues of a skipped clip', () => {
  const onHaptic = jest.fn();
  const { rerender } = renderHook(playback => useCueFeedback(playback, onHaptic), {
    initialProps: PLAYBACK,
  });

  rerender(null);
  jest.advanceTimersByTime(1000);

  expect(onHaptic).not.toHaveBeenCalled();
});

it('does not announce an empty sentence', () => {
  renderHook(() => useCueFeedback(PLAYBACK));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

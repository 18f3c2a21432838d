import { getFigure } from '@poppet/animation/content/closet/getFigure';
import { DEFAULT_AVATAR } from '@poppet/core';
import { renderHook } from '@testing-library/react-native';
import { useFacePreloading } from './useFacePreloading';

const faceLayer = getFigure(DEFAULT_AVATAR).layers.find(({ kind }) => kind === 'face');

beforeEach(() => requestIdleCallback.mockReset().mockReturnValue(7));

it('draws one face in each idle callback', () => {
  const draw = jest.spyOn(faceLayer, 'draw');
  renderHook(() => useFacePreloading(DEFAULT_AVATAR, true));

  requestIdleCallback.mock.lastCall[0]();
  requestIdleCallback.mock.lastCall[0]();

  expect(draw.mock.calls.map(([face]) => face.expression)).toEqual(['neutral', 'happy']);
});

it('cancels the idle callback when it unmounts', () => {
  const { unmount } = renderHook(() => useFacePreloading(DEFAULT_AVATAR, true));

  unmount();

  expect(cancelIdleCallback).toHaveBeenLastCalledWith(7);
});

it('requests no idle callback while it is disabled', () => {
  renderHook(() => useFacePreloading(DEFAULT_AVATAR, false));

  expect(requestIdleCallback).not.toHaveBeenCalled();
});

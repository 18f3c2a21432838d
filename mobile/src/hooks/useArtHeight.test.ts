import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useArtHeight } from './useArtHeight';

it.each([
  [1, 400],
  [1.25, 320],
  [0.8, 400],
])('at font scale %s, gives half of an 800-point window as %s', (fontScale, expectedHeight) => {
  Dimensions.set({ window: { width: 390, height: 800, scale: 3, fontScale } });

  const { result } = renderHook(() => useArtHeight(0.5));

  expect(result.current).toBe(expectedHeight);
});

import { act, render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { PlaceBackdrop } from './PlaceBackdrop';
import { PlaceLayerStack } from './PlaceLayerStack';

const clock = makeMutable(0);

function createBackdrop(placeId, isNight = false) {
  return <PlaceBackdrop placeId={placeId} isNight={isNight} width={195} clock={clock} />;
}

function getLayerStacks() {
  return screen.UNSAFE_getAllByType(PlaceLayerStack).map(stack => stack.props);
}

describe('PlaceBackdrop', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('derives its height from width', () => {
    render(createBackdrop('place_beach'));

    expect(screen.root).toHaveStyle({ width: 195, height: 140 });
  });

  it('shows the first place without a fade', () => {
    render(createBackdrop('place_beach'));

    expect(getLayerStacks()).toMatchObject([{ placeId: 'place_beach', shouldFadeIn: false }]);
  });

  it('fades a new place in over the previous one', () => {
    render(createBackdrop('place_beach'));

    screen.rerender(createBackdrop('place_paris'));

    expect(getLayerStacks()).toMatchObject([
      { placeId: 'place_beach' },
      { placeId: 'place_paris', shouldFadeIn: true },
    ]);
  });

  it('fades the night in over the day of the same place', () => {
    render(createBackdrop('place_beach'));

    screen.rerender(createBackdrop('place_beach', true));

    expect(getLayerStacks()).toMatchObject([
      { isNight: false },
      { isNight: true, shouldFadeIn: true },
    ]);
  });

  it('unmounts every previous place after the fade', () => {
    render(createBackdrop('place_beach'));
    screen.rerender(createBackdrop('place_paris'));
    screen.rerender(createBackdrop('place_park'));

    act(() => jest.advanceTimersByTime(500));

    expect(getLayerStacks()).toMatchObject([{ placeId: 'place_park' }]);
  });
});

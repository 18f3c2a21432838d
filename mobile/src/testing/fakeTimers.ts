import { act } from '@testing-library/react-native';

/** Also stops animation frames, because the worklets mock runs one for each fake millisecond. */
export function installFakeTimers() {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
}

export const advanceTime = durationMs => act(async () => jest.advanceTimersByTime(durationMs));

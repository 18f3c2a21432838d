import { act } from '@testing-library/react-native';

/** Local noon, so that no test crosses the boundary of a day. */
const START_TIME = new Date('2027-01-09T12:00').getTime();

/** Also stops animation frames, because the worklets mock runs one for each fake millisecond. */
export function installFakeTimers() {
  jest.useFakeTimers({ now: START_TIME });
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
}

export const advanceTime = durationMs => act(async () => jest.advanceTimersByTime(durationMs));

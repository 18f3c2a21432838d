import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { formatClockTime, formatElapsedTime, formatFullDate } from './timeText';

const currentTime = new Date('2027-03-12T15:00:00').getTime();

describe('formatElapsedTime', () => {
  it.each([
    ['2027-03-12T14:59:30', 'now'],
    ['2027-03-12T14:51:00', '9m'],
    ['2027-03-11T16:00:00', '23h'],
    ['2027-03-09T10:00:00', 'Tue'],
    ['2027-03-05T23:00:00', 'Mar 5'],
    ['2026-12-31T10:00:00', 'Dec 31, 2026'],
  ])('formats %s as %j', (time, expected) => {
    expect(formatElapsedTime(new Date(time).getTime(), currentTime)).toBe(expected);
  });

  it('formats a server time ahead of the device clock as "now"', () => {
    expect(formatElapsedTime(currentTime + 600_000, currentTime)).toBe('now');
  });

  it('appends the suffix to a duration', () => {
    expect(formatElapsedTime(currentTime - 7_200_000, currentTime, ' ago')).toBe('2h ago');
  });

  it('formats the first minute as "just now" if there is a suffix', () => {
    expect(formatElapsedTime(currentTime, currentTime, ' ago')).toBe('just now');
  });
});

describe("the phone's settings", () => {
  const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;
  const evening = new Date('2027-03-12T20:13:00').getTime();

  it('select a 24-hour clock', () => {
    getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);

    notifyAppStateChange('active');

    expect(formatClockTime(evening)).toBe('20:13');
  });

  it('select the order of a date', () => {
    getLocales.mockReturnValueOnce([{ languageTag: 'en-GB' }]);

    notifyAppStateChange('active');

    expect(formatFullDate(evening)).toBe('12 Mar 2027');
  });
});

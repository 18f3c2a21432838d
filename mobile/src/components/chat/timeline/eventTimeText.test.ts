import { formatEventTime } from './eventTimeText';

const CURRENT_TIME = new Date('2027-01-09T00:30').getTime();

it.each([
  { time: '2027-01-09T00:05', expected: 'Today · 12:05 AM' },
  { time: '2027-01-08T23:55', expected: 'Yesterday · 11:55 PM' },
  { time: '2027-01-03T16:12', expected: 'Sunday · 4:12 PM' },
  { time: '2027-01-02T16:12', expected: 'Jan 2 · 4:12 PM' },
  { time: '2026-12-24T16:12', expected: 'Dec 24, 2026 · 4:12 PM' },
])('formats $time as "$expected"', ({ time, expected }) => {
  expect(formatEventTime(new Date(time).getTime(), CURRENT_TIME)).toBe(expected);
});

import { getNextRewardText, getStreakText } from './coinText';

it.each([
  [6, 'Send 6 more messages today for +5'],
  [1, 'Send 1 more message today for +5'],
  [0, "You earned today's +5 for chatting"],
])('describes a streak with %i remaining events', (remainingEventCount, expected) => {
  expect(getStreakText(remainingEventCount)).toBe(expected);
});

it.each([
  [Date.parse('2027-01-10T00:00:00Z'), 'Next reward in 2h 30m'],
  [Date.parse('2027-01-09T21:30:10Z'), 'Next reward in 1m'],
  [Date.parse('2027-01-09T21:00:00Z'), 'Ready when you are online'],
  [null, 'Open Poppet once a day'],
])('describes a daily reward that is due at %s', (nextRewardAt, expected) => {
  expect(getNextRewardText(nextRewardAt, Date.parse('2027-01-09T21:30:00Z'))).toBe(expected);
});

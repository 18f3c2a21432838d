import { buildEvent } from '../../../state/testing/documents';
import { isSameRun } from './eventRuns';

function buildEventAt(localTime, fields = {}) {
  return buildEvent({ createdAt: new Date(localTime).getTime(), ...fields });
}

it('joins messages of one sender that are five minutes apart', () => {
  expect(isSameRun(buildEventAt('2027-01-09T12:05'), buildEventAt('2027-01-09T12:00'))).toBe(true);
});

it.each([
  { cause: 'a longer pause', event: buildEventAt('2027-01-09T12:06') },
  { cause: 'another sender', event: buildEventAt('2027-01-09T12:01', { senderId: 'ann' }) },
  { cause: 'a change of place', event: buildEventAt('2027-01-09T12:01', { type: 'place' }) },
])('ends a run at $cause', ({ event }) => {
  expect(isSameRun(event, buildEventAt('2027-01-09T12:00'))).toBe(false);
});

it('ends a run at midnight', () => {
  expect(isSameRun(buildEventAt('2027-01-10T00:01'), buildEventAt('2027-01-09T23:59'))).toBe(false);
});

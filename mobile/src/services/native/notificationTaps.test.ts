import { createTapEmitter } from './notificationTaps';

const TAP = { id: 'n1', data: { screen: 'chat', conversationId: 'a_b' } };
const listener = jest.fn();
let taps;

beforeEach(() => {
  listener.mockClear();
  taps = createTapEmitter();
});

it('reports a notification once', () => {
  taps.addListener(listener);

  taps.reportTap(TAP);
  taps.reportTap(TAP);

  expect(listener.mock.calls).toEqual([[{ screen: 'chat', conversationId: 'a_b' }]]);
});

it('reports two notifications that have the same target', () => {
  taps.addListener(listener);

  taps.reportTap(TAP);
  taps.reportTap({ ...TAP, id: 'n2' });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('delivers a pending tap to the first subscription only', () => {
  taps.reportTap(TAP);

  const unsubscribe = taps.addListener(listener);
  unsubscribe();
  taps.addListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops reporting to a removed listener', () => {
  const unsubscribe = taps.addListener(listener);

  unsubscribe();
  taps.reportTap(TAP);

  expect(listener).not.toHaveBeenCalled();
});

it.each([null, {}, { screen: 'store' }, { screen: 'chat' }])('ignores the payload %j', data => {
  taps.addListener(listener);

  taps.reportTap({ id: 'n1', data });

  expect(listener).not.toHaveBeenCalled();
});

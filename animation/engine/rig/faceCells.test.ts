import { selectFaceCell } from './faceCells';
import { IDLE_POSE } from './pose';

const HAPPY_BLINK = { pose: { ...IDLE_POSE, expression: 'happy' }, isBlinking: true };

it('selects the exact cell once it has loaded', () => {
  expect(selectFaceCell(HAPPY_BLINK, [0, 2, 3])).toBe(3);
});

it('keeps the eyes open until the blink has loaded', () => {
  expect(selectFaceCell(HAPPY_BLINK, [0, 2])).toBe(2);
});

it('shows the neutral face until the expression has loaded', () => {
  expect(selectFaceCell(HAPPY_BLINK, [0])).toBe(0);
});

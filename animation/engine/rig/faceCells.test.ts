import { findLoadedCell } from './faceCells';
import { IDLE_POSE } from './pose';

const POSE = { ...IDLE_POSE, expression: 'happy', gaze: 'up' };
const [BLINK, GAZE, NATURAL] = ['blink', 'up', 'natural'].map(eyes => `happy threeQuarter ${eyes}`);

function selectKey(loadedKeys, pose = POSE) {
  const keys = ['neutral threeQuarter natural', 'neutral front natural', ...loadedKeys];
  const cells = Object.fromEntries(keys.map((key, column) => [key, { column, row: 0 }]));
  return keys[findLoadedCell(pose, true, cells).column];
}

it('selects the exact face once it has loaded', () => {
  expect(selectKey([NATURAL, GAZE, BLINK])).toBe(BLINK);
});

it('keeps the eyes open until the blink has loaded', () => {
  expect(selectKey([NATURAL, GAZE])).toBe(GAZE);
});

it('keeps the natural gaze until the gaze has loaded', () => {
  expect(selectKey([NATURAL])).toBe(NATURAL);
});

it('shows another gaze of the expression when the natural gaze is missing', () => {
  expect(selectKey(['happy threeQuarter'])).toBe('happy threeQuarter');
});

it('shows the neutral face of the same view until the expression has loaded', () => {
  expect(selectKey([NATURAL], { ...POSE, headTurn: 0 })).toBe('neutral front natural');
});

import { ACTION_ART } from '../../content/actions/actionRegistry';
import { fitClip } from './fitClip';
import { targetSender } from './format/targets';
import { createTestClip } from './testing/sampleTestClip';

function countFittedProps(worn, senderHeadwear, clipFields = {}) {
  const props = [
    { art: [], size: 100, worn, keyframes: [{ atMs: 0, at: targetSender('headTop') }] },
  ];
  const clip = createTestClip({ props, ...clipFields });
  return fitClip(clip, { sender: senderHeadwear, receiver: 'uncovered' }).props.length;
}

it('omits a worn prop over religious headwear', () => {
  expect(countFittedProps({ by: 'sender' }, 'religious')).toBe(0);
});

it('keeps a worn prop that suits religious headwear', () => {
  expect(countFittedProps({ by: 'sender', suitsReligiousHeadwear: true }, 'religious')).toBe(1);
});

it('keeps a prop that the other avatar wears', () => {
  expect(countFittedProps({ by: 'receiver' }, 'religious')).toBe(1);
});

it('keeps a worn prop of a clip for an avatar with a hat', () => {
  expect(countFittedProps({ by: 'sender' }, 'hat')).toBe(1);
});

it('omits a worn prop of a loop for an avatar with a hat', () => {
  expect(countFittedProps({ by: 'sender' }, 'hat', { isLoop: true })).toBe(0);
});

it.each(['action_mallet', 'action_anvil'])('shields religious headwear from %s', itemId => {
  const action = ACTION_ART[itemId]();

  const { props } = fitClip(action, { sender: 'uncovered', receiver: 'religious' });

  expect(props).toEqual(action.shieldedProps);
});

it('returns the same clip if every prop suits, so that it compiles once', () => {
  const action = ACTION_ART.action_pie();

  expect(fitClip(action, { sender: 'hat', receiver: 'hat' })).toBe(action);
});

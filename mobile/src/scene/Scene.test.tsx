import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createScenePlayer } from './player/scenePlayer';
import { createSpeechCue, POKE_CUE, TestScene } from './testing/sceneFixtures';

jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };

function playCue(cue, props = {}) {
  const player = createScenePlayer();
  render(<TestScene player={player} {...props} />);
  act(() => player.playNow(cue));
  return player;
}

it('is labeled with the sentence of the cue that plays', () => {
  playCue(POKE_CUE);

  expect(screen.getByRole('img', { name: 'Theo poked you' })).toBeOnTheScreen();
});

it('returns to its own label after the cue', () => {
  const player = playCue(POKE_CUE);

  act(player.skip);

  expect(screen.getByRole('img', { name: 'You and Theo' })).toBeOnTheScreen();
});

it('announces a cue to screen readers', () => {
  playCue(POKE_CUE);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Theo poked you');
});

it('reports no haptic cue while it is inactive', async () => {
  const onHaptic = jest.fn();
  playCue(POKE_CUE, { onHaptic, isActive: false });

  await act(() => jest.advanceTimersByTimeAsync(1200));

  expect(onHaptic).not.toHaveBeenCalled();
});

it('shows speech in a bubble', () => {
  playCue(createSpeechCue('wake up!!'));

  expect(screen.getByText('wake up!!', HIDDEN)).toBeOnTheScreen();
});

it('shows that the partner is typing', () => {
  render(<TestScene isPartnerTyping />);

  expect(screen.getByTestId('typing-indicator', HIDDEN)).toBeOnTheScreen();
});

it('renders a missing avatar with an unknown mood', () => {
  render(<TestScene partner={{ avatar: null, moodId: 'mood_from_the_future' }} />);

  expect(screen.getByRole('img', { name: 'You and Theo' })).toBeOnTheScreen();
});

import { createScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import {
  createSpeechRequest,
  POKE_REQUEST,
} from '@poppet/animation/content/testing/playbackRequests';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TestScene } from './testing/sceneFixtures';

jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };

function enqueueRequest(request, props = {}) {
  const player = createScenePlayer();
  render(<TestScene player={player} {...props} />);
  act(() => player.playNow(request));
  return player;
}

it('is labeled with the sentence of the request that plays', () => {
  enqueueRequest(POKE_REQUEST);

  expect(screen.getByRole('img', { name: 'Theo poked you' })).toBeOnTheScreen();
});

it('returns to its own label after the request', () => {
  const player = enqueueRequest(POKE_REQUEST);

  act(player.skip);

  expect(screen.getByRole('img', { name: 'You and Theo' })).toBeOnTheScreen();
});

it('announces a request to screen readers', () => {
  enqueueRequest(POKE_REQUEST);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Theo poked you');
});

it('reports no haptic request while it is inactive', async () => {
  const onHaptic = jest.fn();
  enqueueRequest(POKE_REQUEST, { onHaptic, isActive: false });

  await act(() => jest.advanceTimersByTimeAsync(1200));

  expect(onHaptic).not.toHaveBeenCalled();
});

it('shows speech in a bubble', () => {
  enqueueRequest(createSpeechRequest('wake up!!'));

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

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { DelayedMount } from './DelayedMount';

jest.unmock('./DelayedMount');

beforeEach(installFakeTimers);

function renderContent() {
  render(
    <DelayedMount>
      <Text>Content</Text>
    </DelayedMount>,
  );
}

it('leaves its children out of the first commit', () => {
  renderContent();

  expect(screen.queryByText('Content')).toBeNull();
});

it('mounts its children after 50 ms', async () => {
  renderContent();

  await advanceTime(50);

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

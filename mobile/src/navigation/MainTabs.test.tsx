import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { pressTab } from '../testing/controls';
import { installFakeTimers } from '../testing/fakeTimers';
import { renderScreen } from '../testing/renderScreen';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(installFakeTimers);

async function openFriendsTab({ isMotionReduced }) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  await renderScreen();
  await pressTab('Friends');
  return screen.getByRole('heading', { name: 'Friends' });
}

it('starts a selected tab transparent, to fade it in', async () => {
  const heading = await openFriendsTab({ isMotionReduced: false });

  expect(heading).not.toBeVisible();
});

it('shows a selected tab at once with Reduce Motion', async () => {
  const heading = await openFriendsTab({ isMotionReduced: true });

  expect(heading).toBeVisible();
});

import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../../state/testing/fakeServices';
import { pressButton } from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';

beforeEach(installFakeTimers);

it.each([
  ['Community rules', 'Be kind'],
  ['Privacy', 'What we store'],
])('opens %s without a signed-in user', async (title, firstTopicTitle) => {
  await renderAsync(<App services={createFakeServices()} />);
  await pressButton('Create account');

  await pressButton(title);

  expect(screen.getByText(firstTopicTitle)).toBeOnTheScreen();
});

import { renderAsync, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { createFakeBackend } from '../../state/testing/fakeBackend';
import { createFakeServices } from '../../state/testing/fakeServices';
import { pressButton } from '../../testing/controls';
import { AppProviders } from './AppProviders';

const getText = jest.fn();

function Content() {
  return <Text>{getText()}</Text>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
  getText.mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderAsync(
    <AppProviders services={createFakeServices(createFakeBackend())}>
      <Content />
    </AppProviders>,
  );
});

it('shows an error state if a child throws', () => {
  expect(screen.getByText('Poppet tripped over something')).toBeOnTheScreen();
});

it('renders the children again on retry', async () => {
  getText.mockReturnValue('Chats');

  await pressButton('Try again');

  expect(screen.getByText('Chats')).toBeOnTheScreen();
});

it('opens an e-mail to support', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await pressButton('Contact support');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

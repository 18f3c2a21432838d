import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { createFakeBackend } from '../../state/testing/fakeBackend';
import { createFakeServices } from '../../state/testing/fakeServices';
import { pressButton } from '../../testing/controls';
import { AppProviders } from './AppProviders';

const getText = jest.fn();
let services;

function Content() {
  return <Text>{getText()}</Text>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
  getText.mockImplementation(() => {
    throw new Error('render failed');
  });
  services = createFakeServices(createFakeBackend());
  await renderAsync(
    <AppProviders services={services}>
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

it('reports the error', () => {
  expect(services.errorReporter.reportError).toHaveBeenCalledWith(
    'render',
    new Error('render failed'),
  );
});

it('signs out and deletes the stored data after a confirmation', async () => {
  await AsyncStorage.setItem('poppet/ann/user', '{}');
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(services.firebaseClient.auth.signOut).toHaveBeenCalledTimes(1);
});

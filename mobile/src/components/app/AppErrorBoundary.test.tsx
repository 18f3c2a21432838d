import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../testing/controls';
import { AppErrorBoundary } from './AppErrorBoundary';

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
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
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

import { screen } from '@testing-library/react-native';
import { getScene, pressControl } from '../../components/chat/testing/renderChat';
import { buildOwnership } from '../../state/testing/documents';
import { renderScreen } from '../../testing/renderScreen';

jest.useFakeTimers();

const route = { name: 'Practice' };

it('plays an action on the mascot', async () => {
  await renderScreen({ route });

  await pressControl('Poke Pip');

  expect(getScene('You poked Pip')).toBeOnTheScreen();
});

it('plays a gift without spending it', async () => {
  await renderScreen({ route, ownership: [buildOwnership()] });
  await pressControl('Actions, gifts, moods and places');
  await pressControl('Gifts', 'tab');

  await pressControl('Kitten, 1 left');

  expect(getScene('You sent Pip a kitten')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Kitten, 1 left' })).toBeEnabled();
});

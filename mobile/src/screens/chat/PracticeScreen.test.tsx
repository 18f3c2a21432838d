import { getScene } from '../../components/chat/testing/renderChat';
import { buildOwnership } from '../../state/testing/documents';
import { getButton, pressButton, pressTab } from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

beforeEach(installFakeTimers);

const route = { name: 'Practice' };

it('plays an action on the mascot', async () => {
  await renderScreen({ route });

  await pressButton('Poke Pip');

  expect(getScene('You poked Pip')).toBeOnTheScreen();
});

it('plays a gift without spending it', async () => {
  await renderScreen({ route, ownership: [buildOwnership()] });
  await pressButton('Actions, gifts, moods and places');
  await pressTab('Gifts');

  await pressButton('Kitten, 1 left');

  expect(getScene('You sent Pip a kitten')).toBeOnTheScreen();
  expect(getButton('Kitten, 1 left')).toBeEnabled();
});

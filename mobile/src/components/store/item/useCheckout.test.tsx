import { AppError } from '@poppet/core';
import { act } from '@testing-library/react-native';
import { buildOwnership } from '../../../state/testing/documents';
import { mockEndpoints } from '../../../state/testing/fakeBackend';
import { pressButton, pressConfirmButton, queryButton } from '../../../testing/controls';
import { installFakeTimers } from '../../../testing/fakeTimers';
import { renderScreen } from '../../../testing/renderScreen';

mockEndpoints({ purchase: { coins: 0 } });

beforeEach(installFakeTimers);

it('replaces the retry with the success step when a timed-out purchase is charged', async () => {
  const params = { kind: 'gift', itemId: 'gift_kitten' };
  const { backend } = await renderScreen({ route: { name: 'StoreOverlay', params } });
  backend.endpoints.purchase.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
  await pressButton(/^Buy for/);
  await pressConfirmButton('Confirm');
  const [{ requestId }] = backend.endpoints.purchase.mock.lastCall;

  await act(async () =>
    backend.update({ ownership: [buildOwnership({ appliedClientIds: [requestId] })] }),
  );

  expect(queryButton('Confirm')).not.toBeOnTheScreen();
  expect(queryButton('Done')).toBeOnTheScreen();
});

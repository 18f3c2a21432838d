import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { runRequest } from './runRequest';

it.each([
  ['invalid_credentials', new FirebaseError('auth/invalid-credential', 'Error')],
  ['email_in_use', new FirebaseError('auth/email-already-in-use', 'Error')],
  ['offline', new FirebaseError('auth/network-request-failed', 'Error')],
  ['offline', new FirebaseError('unavailable', 'The client is offline')],
  ['offline', new FunctionsError('internal', 'internal [0]')],
  ['unknown', new FunctionsError('internal', 'internal [500]')],
  ['unknown', new FunctionsError('internal', 'INTERNAL [500]')],
  [
    'insufficient_coins',
    new FunctionsError('failed-precondition', 'Error', { code: 'insufficient_coins' }),
  ],
  [
    'unknown',
    new FunctionsError('failed-precondition', 'Error', { code: 'code_of_a_later_release' }),
  ],
  ['unknown', new TypeError('undefined is not a function')],
])('rejects with the code %s for %s', async (code, error) => {
  const result = runRequest(() => Promise.reject(error));

  await expect(result).rejects.toMatchObject({ name: 'AppError', code });
});

it('rejects with a timeout after 15 s', async () => {
  jest.useFakeTimers();
  const result = runRequest(() => new Promise(jest.fn()));

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

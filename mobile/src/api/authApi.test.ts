import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { createAuthApi } from './authApi';

jest.mock('firebase/auth');

const SDK_AUTH = { authStateReady: async () => undefined, currentUser: null };
const SDK_CREDENTIAL = { user: { uid: 'ann', email: 'ann@example.com', emailVerified: false } };
const authApi = createAuthApi(SDK_AUTH);

it('normalizes the e-mail address and leaves the password as typed', async () => {
  signInWithEmailAndPassword.mockResolvedValue(SDK_CREDENTIAL);

  await authApi.signIn({ email: ' Ann@Example.COM ', password: ' Pass word ' });

  expect(signInWithEmailAndPassword).toHaveBeenCalledWith(
    SDK_AUTH,
    'ann@example.com',
    ' Pass word ',
  );
});

it('signs up although the verification e-mail fails', async () => {
  createUserWithEmailAndPassword.mockResolvedValue(SDK_CREDENTIAL);
  sendEmailVerification.mockRejectedValue(new FirebaseError('auth/too-many-requests', 'Error'));

  const user = await authApi.signUp({ email: 'ann@example.com', password: 'password' });

  expect(user).toEqual({ userId: 'ann', email: 'ann@example.com', isEmailVerified: false });
  expect(sendEmailVerification).toHaveBeenCalledTimes(1);
});

it('does not reveal through a password reset that an address has no account', async () => {
  sendPasswordResetEmail.mockRejectedValue(new FirebaseError('auth/user-not-found', 'Error'));

  await expect(authApi.sendPasswordReset('nobody@example.com')).resolves.toBeUndefined();
});

it('rejects a request that needs a user while signed out', async () => {
  await expect(authApi.getIdToken()).rejects.toMatchObject({ code: 'unauthenticated' });
});

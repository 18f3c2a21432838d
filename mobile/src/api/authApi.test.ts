import { FirebaseError } from 'firebase/app';
import {
  EmailAuthProvider,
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

it('reauthenticates with an address that a link in an e-mail has changed', async () => {
  const currentUser = {
    email: 'old@example.com',
    reload: async () => (currentUser.email = 'new@example.com'),
  };

  await createAuthApi({ ...SDK_AUTH, currentUser }).reauthenticate('password');

  expect(EmailAuthProvider.credential).toHaveBeenCalledWith('new@example.com', 'password');
});

it('does not reveal through a password reset that an address has no account', async () => {
  sendPasswordResetEmail.mockRejectedValue(new FirebaseError('auth/user-not-found', 'Error'));

  await expect(authApi.sendPasswordReset('nobody@example.com')).resolves.toBeUndefined();
});

it('rejects a request that needs a user while signed out', async () => {
  await expect(authApi.getIdToken()).rejects.toMatchObject({ code: 'unauthenticated' });
});

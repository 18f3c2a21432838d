import { AppError, normalizeEmail } from '@poppet/core';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  verifyBeforeUpdateEmail,
  type Auth,
  type User,
} from 'firebase/auth';
import type { AuthApi, AuthUser } from './firebaseClient';
import { runRequest } from './runRequest';
import { toAppError } from './toAppError';

function toAuthUser(user: User): AuthUser {
  return { userId: user.uid, email: user.email ?? '', isEmailVerified: user.emailVerified };
}

export function createAuthApi(auth: Auth): AuthApi {
  function runUserRequest<Result>(request: (user: User) => Promise<Result>) {
    return runRequest(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) throw new AppError('unauthenticated', 'no user is signed in');
      return request(auth.currentUser);
    });
  }

  return {
    observeUser: listener => onIdTokenChanged(auth, user => listener(user && toAuthUser(user))),

    signUp: ({ email, password }) =>
      runRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(
          auth,
          normalizeEmail(email),
          password,
        );
        return toAuthUser(user);
      }),

    signIn: ({ email, password }) =>
      runRequest(async () => {
        const { user } = await signInWithEmailAndPassword(auth, normalizeEmail(email), password);
        return toAuthUser(user);
      }),

    sendPasswordReset: email =>
      runRequest(() =>
        sendPasswordResetEmail(auth, normalizeEmail(email)).catch((error: unknown) => {
          // Reporting an unknown address would reveal which addresses have an account.
          if (toAppError(error).code !== 'invalid_credentials') throw error;
        }),
      ),

    reauthenticate: password =>
      runUserRequest(async user => {
        // The credential needs the current address, which a link in an e-mail can have changed.
        await user.reload();
        const credential = EmailAuthProvider.credential(toAuthUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),

    refreshUser: () =>
      runUserRequest(async user => {
        await user.reload();
        return toAuthUser(user);
      }),

    changeEmail: newEmail =>
      runUserRequest(user => verifyBeforeUpdateEmail(user, normalizeEmail(newEmail))),
    changePassword: newPassword => runUserRequest(user => updatePassword(user, newPassword)),
    sendVerificationEmail: () => runUserRequest(user => sendEmailVerification(user)),
    getIdToken: () => runUserRequest(user => user.getIdToken()),
    signOut: () => runRequest(() => auth.signOut()),
  };
}

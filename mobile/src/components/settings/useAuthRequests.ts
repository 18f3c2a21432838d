import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../state/hooks';
import { requireConnection } from '../../state/session/requireConnection';

/** Returns the Auth requests of Settings. Without a connection each rejects at once. */
export function useAuthRequests() {
  const { auth } = useServices().firebaseClient;
  const store = useAppStore();

  async function reauthenticate(password: string) {
    requireConnection(store.getState());
    await auth.reauthenticate(password);
  }

  return {
    async changeEmail(newEmail: string, password: string) {
      await reauthenticate(password);
      await auth.changeEmail(newEmail);
    },

    async changePassword(newPassword: string, currentPassword: string) {
      await reauthenticate(currentPassword);
      await auth.changePassword(newPassword);
    },

    async sendVerificationEmail() {
      requireConnection(store.getState());
      await auth.sendVerificationEmail();
    },
  };
}

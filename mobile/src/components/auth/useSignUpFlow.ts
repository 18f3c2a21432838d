import { createContext, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { createProfile, type ProfileValues } from './profileForm';
import { requireValidNames } from './requireValidNames';

export interface SignUpValues extends ProfileValues {
  email: string;
  password: string;
}

interface SignUpFlow {
  signUp: (values: SignUpValues) => Promise<void>;
  /** Keeps the form on screen after Auth signs the user in, until the profile exists. */
  isRunning: boolean;
  /** The submitted values, for the form that resumes an interrupted sign-up. */
  draft: { userId: string; values: ProfileValues } | null;
}

export const SignUpContext = createContext<SignUpFlow | null>(null);
SignUpContext.displayName = 'SignUpContext';

export function useSignUpFlow(): SignUpFlow {
  const { firebaseClient } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [draft, setDraft] = useState<SignUpFlow['draft']>(null);

  async function signUp({ email, password, ...values }: SignUpValues) {
    await requireValidNames(firebaseClient, values);
    setIsRunning(true);
    try {
      const { userId } = await firebaseClient.auth.signUp({ email, password });
      setDraft({ userId, values });
      await createProfile(firebaseClient, values);
    } finally {
      setIsRunning(false);
    }
  }

  return { signUp, isRunning, draft };
}

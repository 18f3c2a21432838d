import { createContext, useState } from 'react';
import {
  useCheckProfileNamesMutation,
  useCreateProfileMutation,
  useSignUpMutation,
  type ProfileValues,
} from '../../state/account/accountRequests';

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
  const [checkProfileNames] = useCheckProfileNamesMutation();
  const [createAccount] = useSignUpMutation();
  const [createProfile] = useCreateProfileMutation();
  const [isRunning, setIsRunning] = useState(false);
  const [draft, setDraft] = useState<SignUpFlow['draft']>(null);

  async function signUp({ email, password, ...values }: SignUpValues) {
    await checkProfileNames(values).unwrap();
    setIsRunning(true);
    try {
      const { userId } = await createAccount({ email, password }).unwrap();
      setDraft({ userId, values });
      await createProfile(values).unwrap();
    } finally {
      setIsRunning(false);
    }
  }

  return { signUp, isRunning, draft };
}

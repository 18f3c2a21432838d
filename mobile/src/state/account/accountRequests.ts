import { AppError, normalizeDisplayName } from '@poppet/core';
import type { Credentials } from '../../api/firebaseClient';
import { defineCallable, defineRequest, requestApi } from '../requests/requestApi';
import { getDeviceTimeZone } from '../session/getDeviceTimeZone';

export interface ProfileValues {
  displayName: string;
  inviterName: string;
}

/** Rejects with the error that `createProfile` would return, before an Auth account exists. */
const checkProfileNames = defineRequest(async (values: ProfileValues, { firebaseClient }) => {
  const checkName = (displayName: string) =>
    firebaseClient.callEndpoint('checkDisplayName', { displayName });
  const inviterName = normalizeDisplayName(values.inviterName);
  const [ownCheck, inviterCheck] = await Promise.all([
    checkName(values.displayName),
    inviterName === '' ? null : checkName(inviterName),
  ]);

  if (!ownCheck.isAvailable)
    throw new AppError('display_name_taken', `displayName "${values.displayName}" is reserved`);
  if (inviterCheck?.isAvailable)
    throw new AppError('inviter_not_found', `no user has inviterName "${inviterName}"`);
});

const createProfile = defineRequest((values: ProfileValues, { firebaseClient }) => {
  const inviterName = normalizeDisplayName(values.inviterName);
  return firebaseClient.callEndpoint('createProfile', {
    displayName: values.displayName,
    timeZone: getDeviceTimeZone(),
    ...(inviterName !== '' && { inviterName }),
  });
});

const signUp = defineRequest((credentials: Credentials, { firebaseClient }) =>
  firebaseClient.auth.signUp(credentials),
);

const signIn = defineRequest((credentials: Credentials, { firebaseClient }) =>
  firebaseClient.auth.signIn(credentials),
);

const sendPasswordReset = defineRequest((email: string, { firebaseClient }) =>
  firebaseClient.auth.sendPasswordReset(email),
);

const sendVerificationEmail = defineRequest((_argument, { firebaseClient }) =>
  firebaseClient.auth.sendVerificationEmail(),
);

const changeEmail = defineRequest(
  async (request: { newEmail: string; password: string }, { firebaseClient: { auth } }) => {
    await auth.reauthenticate(request.password);
    await auth.changeEmail(request.newEmail);
  },
);

const changePassword = defineRequest(
  async (
    request: { newPassword: string; currentPassword: string },
    { firebaseClient: { auth } },
  ) => {
    await auth.reauthenticate(request.currentPassword);
    await auth.changePassword(request.newPassword);
  },
);

export const {
  useChangeEmailMutation,
  useChangePasswordMutation,
  useCheckDisplayNameQuery,
  useCheckProfileNamesMutation,
  useCreateProfileMutation,
  useSaveAvatarMutation,
  useSendPasswordResetMutation,
  useSendVerificationEmailMutation,
  useSetPrivateOnlyMutation,
  useSignInMutation,
  useSignUpMutation,
  useUpdateDisplayNameMutation,
} = requestApi.injectEndpoints({
  endpoints: build => ({
    changeEmail: build.mutation(changeEmail),
    changePassword: build.mutation(changePassword),
    checkDisplayName: build.query(defineCallable('checkDisplayName')),
    checkProfileNames: build.mutation(checkProfileNames),
    createProfile: build.mutation(createProfile),
    saveAvatar: build.mutation(defineCallable('saveAvatar')),
    sendPasswordReset: build.mutation(sendPasswordReset),
    sendVerificationEmail: build.mutation(sendVerificationEmail),
    setPrivateOnly: build.mutation(defineCallable('setPrivateOnly')),
    signIn: build.mutation(signIn),
    signUp: build.mutation(signUp),
    updateDisplayName: build.mutation(defineCallable('updateDisplayName')),
  }),
});

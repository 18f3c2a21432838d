import { AppError, normalizeDisplayName, getErrorCode } from '@poppet/core';
import type { Credentials } from '../../api/firebaseClient';
import { defineCallable, defineRequest, requestApi } from '../requests/requestApi';
import { getDeviceTimeZone } from '../session/getDeviceTimeZone';

export interface ProfileValues {
  displayName: string;
  inviterName: string;
}

function getNameFields(values: ProfileValues) {
  const inviterName = normalizeDisplayName(values.inviterName);
  return { displayName: values.displayName, ...(inviterName !== '' && { inviterName }) };
}

/** Rejects with the error that `createProfile` would return, before an Auth account exists. */
const checkProfileNames = defineRequest(async (values: ProfileValues, { firebaseClient }) => {
  try {
    const request = getNameFields(values);
    const { isAvailable } = await firebaseClient.callEndpoint('checkDisplayName', request);
    if (!isAvailable) {
      throw new AppError('display_name_taken', `displayName "${request.displayName}" is reserved`);
    }
  } catch (error) {
    // Many people can share one network's limit, and `createProfile` checks the names again.
    if (getErrorCode(error) !== 'name_check_limit_reached') throw error;
  }
});

const createProfile = defineRequest((values: ProfileValues, { firebaseClient }) =>
  firebaseClient.callEndpoint('createProfile', {
    ...getNameFields(values),
    timeZone: getDeviceTimeZone(),
  }),
);

const signUp = defineRequest(
  async (credentials: Credentials, { errorReporter, firebaseClient: { auth } }) => {
    const authUser = await auth.signUp(credentials);
    // The account works without verification, and Settings can send the e-mail again.
    auth
      .sendVerificationEmail()
      .catch((error: unknown) => errorReporter.reportError('sendVerificationEmail', error));
    return authUser;
  },
);

const signIn = defineRequest((credentials: Credentials, { firebaseClient }) =>
  firebaseClient.auth.signIn(credentials),
);

const sendPasswordReset = defineRequest((email: string, { firebaseClient }) =>
  firebaseClient.auth.sendPasswordReset(email),
);

/** Returns the address, which can have changed since the app last asked Auth. */
const sendOwnPasswordReset = defineRequest(async (_argument, { firebaseClient: { auth } }) => {
  const { email } = await auth.refreshUser();
  await auth.sendPasswordReset(email);
  return email;
});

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
    { errorReporter, firebaseClient },
  ) => {
    await firebaseClient.auth.reauthenticate(request.currentPassword);
    await firebaseClient.auth.changePassword(request.newPassword);
    // Signs out the other phones that are running. The password has changed even if this fails.
    await firebaseClient
      .callEndpoint('syncAccount', {})
      .catch((error: unknown) => errorReporter.reportError('syncAccount', error));
  },
);

export const {
  useChangeEmailMutation,
  useChangePasswordMutation,
  useCheckDisplayNameQuery,
  useCheckProfileNamesMutation,
  useCreateProfileMutation,
  useDeleteOutfitMutation,
  useSaveAvatarMutation,
  useSaveOutfitMutation,
  useSendOwnPasswordResetMutation,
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
    deleteOutfit: build.mutation(defineCallable('deleteOutfit')),
    saveAvatar: build.mutation(defineCallable('saveAvatar')),
    saveOutfit: build.mutation(defineCallable('saveOutfit')),
    sendOwnPasswordReset: build.mutation(sendOwnPasswordReset),
    sendPasswordReset: build.mutation(sendPasswordReset),
    sendVerificationEmail: build.mutation(sendVerificationEmail),
    setPrivateOnly: build.mutation(defineCallable('setPrivateOnly')),
    signIn: build.mutation(signIn),
    signUp: build.mutation(signUp),
    updateDisplayName: build.mutation(defineCallable('updateDisplayName')),
  }),
});

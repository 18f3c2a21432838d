import { normalizeDisplayName } from '@poppet/core';
import type { FirebaseClient } from '../../api/firebaseClient';
import { getDeviceTimeZone } from '../../state/session/getDeviceTimeZone';

export interface ProfileValues {
  displayName: string;
  inviterName: string;
}

export const EMPTY_PROFILE_VALUES: ProfileValues = { displayName: '', inviterName: '' };

export const PROFILE_FIELD_BY_ERROR_CODE = {
  display_name_taken: 'displayName',
  inviter_not_found: 'inviterName',
} as const;

export async function createProfile(
  firebaseClient: FirebaseClient,
  values: ProfileValues,
): Promise<void> {
  const inviterName = normalizeDisplayName(values.inviterName);
  await firebaseClient.callEndpoint('createProfile', {
    displayName: values.displayName,
    timeZone: getDeviceTimeZone(),
    ...(inviterName !== '' && { inviterName }),
  });
}

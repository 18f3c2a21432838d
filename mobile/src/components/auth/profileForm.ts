import type { ProfileValues } from '../../state/account/accountRequests';

export const EMPTY_PROFILE_VALUES: ProfileValues = { displayName: '', inviterName: '' };

export const PROFILE_FIELD_BY_ERROR_CODE = {
  display_name_taken: 'displayName',
  display_name_not_allowed: 'displayName',
  inviter_not_found: 'inviterName',
} as const;

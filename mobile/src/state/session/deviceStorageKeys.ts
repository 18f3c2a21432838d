export const SIGNED_IN_USER_ID_KEY = 'poppet/signedInUserId';
export const PUSH_REGISTRATION_KEY = 'poppet/pushRegistration';
export const PUSH_EVENT_TIMES_KEY = 'poppet/pushEventTimes';
export const PENDING_INVITE_KEY = 'poppet/pendingInvite';

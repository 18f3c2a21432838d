import { MAX_EMAILS_PER_CONTACT_LOOKUP } from '@poppet/core';
import { requireConnection } from '../session/requireConnection';
import type { AppThunk } from '../store';
import { contactsLookedUp, selectContactLookups } from './contactLookupsSlice';

/** Finds the users of those `contactEmails` that this session has not looked up yet. */
export function lookUpContacts(contactEmails: string[], signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { firebaseClient }) => {
    const lookups = selectContactLookups(getState());
    const pendingEmails = contactEmails.filter(email => lookups[email] === undefined);

    while (pendingEmails.length > 0 && !signal.aborted) {
      requireConnection(getState());
      const emails = pendingEmails.splice(0, MAX_EMAILS_PER_CONTACT_LOOKUP);
      const { users } = await firebaseClient.callEndpoint('findContacts', { emails });
      dispatch(contactsLookedUp({ emails, users }));
    }
  };
}

import type { EndpointResponse, FoundUser } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The user of each normalized e-mail address that was looked up, or null if it has none. */
export type ContactLookups = Record<string, FoundUser | null>;

type LookupResult = { emails: string[] } & EndpointResponse<'findContacts'>;

/** Lasts for the session, so that reopening a large address book uses none of the daily limit. */
export const contactLookupsSlice = createSlice({
  name: 'contactLookups',
  initialState: {} as ContactLookups,
  reducers: {
    contactsLookedUp(state, { payload: { emails, users } }: PayloadAction<LookupResult>) {
      for (const email of emails) state[email] = null;
      for (const { email, ...user } of users) state[email] = user;
    },
  },
  selectors: {
    selectContactLookups: state => state,
  },
});

export const { contactsLookedUp } = contactLookupsSlice.actions;
export const { selectContactLookups } = contactLookupsSlice.selectors;

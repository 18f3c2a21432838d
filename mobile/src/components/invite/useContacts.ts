import { getErrorCode, type ErrorCode } from '@poppet/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { selectContactLookups } from '../../state/friends/contactLookupsSlice';
import { lookUpContacts } from '../../state/friends/contactThunks';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { selectIsForeground } from '../../state/session/sessionSlice';
import { selectOwnEmail } from '../../state/user/userSelectors';
import { buildContactEntries, mergeContacts, type ContactEntry } from './contactEntries';

/** After a `lookup_error`, `entries` lists every contact that was not looked up as invitable. */
type ContactsState = { entries: ContactEntry[] } & (
  { status: 'loading' | 'ready' } | { status: 'read_error' | 'lookup_error'; errorCode: ErrorCode }
);

export type Contacts = ContactsState & { retry: () => void };

const LOADING_STATE: ContactsState = { status: 'loading', entries: [] };

/** Reads the address book while `isReadable`, and again on each return to the foreground. */
export function useContacts(isReadable: boolean): Contacts {
  const { contactsService } = useServices();
  const store = useAppStore();
  const isForeground = useAppSelector(selectIsForeground);
  const [state, setState] = useState<ContactsState>(LOADING_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isReadable || !isForeground) return;
    const abortController = new AbortController();
    const { signal } = abortController;

    async function loadContacts(): Promise<ContactsState> {
      const deviceContacts = await contactsService.getContacts();
      const contacts = mergeContacts(deviceContacts, selectOwnEmail(store.getState()));
      const emails = contacts.flatMap(contact => contact.emails);
      const errorCode = await store
        .dispatch(lookUpContacts(emails, signal))
        .then(() => null, getErrorCode);
      const entries = buildContactEntries(contacts, selectContactLookups(store.getState()));
      return errorCode
        ? { status: 'lookup_error', errorCode, entries }
        : { status: 'ready', entries };
    }

    function saveState(newState: ContactsState) {
      if (!signal.aborted) setState(newState);
    }

    loadContacts().then(saveState, (error: unknown) =>
      saveState({ status: 'read_error', errorCode: getErrorCode(error), entries: [] }),
    );
    return () => abortController.abort();
  }, [contactsService, isForeground, isReadable, retryCount, store]);

  function retry() {
    setState(LOADING_STATE);
    setRetryCount(retryCount + 1);
  }

  return { ...(isReadable ? state : LOADING_STATE), retry };
}

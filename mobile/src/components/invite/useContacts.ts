import { getErrorCode, type ErrorCode } from '@poppet/core';
import type { ContactEntry } from '../../state/friends/contactEntries';
import { useGetContactsQuery } from '../../state/friends/friendRequests';

export type Contacts = { entries: ContactEntry[]; retry: () => void } & (
  { status: 'loading' | 'ready' } | { status: 'read_error' | 'lookup_error'; errorCode: ErrorCode }
);

/** Reads the address book while `isReadable`, and again on each return to the foreground. */
export function useContacts(isReadable: boolean): Contacts {
  const {
    currentData,
    isFetching,
    isError,
    error,
    refetch: retry,
  } = useGetContactsQuery(undefined, {
    skip: !isReadable,
    refetchOnFocus: true,
  });

  if (isError) return { status: 'read_error', errorCode: getErrorCode(error), entries: [], retry };
  if (!currentData) return { status: 'loading', entries: [], retry };

  const { entries, lookupErrorCode } = currentData;
  if (lookupErrorCode === null) return { status: 'ready', entries, retry };
  if (isFetching) return { status: 'loading', entries, retry };
  return { status: 'lookup_error', errorCode: lookupErrorCode, entries, retry };
}

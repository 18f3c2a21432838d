import { getErrorCode, MAX_MESSAGE_QUERY_LENGTH, splitSearchWords } from '@poppet/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import { useAppSelector } from '../../state/hooks';
import { useSearchMessagesInfiniteQuery } from '../../state/search/searchRequests';
import { selectSearchResults } from '../../state/search/searchSelectors';
import { selectIsOnline } from '../../state/session/sessionSlice';

/** Searches on the server or, when that is not possible, among the saved events. */
export function useMessageSearch(text: string, conversationId: string | null) {
  const query = text.trim().slice(0, MAX_MESSAGE_QUERY_LENGTH);
  const search = useMemo(() => ({ query, conversationId }), [query, conversationId]);
  const isOnline = useAppSelector(selectIsOnline);
  const needsServer = isOnline && splitSearchWords(query).length > 0;
  const isSettled = useDebouncedText(query) !== null;
  const request = useSearchMessagesInfiniteQuery(needsServer && isSettled ? search : skipToken);
  const { currentData, isFetching, refetch } = request;

  // A message can be edited or unsent while its chat covers the results.
  useRefetchOnScreenFocus({ currentData, refetch });

  const errorCode = request.isError && !isFetching ? getErrorCode(request.error) : null;
  const isSavedOnly = !isOnline || (errorCode !== null && !currentData);
  const foundMessages = useMemo(
    () => (isSavedOnly ? null : (currentData?.pages.flatMap(page => page.messages) ?? [])),
    [currentData, isSavedOnly],
  );

  return {
    query,
    results: useAppSelector(state => selectSearchResults(state, search, foundMessages)),
    isSavedOnly,
    isLoading: needsServer && !currentData && errorCode === null,
    errorCode,
    retry: refetch,
    hasOlder: currentData !== undefined && request.hasNextPage,
    isLoadingOlder: request.isFetchingNextPage,
    loadOlder: request.fetchNextPage,
  };
}

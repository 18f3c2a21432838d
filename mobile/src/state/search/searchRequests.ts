import type { EndpointResponse, EventKey } from '@poppet/core';
import { defineRequest, requestApi } from '../requests/requestApi';

/** A null `conversationId` searches every chat. */
export interface MessageSearch {
  query: string;
  conversationId: string | null;
}

type ResultPage = EndpointResponse<'searchMessages'>;

export const { useSearchMessagesInfiniteQuery } = requestApi.injectEndpoints({
  endpoints: build => ({
    searchMessages: build.infiniteQuery<ResultPage, MessageSearch, EventKey | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      ...defineRequest(({ queryArg, pageParam }, { firebaseClient }) =>
        firebaseClient.callEndpoint('searchMessages', { ...queryArg, cursor: pageParam }),
      ),
    }),
  }),
});

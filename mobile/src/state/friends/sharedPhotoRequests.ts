import type { EventDocument } from '@poppet/core';
import type { Page, PageCursor } from '../../api/firebaseClient';
import { selectClearedUntil } from '../chatSettings/chatSettingsSelectors';
import { defineRequest, requestApi } from '../requests/requestApi';
import { toPageCursor } from '../timeline/timeline';

function getNextCursor({ documents, hasOlder }: Page<EventDocument>): PageCursor | undefined {
  const oldest = documents.at(-1);
  return hasOlder && oldest ? toPageCursor(oldest) : undefined;
}

export const { useGetPhotoEventsInfiniteQuery } = requestApi.injectEndpoints({
  endpoints: build => ({
    getPhotoEvents: build.infiniteQuery<
      Page<EventDocument>,
      { conversationId: string },
      PageCursor | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: getNextCursor },
      ...defineRequest(
        async ({ queryArg: { conversationId }, pageParam }, { firebaseClient, getState }) => {
          const page = await firebaseClient.queries.getPhotoEvents(
            conversationId,
            pageParam ?? undefined,
          );
          const clearedUntil = selectClearedUntil(getState(), conversationId);
          const documents = page.documents.filter(({ createdAt }) => createdAt > clearedUntil);
          return {
            documents,
            hasOlder: page.hasOlder && documents.length === page.documents.length,
          };
        },
      ),
    }),
  }),
});

import { getErrorCode, MATCH_TIMEOUT_MS, REQUEST_TIMEOUT_MS, type ErrorCode } from '@poppet/core';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { Chat } from '../../state/chats/chat';
import { selectChat } from '../../state/chats/chatSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  matchSearchStarted,
  selectIsQueueEntryLoaded,
  selectMatchedConversationId,
} from '../../state/matching/matchQueueSlice';
import { joinMatchQueue, leaveMatchQueue } from '../../state/matching/matchQueueThunks';
import { partnerSought } from '../../state/rewards/announcementsSlice';
import type { RootState } from '../../state/store';
import { loadingRetried } from '../../state/sync/listenerErrorsSlice';
import { selectLoadError } from '../../state/sync/loadStatus';

type MatchSearch =
  | { status: 'searching'; requestId: string; expiresAt: number }
  | { status: 'matched'; chat: Chat }
  | { status: 'timed_out' }
  | { status: 'failed'; errorCode: ErrorCode };

function createSearch(): MatchSearch {
  return { status: 'searching', requestId: createUuid(), expiresAt: Date.now() + MATCH_TIMEOUT_MS };
}

function selectMatchedChat(state: RootState, requestId: string | null): Chat | undefined {
  const conversationId = requestId && selectMatchedConversationId(state, requestId);
  return conversationId ? selectChat(state, conversationId) : undefined;
}

/** The user is in the match queue only while the caller is mounted and the status is `searching`. */
export function useMatchSearch(): { search: MatchSearch; restartSearch: () => void } {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState(createSearch);
  const requestId = search.status === 'searching' ? search.requestId : null;
  const chat = useAppSelector(state => selectMatchedChat(state, requestId));
  const isEntryLoaded = useAppSelector(selectIsQueueEntryLoaded);
  const listenerErrorCode = useAppSelector(state => selectLoadError(state, 'matchQueue'));

  if (chat) setSearch({ status: 'matched', chat });
  else if (requestId && listenerErrorCode)
    setSearch({ status: 'failed', errorCode: listenerErrorCode });

  useEffect(() => {
    if (requestId === null) return;
    dispatch(matchSearchStarted());
    const timer = setTimeout(() => setSearch({ status: 'timed_out' }), MATCH_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      void dispatch(leaveMatchQueue());
    };
  }, [dispatch, requestId]);

  useEffect(() => {
    if (requestId === null) return;
    // Without a working listener, the user would be matched and not be told.
    if (!isEntryLoaded) {
      const timer = setTimeout(
        () => setSearch({ status: 'failed', errorCode: 'timeout' }),
        REQUEST_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }

    let isCurrent = true;
    dispatch(joinMatchQueue(requestId)).then(
      () => dispatch(partnerSought()),
      (error: unknown) => {
        if (isCurrent) setSearch({ status: 'failed', errorCode: getErrorCode(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isEntryLoaded, requestId]);

  function restartSearch() {
    dispatch(loadingRetried());
    setSearch(createSearch());
  }

  return { search, restartSearch };
}

import type { CoinLedgerDocument } from '@poppet/core';
import type { Page, PageCursor, WithId } from '../../api/firebaseClient';
import { requireConnection } from '../session/requireConnection';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';

/** Returns the entries before `cursor`, newest first. */
export function fetchLedgerPage(
  cursor?: PageCursor,
): AppThunk<Promise<Page<WithId<CoinLedgerDocument>>>> {
  return async (_dispatch, getState, { firebaseClient }) => {
    requireConnection(getState());
    return firebaseClient.queries.getCoinLedgerPage(selectUserId(getState()), cursor);
  };
}

import { getErrorCode, type CoinLedgerDocument, type ErrorCode } from '@poppet/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { WithId } from '../../../api/firebaseClient';
import { useTask } from '../../../hooks/useTask';
import { useAppDispatch } from '../../../state/hooks';
import { fetchLedgerPage } from '../../../state/rewards/ledgerThunks';

export type LedgerEntry = WithId<CoinLedgerDocument>;

/** Loads the newest page of the user's ledger on mount, and an older one on each `loadNextPage`. */
export function useCoinLedger() {
  const dispatch = useAppDispatch();
  const [entries, setEntries] = useState<LedgerEntry[]>([]);
  const [hasOlder, setHasOlder] = useState(true);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  const loadTask = useTask(
    async () => {
      setErrorCode(null);
      const page = await dispatch(fetchLedgerPage(entries.at(-1)));
      setEntries([...entries, ...page.documents]);
      setHasOlder(page.hasOlder);
    },
    error => setErrorCode(getErrorCode(error)),
  );

  const loadFirstPage = useEffectEvent(loadTask.run);
  useEffect(() => loadFirstPage(), []);

  return { entries, hasOlder, errorCode, loadNextPage: () => loadTask.run() };
}

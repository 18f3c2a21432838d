import { getErrorCode } from '@poppet/core';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { useGetCoinLedgerInfiniteQuery } from '../../../state/rewards/ledgerRequests';
import { ScreenList } from '../../common/layout/ScreenList';
import { ErrorState } from '../../common/states/ErrorState';
import { RetryRow } from '../../common/states/RetryRow';
import { RowsSkeleton } from '../../common/states/RowsSkeleton';
import { LedgerHeader } from './LedgerHeader';
import { LedgerRow } from './LedgerRow';

/** Has no empty state, because every ledger starts with the sign-up bonus. */
export function LedgerList() {
  const balance = useAppSelector(selectCoinBalance);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetCoinLedgerInfiniteQuery({ balance });
  const entries = data?.pages.flatMap(page => page.documents) ?? [];
  const errorCode = error && !isFetching ? getErrorCode(error) : null;
  const currentTime = useCurrentTime();
  const isExpectingPage = (hasNextPage || !data) && errorCode === null;

  if (errorCode && entries.length === 0) {
    return (
      <ErrorState title="Couldn't load your coin history" errorCode={errorCode} onRetry={refetch} />
    );
  }

  return (
    <ScreenList
      data={entries}
      renderItem={({ item }) => <LedgerRow entry={item} currentTime={currentTime} />}
      onEndReached={hasNextPage && !errorCode ? () => fetchNextPage() : undefined}
      ListHeaderComponent={LedgerHeader}
      ListFooterComponent={
        <>
          {isExpectingPage && <RowsSkeleton rowCount={entries.length === 0 ? 7 : 2} />}
          {errorCode && (
            <RetryRow
              title="Couldn't load more"
              errorCode={errorCode}
              onRetry={() => (hasNextPage ? fetchNextPage() : refetch())}
            />
          )}
        </>
      }
    />
  );
}

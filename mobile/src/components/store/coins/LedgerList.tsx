import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { ScreenList } from '../../common/layout/ScreenList';
import { ErrorState } from '../../common/states/ErrorState';
import { RetryRow } from '../../common/states/RetryRow';
import { RowsSkeleton } from '../../common/states/RowsSkeleton';
import { LedgerHeader } from './LedgerHeader';
import { LedgerRow } from './LedgerRow';
import { useCoinLedger } from './useCoinLedger';

/** Has no empty state, because every ledger starts with the sign-up bonus. */
export function LedgerList() {
  const { entries, hasOlder, errorCode, loadNextPage } = useCoinLedger();
  const currentTime = useCurrentTime();
  const isExpectingPage = hasOlder && errorCode === null;

  if (errorCode && entries.length === 0) {
    return (
      <ErrorState
        title="Couldn't load your coin history"
        errorCode={errorCode}
        onRetry={loadNextPage}
      />
    );
  }

  return (
    <ScreenList
      testID="ledger-list"
      data={entries}
      renderItem={({ item }) => <LedgerRow entry={item} currentTime={currentTime} />}
      onEndReached={isExpectingPage ? loadNextPage : undefined}
      ListHeaderComponent={LedgerHeader}
      ListFooterComponent={
        <>
          {isExpectingPage && <RowsSkeleton rowCount={entries.length === 0 ? 7 : 2} />}
          {errorCode && (
            <RetryRow title="Couldn't load more" errorCode={errorCode} onRetry={loadNextPage} />
          )}
        </>
      }
    />
  );
}

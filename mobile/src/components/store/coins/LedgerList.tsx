import { ERROR_TEXT } from '../../../text/errorText';
import { Button } from '../../common/Button';
import { ErrorState } from '../../common/ErrorState';
import { Row } from '../../common/Row';
import { RowsSkeleton } from '../../common/RowsSkeleton';
import { ScreenList } from '../../common/ScreenList';
import { LedgerHeader } from './LedgerHeader';
import { LedgerRow } from './LedgerRow';
import { useCoinLedger } from './useCoinLedger';

/** Has no empty state, because every ledger starts with the sign-up bonus. */
export function LedgerList() {
  const { entries, hasOlder, errorCode, loadNextPage } = useCoinLedger();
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
      renderItem={({ item }) => <LedgerRow entry={item} />}
      onEndReached={isExpectingPage ? loadNextPage : undefined}
      ListHeaderComponent={LedgerHeader}
      ListFooterComponent={
        <>
          {isExpectingPage && <RowsSkeleton rowCount={entries.length === 0 ? 7 : 2} />}
          {errorCode && (
            <Row
              title="Couldn't load more"
              subtitle={ERROR_TEXT[errorCode]}
              subtitleLineCount={2}
              controls={
                <Button
                  label="Try again"
                  variant="secondary"
                  size="compact"
                  onPress={loadNextPage}
                />
              }
            />
          )}
        </>
      }
    />
  );
}

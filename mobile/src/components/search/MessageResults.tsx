import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { NoResults } from '../common/states/NoResults';
import { RetryRow } from '../common/states/RetryRow';
import { RowsSkeleton } from '../common/states/RowsSkeleton';
import { AppText } from '../common/typography/AppText';
import { MessageResultRow, RESULT_HEAD_SIZE } from './MessageResultRow';
import { useMessageSearch } from './useMessageSearch';

const MAX_SAVED_RESULT_COUNT = 50;

interface MessageResultsProps {
  searchText: string;
  /** Null searches every chat. */
  conversationId: string | null;
}

/** The messages that match `searchText`, as content for a scroll view. */
export function MessageResults({ searchText, conversationId }: MessageResultsProps) {
  const search = useMessageSearch(searchText, conversationId);
  const { query, results, isSavedOnly, errorCode, hasOlder } = search;
  const currentTime = useCurrentTime();
  if (search.isLoading) return <RowsSkeleton rowCount={3} headSize={RESULT_HEAD_SIZE} />;

  return (
    <>
      {errorCode && (
        <RetryRow title="Couldn't search" errorCode={errorCode} onRetry={search.retry} />
      )}
      {isSavedOnly && (
        <AppText role="status" variant="caption" color="textSecondary" style={styles.notice}>
          Searching only the recent messages saved on this phone.
        </AppText>
      )}
      {results.slice(0, isSavedOnly ? MAX_SAVED_RESULT_COUNT : undefined).map(result => (
        <MessageResultRow
          key={`${result.conversationId} ${result.clientId}`}
          result={result}
          query={query}
          isInChat={conversationId !== null}
          currentTime={currentTime}
        />
      ))}
      {results.length === 0 && (
        <NoResults
          message={`No ${hasOlder || isSavedOnly ? 'recent ' : ''}messages with “${query}”.`}
        />
      )}
      {hasOlder && (
        <Button
          label="Search older messages"
          variant="text"
          isBusy={search.isLoadingOlder}
          onPress={search.loadOlder}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

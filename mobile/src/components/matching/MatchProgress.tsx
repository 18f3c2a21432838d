import hourglassImage from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { Button } from '../common/controls/Button';
import { EmptyState } from '../common/states/EmptyState';
import { ErrorState } from '../common/states/ErrorState';
import { MatchFound } from './MatchFound';
import { MatchSearching } from './MatchSearching';
import { useMatchSearch } from './useMatchSearch';

export function MatchProgress() {
  const navigation = useAppNavigation();
  const { search, restartSearch } = useMatchSearch();

  switch (search.status) {
    case 'searching':
      return <MatchSearching expiresAt={search.expiresAt} onCancel={navigation.goBack} />;
    case 'matched':
      return <MatchFound chat={search.chat} />;
    case 'failed':
      return (
        <ErrorState
          title="Couldn't look for a match"
          errorCode={search.errorCode}
          onRetry={restartSearch}
        />
      );
    case 'timed_out':
      return (
        <EmptyState
          heldImage={hourglassImage}
          title="No one available, try later"
          message="Nobody new is looking for a friend right now."
        >
          <Button label="Try again" onPress={restartSearch} />
          <Button
            label="Invite a friend instead"
            variant="text"
            size="compact"
            onPress={() => navigation.replace('Invite')}
          />
        </EmptyState>
      );
  }
}

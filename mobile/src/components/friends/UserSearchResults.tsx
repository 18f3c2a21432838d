import { getErrorCode, MIN_SEARCH_LENGTH } from '@poppet/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useSearchUsersQuery } from '../../state/friends/friendRequests';
import { useAppSelector } from '../../state/hooks';
import { selectOwnEmail } from '../../state/user/userSelectors';
import { ScreenList } from '../common/layout/ScreenList';
import { NoResults } from '../common/states/NoResults';
import { RetryRow } from '../common/states/RetryRow';
import { RowsSkeleton } from '../common/states/RowsSkeleton';
import { InviteButton } from './InviteButton';
import { UserRow } from './UserRow';
import { parseUserSearchInput } from './userSearchInput';
import { UserSearchIntro } from './UserSearchIntro';

const HINTS = {
  short_name: `Type at least ${MIN_SEARCH_LENGTH} characters of their name.`,
  incomplete_email: 'Type their whole e-mail address.',
  own_email: "That's your own e-mail address.",
};

function InviteOffer({ email }: { email: string }) {
  return (
    <NoResults message={`We can't find ${email} on Poppet. Want to invite them?`}>
      <InviteButton channel="email" email={email} />
    </NoResults>
  );
}

export function UserSearchResults({ typedText }: { typedText: string }) {
  const input = parseUserSearchInput(typedText, useAppSelector(selectOwnEmail));
  const isSearchable = 'searchText' in input;
  const searchText = useDebouncedText(isSearchable ? input.searchText : null);
  const { currentData, isError, error, refetch } = useSearchUsersQuery(
    searchText === null ? skipToken : { searchText },
  );

  if (!isSearchable) {
    return input.type === 'empty' ? <UserSearchIntro /> : <NoResults message={HINTS[input.type]} />;
  }
  if (!currentData && isError) {
    return <RetryRow title="Couldn't search" errorCode={getErrorCode(error)} onRetry={refetch} />;
  }
  if (!currentData) return <RowsSkeleton rowCount={3} />;

  return (
    <ScreenList
      data={currentData.users}
      keyExtractor={user => user.userId}
      renderItem={({ item }) => <UserRow userId={item.userId} profile={item} />}
      ListEmptyComponent={
        input.type === 'email' ? (
          <InviteOffer key={input.searchText} email={input.searchText} />
        ) : (
          <NoResults message="Nobody else has that name. Check the spelling, or try their e-mail." />
        )
      }
    />
  );
}

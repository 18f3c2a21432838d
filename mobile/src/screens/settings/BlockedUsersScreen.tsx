import { BackHeader } from '../../components/common/BackHeader';
import { ConnectionPill } from '../../components/common/ConnectionPill';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { RowsSkeleton } from '../../components/common/RowsSkeleton';
import { Screen } from '../../components/common/Screen';
import { BlockedUserList } from '../../components/settings/BlockedUserList';

export function BlockedUsersScreen() {
  return (
    <Screen>
      <BackHeader title="Blocked users" />
      <ConnectionPill />
      <LoadBoundary
        source="blocks"
        skeleton={<RowsSkeleton rowCount={3} />}
        errorTitle="Couldn't load blocked users"
      >
        <BlockedUserList />
      </LoadBoundary>
    </Screen>
  );
}

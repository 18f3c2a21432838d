import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { LoadBoundary } from '../../components/common/states/LoadBoundary';
import { RowsSkeleton } from '../../components/common/states/RowsSkeleton';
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

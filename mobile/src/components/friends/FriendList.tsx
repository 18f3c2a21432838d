import giftImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import type { ListRenderItemInfo } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routing/useAppNavigation';
import {
  selectFriends,
  selectIncomingRequests,
  selectSentRequests,
} from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectUser } from '../../state/user/userSlice';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { SearchableList } from '../common/lists/SearchableList';
import { EmptyState } from '../common/states/EmptyState';
import { SectionTitle } from '../common/typography/SectionTitle';
import { buildFriendListItems, type FriendListItem } from './friendListItems';
import { InviteCard } from './InviteCard';
import { MeetCard } from './MeetCard';
import { PrivateModeHint } from './PrivateModeHint';
import { UserRow } from './UserRow';

const AVATAR_HEIGHT_RATIO_UNDER_CARD = 0.21;

function renderItem({ item }: ListRenderItemInfo<FriendListItem>) {
  if (item.type === 'title') return <SectionTitle title={item.title} />;
  const { userId, profile } = item.person;
  return <UserRow userId={userId} profile={profile} subtitle={item.subtitle} />;
}

export function FriendList() {
  const navigation = useAppNavigation();
  const incomingRequests = useAppSelector(selectIncomingRequests);
  const sentRequests = useAppSelector(selectSentRequests);
  const friends = useAppSelector(selectFriends);
  const isPrivateOnly = useAppSelector(state => selectUser(state).privateOnly);
  const currentTime = useCurrentTime();
  const hasPeople = incomingRequests.length + sentRequests.length + friends.length > 0;
  const matchingBanner = isPrivateOnly ? <PrivateModeHint /> : <MeetCard />;

  if (!hasPeople) {
    return (
      <>
        {matchingBanner}
        <EmptyState
          heldImage={giftImage}
          heightRatio={isPrivateOnly ? undefined : AVATAR_HEIGHT_RATIO_UNDER_CARD}
          title="No friends here yet"
          message="Add or invite someone you know."
        >
          <Button label="Invite friends" onPress={() => navigation.navigate('Invite')} />
        </EmptyState>
      </>
    );
  }

  return (
    <SearchableList
      ListHeaderComponentStyle={{ paddingTop: spacing.xs }}
      searchLabel="Search friends"
      noResultsMessage="No friends with that name."
      findItems={searchText =>
        buildFriendListItems({ incomingRequests, sentRequests, friends, searchText, currentTime })
      }
      renderItem={renderItem}
      header={matchingBanner}
      footer={<InviteCard />}
    />
  );
}

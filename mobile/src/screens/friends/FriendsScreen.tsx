import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/controls/Button';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { LoadBoundary } from '../../components/common/states/LoadBoundary';
import { FriendList } from '../../components/friends/FriendList';
import { FriendListSkeleton } from '../../components/friends/FriendListSkeleton';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { spacing } from '../../theme/tokens';

export function FriendsScreen() {
  const navigation = useAppNavigation();

  return (
    <Screen>
      <Header title="Friends">
        <Button
          label="Add friend"
          icon={UserPlus}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('AddFriend')}
          style={styles.addButton}
        />
      </Header>
      <ConnectionPill />
      <LoadBoundary
        source="friendships"
        skeleton={<FriendListSkeleton />}
        errorTitle="Couldn't load your friends"
      >
        <FriendList />
      </LoadBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginRight: spacing.xs },
});

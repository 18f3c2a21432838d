import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { IconButton } from '../../components/common/controls/IconButton';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { ProfileSheet } from '../../components/friends/ProfileSheet';
import { FriendshipSummary } from '../../components/friendship/FriendshipSummary';
import { SharedPhotoGrid } from '../../components/friendship/SharedPhotoGrid';
import type { ScreenProps } from '../../routing/routes';
import { selectFriends } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';

export function FriendProfileScreen({ navigation, route }: ScreenProps<'FriendProfile'>) {
  const { userId } = route.params;
  const friend = useAppSelector(state =>
    selectFriends(state).find(person => person.userId === userId),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isFocused = useIsFocused();

  // `friend` becomes undefined after a removal, a block or an account deletion by either user.
  useEffect(() => {
    if (!friend && isFocused) navigation.goBack();
  }, [friend, isFocused, navigation]);

  if (!friend) return <Screen>{null}</Screen>;
  return (
    <Screen>
      <BackHeader title={friend.profile.displayName}>
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="More options"
          onPress={() => setIsMenuOpen(true)}
        />
      </BackHeader>
      <ConnectionPill />
      <SharedPhotoGrid friend={friend} header={<FriendshipSummary friend={friend} />} />
      <ProfileSheet
        userId={userId}
        profile={friend.profile}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectChat } from '../../state/chats/chatSelectors';
import { selectRelationship } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { getMoodText } from '../../text/moodText';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { AppText } from '../common/typography/AppText';
import { FriendFacts } from './FriendFacts';
import type { ProfileAction, ProfilePerson } from './profileActions';
import { ProfileMenu } from './ProfileMenu';
import { ProfileScene } from './ProfileScene';
import { RelationshipControls } from './RelationshipControls';
import { REQUEST_TEXT } from './requestText';

interface ProfileOverviewProps {
  person: ProfilePerson;
  isInChat: boolean;
  onSelectAction: (action: ProfileAction) => void;
}

export function ProfileOverview({ person, isInChat, onSelectAction }: ProfileOverviewProps) {
  const { userId, profile, conversationId } = person;
  const navigation = useAppNavigation();
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const relationship = useAppSelector(state => selectRelationship(state, userId));
  const isFriend = relationship === 'friend';
  const isDeleted = chat?.closedReason === 'account_deleted';
  const subtitle = isDeleted
    ? 'This account no longer exists.'
    : (REQUEST_TEXT[relationship] ?? getMoodText(profile.mood));

  return (
    <View style={styles.container}>
      <ProfileScene profile={profile} conversationId={conversationId} />
      <View style={styles.nameRow}>
        <View style={styles.name}>
          <AppText role="heading" variant="subtitle">
            {profile.displayName}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {isFriend && !isInChat && (
          <Button
            label="Message"
            icon={MessageCircle}
            size="compact"
            onPress={() => navigation.navigate('Chat', { conversationId }, { pop: true })}
          />
        )}
        {!isFriend && !isDeleted && (
          <View style={styles.controls}>
            <RelationshipControls userId={userId} displayName={profile.displayName} />
          </View>
        )}
      </View>
      {isFriend && <FriendFacts userId={userId} />}
      {!isDeleted && (
        <ProfileMenu chat={chat} relationship={relationship} onSelectAction={onSelectAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingBottom: spacing.sm },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 20,
    paddingRight: spacing.lg,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', gap: spacing.sm },
});

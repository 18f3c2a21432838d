import { StyleSheet, View } from 'react-native';
import { selectChat } from '../../state/chats/chatSelectors';
import { selectRelationship } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { getMoodText } from '../../text/moodText';
import { spacing } from '../../theme/tokens';
import { PersonRow } from '../common/rows/PersonRow';
import { AppText } from '../common/typography/AppText';
import type { ProfileAction, ProfilePerson } from './profileActions';
import { ProfileMenu } from './ProfileMenu';
import { ProfileScene } from './ProfileScene';
import { RelationshipControls } from './RelationshipControls';
import { REQUEST_TEXT } from './requestText';

interface ProfileOverviewProps {
  person: ProfilePerson;
  onOpenProfile: (() => void) | undefined;
  onSelectAction: (action: ProfileAction) => void;
  onClose: () => void;
}

/** A friend has a profile screen, so their sheet holds only its menu. */
export function ProfileOverview({ person, onOpenProfile, ...menuProps }: ProfileOverviewProps) {
  const { userId, profile, conversationId } = person;
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const relationship = useAppSelector(state => selectRelationship(state, userId));
  // `chat` is undefined for a blocked user.
  const isDeleted = useAppSelector(
    state => state.conversations.entities[conversationId]?.closedReason === 'account_deleted',
  );
  const subtitle = isDeleted
    ? 'This account no longer exists.'
    : (REQUEST_TEXT[relationship] ?? getMoodText(profile.mood));
  const menu = <ProfileMenu chat={chat} relationship={relationship} {...menuProps} />;

  if (relationship === 'friend') {
    return (
      <View style={styles.container}>
        <PersonRow
          profile={profile}
          {...(onOpenProfile && {
            subtitle: 'See your friendship',
            isLink: true,
            onPress: onOpenProfile,
          })}
        />
        {menu}
      </View>
    );
  }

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
        {(!isDeleted || relationship === 'blocked') && (
          <View style={styles.controls}>
            <RelationshipControls userId={userId} displayName={profile.displayName} />
          </View>
        )}
      </View>
      {menu}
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

import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectIncomingRequests, selectSentRequests } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { IllustratedMessage } from '../common/states/IllustratedMessage';
import { UserRow } from '../friends/UserRow';
import { PracticeCard } from './PracticeCard';

const MAX_REQUEST_ROW_COUNT = 2;

function PendingRequests() {
  const navigation = useAppNavigation();
  const requests = [
    ...useAppSelector(selectIncomingRequests),
    ...useAppSelector(selectSentRequests),
  ];

  return (
    <>
      {requests.slice(0, MAX_REQUEST_ROW_COUNT).map(({ userId, profile }) => (
        <UserRow key={userId} userId={userId} profile={profile} />
      ))}
      {requests.length > MAX_REQUEST_ROW_COUNT && (
        <Button
          label={`See all ${requests.length} requests`}
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('Tabs', { screen: 'Friends' })}
        />
      )}
    </>
  );
}

export function NoChats() {
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <PendingRequests />
      <View style={styles.message}>
        <PracticeCard />
        <IllustratedMessage
          title="No chats yet — invite a friend"
          message="Pokes, gifts and trips to Paris take two."
        />
        <Button
          label="Invite"
          onPress={() => navigation.navigate('Invite')}
          style={styles.button}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  button: { minWidth: 150 },
});

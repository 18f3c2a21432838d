import { getErrorCode } from '@poppet/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useGetFriendProfileQuery } from '../../state/friends/friendRequests';
import type { Person } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { formatElapsedTime, formatFullDate } from '../../text/timeText';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { RetryRow } from '../common/states/RetryRow';
import { AppText } from '../common/typography/AppText';
import { SectionTitle } from '../common/typography/SectionTitle';
import { ExchangedGifts } from './ExchangedGifts';
import { FriendshipScene } from './FriendshipScene';

export function FriendshipSummary({ friend }: { friend: Person }) {
  const { userId, conversationId, profile } = friend;
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  // The saved friendship has this date, so it also shows offline.
  const friendsSince = useAppSelector(
    state => state.friendships.entities[conversationId]?.respondedAt,
  );
  const { currentData, isError, error, refetch } = useGetFriendProfileQuery({ userId });
  const lastActiveAt = currentData?.lastActiveAt;

  return (
    <>
      <FriendshipScene friend={friend} />
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <AppText role="heading" variant="subtitle">
            You and {profile.displayName}
          </AppText>
          {typeof friendsSince === 'number' && (
            <AppText variant="secondary" color="textSecondary">
              Friends since {formatFullDate(friendsSince)}
            </AppText>
          )}
          {typeof lastActiveAt === 'number' && (
            <AppText variant="secondary" color="textSecondary">
              Last active {formatElapsedTime(lastActiveAt, currentTime, ' ago')}
            </AppText>
          )}
        </View>
        <Button
          label="Message"
          icon={MessageCircle}
          size="compact"
          onPress={() => navigation.navigate('Chat', { conversationId }, { pop: true })}
        />
      </View>
      <SectionTitle title="Gifts" />
      <View style={styles.section}>
        {isError && !currentData ? (
          <RetryRow
            title="Couldn't load your gifts"
            errorCode={getErrorCode(error)}
            onRetry={refetch}
          />
        ) : (
          <ExchangedGifts
            friend={profile}
            sentGifts={currentData?.sentGifts}
            receivedGifts={currentData?.receivedGifts}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  // `minHeight` reserves three lines, so that the layout does not shift when "Last active" loads.
  text: { flexGrow: 1, flexShrink: 1, minHeight: 66, justifyContent: 'center' },
  section: { marginTop: spacing.xs },
});

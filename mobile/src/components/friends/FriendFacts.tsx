import { getErrorCode } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGetFriendProfileQuery } from '../../state/friends/friendRequests';
import { formatElapsedTime, formatFullDate } from '../../text/timeText';
import { colors, radii, spacing, typography } from '../../theme/tokens';
import { RetryRow } from '../common/states/RetryRow';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';
import { AppText } from '../common/typography/AppText';

function Fact({ label, value }: { label: string; value: string | undefined }) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {value === undefined ? (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="60%" height={13} />
        </Skeleton>
      ) : (
        <AppText variant="bodyStrong">{value}</AppText>
      )}
    </View>
  );
}

export function FriendFacts({ userId }: { userId: string }) {
  const currentTime = useCurrentTime();
  const { currentData: facts, isError, error, refetch } = useGetFriendProfileQuery({ userId });

  if (isError) {
    return (
      <RetryRow title="Couldn't load details" errorCode={getErrorCode(error)} onRetry={refetch} />
    );
  }

  return (
    <View style={styles.row}>
      <Fact
        label="Last active"
        value={
          facts &&
          (facts.lastActiveAt === null
            ? 'Hidden'
            : formatElapsedTime(facts.lastActiveAt, currentTime, ' ago'))
        }
      />
      <Fact label="Friends since" value={facts && formatFullDate(facts.friendsSince)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginHorizontal: spacing.lg },
  fact: {
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.cardBackground,
  },
  skeleton: { height: typography.bodyStrong.lineHeight, justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { useCallEndpoint } from '../../hooks/useCallEndpoint';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { formatElapsedTime, formatFullDate } from '../../text/timeText';
import { colors, radii, spacing, typography } from '../../theme/tokens';
import { RetryRow } from '../common/states/RetryRow';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';
import { AppText } from '../common/typography/AppText';

function Fact({ label, value }: { label: string; value: string | null }) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {value === null ? (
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
  const callEndpoint = useCallEndpoint();
  const currentTime = useCurrentTime();
  const query = useDebouncedQuery(userId, () => callEndpoint('getFriendProfile', { userId }));

  if (query.status === 'error') {
    return (
      <RetryRow title="Couldn't load details" errorCode={query.errorCode} onRetry={query.retry} />
    );
  }

  const facts = query.status === 'ready' ? query.data : null;
  return (
    <View style={styles.row}>
      <Fact
        label="Last active"
        value={facts && formatElapsedTime(facts.lastActiveAt, currentTime, ' ago')}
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

import doveImage from '@lobehub/fluent-emoji-3d/assets/1f54a-fe0f.webp';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectBlocks } from '../../state/friends/blockSelectors';
import { useAppSelector } from '../../state/hooks';
import { formatFullDate } from '../../text/timeText';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { ScreenList } from '../common/layout/ScreenList';
import { EmptyState } from '../common/states/EmptyState';
import { AppText } from '../common/typography/AppText';
import { UserRow } from '../friends/UserRow';

export function BlockedUserList() {
  const navigation = useAppNavigation();
  const blocks = useAppSelector(selectBlocks);

  if (blocks.length === 0) {
    return (
      <EmptyState
        heldImage={doveImage}
        title="Nobody is blocked"
        message="You can block anyone from their profile."
      >
        <Button
          label="Community rules"
          variant="secondary"
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </EmptyState>
    );
  }

  return (
    <ScreenList
      data={blocks}
      renderItem={({ item: { blockedId, blockedProfile, createdAt } }) => (
        <UserRow
          userId={blockedId}
          profile={blockedProfile}
          subtitle={`Since ${formatFullDate(createdAt)}`}
        />
      )}
      ListHeaderComponent={
        <AppText variant="secondary" color="textSecondary" style={styles.explanation}>
          You don't see their messages or requests. They aren't told when you block or unblock them.
          Tap someone to report them.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

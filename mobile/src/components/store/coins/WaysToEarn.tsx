import {
  DAILY_LOGIN_COINS,
  INVITE_COINS,
  MAX_REWARDED_INVITE_COUNT,
  STREAK_COINS,
  STREAK_EVENT_COUNT,
} from '@poppet/core';
import { useOwnAvatar } from '../../../hooks/useOwnAvatar';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { useAppSelector } from '../../../state/hooks';
import {
  selectRemainingEventCount,
  selectRemainingInviteCount,
} from '../../../state/rewards/coinSelectors';
import { Button } from '../../common/controls/Button';
import { RowCard } from '../../common/rows/RowCard';
import { RewardRow } from './RewardRow';
import { useNextRewardText } from './useNextRewardText';

export function WaysToEarn() {
  const navigation = useAppNavigation();
  const nextRewardText = useNextRewardText();
  const remainingEventCount = useAppSelector(selectRemainingEventCount);
  const remainingInviteCount = useAppSelector(selectRemainingInviteCount);
  // The Invite route does not exist during Avatar Setup.
  const canInvite = useOwnAvatar() !== null && remainingInviteCount > 0;

  const streakText =
    remainingEventCount > 0
      ? `${STREAK_EVENT_COUNT - remainingEventCount} of ${STREAK_EVENT_COUNT} messages sent today`
      : 'Earned today. Back tomorrow';
  const inviteText =
    remainingInviteCount > 0
      ? `Per friend who joins, ${remainingInviteCount} left`
      : `You earned all ${MAX_REWARDED_INVITE_COUNT}`;

  return (
    <>
      <RowCard>
        <RewardRow reason="daily_login" subtitle={nextRewardText} amount={DAILY_LOGIN_COINS} />
        <RewardRow reason="message_streak" subtitle={streakText} amount={STREAK_COINS} />
        <RewardRow reason="first_invite_joined" subtitle={inviteText} amount={INVITE_COINS} />
      </RowCard>
      {canInvite && <Button label="Invite friends" onPress={() => navigation.navigate('Invite')} />}
    </>
  );
}

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppSelector } from '../../../state/hooks';
import { selectNextRewardAt } from '../../../state/rewards/rewardsSlice';
import { getNextRewardText } from './coinText';

export function useNextRewardText(): string {
  return getNextRewardText(useAppSelector(selectNextRewardAt), useCurrentTime());
}

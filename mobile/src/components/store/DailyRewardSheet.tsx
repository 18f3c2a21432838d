import { useEffect } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { dailyRewardCelebrated, selectUncelebratedCoins } from '../../state/rewards/rewardsSlice';
import { Button } from '../common/controls/Button';
import { Sheet } from '../common/sheets/Sheet';
import { SheetMessage } from '../common/sheets/SheetMessage';
import { CheeringAvatar } from './coins/CheeringAvatar';

/** Waits until its screen is on top, so that it never interrupts a chat. */
export function DailyRewardSheet() {
  const dispatch = useAppDispatch();
  const { hapticsService } = useServices();
  const awardedCoins = useAppSelector(selectUncelebratedCoins);
  const isOpen = useIsScreenActive() && awardedCoins > 0;
  const closeSheet = () => dispatch(dailyRewardCelebrated());

  useEffect(() => {
    if (isOpen) hapticsService.playHaptic('success');
  }, [hapticsService, isOpen]);

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} accessibilityLabel="Daily reward">
      <SheetMessage
        illustration={<CheeringAvatar />}
        title={`+${awardedCoins} coins`}
        message="Your daily reward. More tomorrow!"
      >
        <Button label="Nice!" onPress={closeSheet} />
      </SheetMessage>
    </Sheet>
  );
}

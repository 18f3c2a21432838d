import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { useEffect, useRef } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { dailyRewardCelebrated, selectUncelebratedCoins } from '../../state/rewards/rewardsSlice';
import { Button } from '../common/controls/Button';
import { Glow } from '../common/graphics/Glow';
import { Sheet } from '../common/sheets/Sheet';
import { SheetMessage } from '../common/sheets/SheetMessage';
import { SoloAvatar, type SoloAvatarHandle } from '../scene/SoloAvatar';

const AVATAR_HEIGHT = 220;

/** The user's avatar plays the `cheer` reaction on mount, and then holds a coin. */
function CheeringAvatar() {
  const avatar = useOwnAvatar();
  const soloAvatar = useRef<SoloAvatarHandle>(null);
  useEffect(() => soloAvatar.current?.playReaction('cheer'), []);

  return (
    <Glow size={AVATAR_HEIGHT}>
      <SoloAvatar
        ref={soloAvatar}
        avatar={avatar}
        height={AVATAR_HEIGHT}
        heldImage={coinImage}
        isActive
      />
    </Glow>
  );
}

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

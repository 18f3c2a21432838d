import { useMemo } from 'react';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import type { ChatDetails } from './chatDetails';
import type { ChatInfo } from './useChatInfo';

export function useChatDetails({ partnerId, partner, isMatch, status }: ChatInfo): ChatDetails {
  const userId = useAppSelector(selectUserId);
  const avatar = useOwnAvatar();
  const { displayName: partnerName, avatar: partnerAvatar } = partner;
  const isReadOnly = status === 'read_only';

  return useMemo(
    () => ({ userId, avatar, partnerId, partnerName, partnerAvatar, isMatch, isReadOnly }),
    [userId, avatar, partnerId, partnerName, partnerAvatar, isMatch, isReadOnly],
  );
}

import { useMemo } from 'react';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import type { Chat } from '../../state/chats/chat';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import type { ChatDetails } from './chatDetails';

export function useChatDetails({ partnerId, partner, isMatch, status }: Chat): ChatDetails {
  const userId = useAppSelector(selectUserId);
  const avatar = useOwnAvatar();
  const { displayName: partnerName, avatar: partnerAvatar } = partner;
  const isReadOnly = status === 'read_only';

  return useMemo(
    () => ({ userId, avatar, partnerId, partnerName, partnerAvatar, isMatch, isReadOnly }),
    [userId, avatar, partnerId, partnerName, partnerAvatar, isMatch, isReadOnly],
  );
}

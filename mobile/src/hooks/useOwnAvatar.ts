import type { Avatar } from '@poppet/core';
import { useAppSelector } from '../state/hooks';
import { selectUser } from '../state/user/userSlice';

export function useOwnAvatar(): Avatar | null {
  return useAppSelector(state => selectUser(state).avatar);
}

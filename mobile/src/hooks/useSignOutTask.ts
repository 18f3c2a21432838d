import { useAppDispatch } from '../state/hooks';
import { signOut } from '../state/session/sessionThunks';
import { useTask } from './useTask';

export function useSignOutTask() {
  const dispatch = useAppDispatch();
  return useTask(() => dispatch(signOut()));
}

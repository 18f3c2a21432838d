import { signOut } from '../state/account/accountThunks';
import { useAppDispatch } from '../state/hooks';
import { useTask } from './useTask';

export function useSignOutTask() {
  const dispatch = useAppDispatch();
  return useTask(() => dispatch(signOut()));
}

import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/store';

/** Returns a function that dispatches a send thunk, with a haptic or an error toast. */
export function useSendEvent(): (sendThunk: AppThunk) => void {
  const dispatch = useAppDispatch();
  const { hapticsService } = useServices();
  const { showError } = useToast();

  return useCallback(
    sendThunk => {
      dispatch(sendThunk).then(() => hapticsService.playHaptic('light'), showError);
    },
    [dispatch, hapticsService, showError],
  );
}

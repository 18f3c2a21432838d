import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of a tapped push or banner. The services hold a tap until this subscribes. */
export function useNotificationTaps(): void {
  const { pushService, notificationPresenter } = useServices();
  const openTarget = useOpenTarget();

  useEffect(() => pushService.onOpen(openTarget), [openTarget, pushService]);
  useEffect(() => notificationPresenter.onOpen(openTarget), [notificationPresenter, openTarget]);
}

import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useIsNavigatorMounted } from '../../routing/useIsNavigatorMounted';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of a tapped push or banner. The services buffer a tap until this subscribes. */
export function useNotificationTaps(): void {
  const { pushService, notificationPresenter } = useServices();
  const openTarget = useOpenTarget();
  const isNavigatorMounted = useIsNavigatorMounted();

  useEffect(() => {
    if (!isNavigatorMounted) return;
    const subscriptions = [
      pushService.onOpen(openTarget),
      notificationPresenter.onOpen(openTarget),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isNavigatorMounted, notificationPresenter, openTarget, pushService]);
}

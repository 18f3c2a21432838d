import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of a tapped push or banner. The services hold a tap until this subscribes. */
export function useNotificationTaps(): void {
  const { pushService, notificationPresenter } = useServices();
  const openTarget = useOpenTarget();
  // A navigator that mounts with this screen stores its initial state after the screen's first
  // effects have run, which would discard the navigation of a held tap.
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  useEffect(() => setIsNavigatorMounted(true), []);

  useEffect(() => {
    if (!isNavigatorMounted) return;
    const subscriptions = [
      pushService.onOpen(openTarget),
      notificationPresenter.onOpen(openTarget),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isNavigatorMounted, notificationPresenter, openTarget, pushService]);
}

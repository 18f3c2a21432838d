import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../services/deviceServices';
import { useAppSelector } from '../state/hooks';
import { selectIsForeground } from '../state/session/sessionSlice';
import { useServices } from './useServices';
import { useTask } from './useTask';

export interface Permission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  request: () => void;
  openSettings: () => void;
}

/** Reads the permission on each return to the foreground, because system Settings can change it. */
export function usePermission(
  serviceName: 'contactsService' | 'notificationPresenter',
): Permission {
  const { [serviceName]: service, systemSettings } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const requestTask = useTask(() => service.requestPermission().then(setStatus));
  const settingsTask = useTask(() => systemSettings.openAppSettings());

  useEffect(() => {
    if (isForeground) service.getPermission().then(setStatus, () => setStatus('requestable'));
  }, [isForeground, service]);

  return { status, request: requestTask.run, openSettings: settingsTask.run };
}

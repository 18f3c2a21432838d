import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { DeviceServices } from '../../services/deviceServices';
import { Sheet } from '../common/sheets/Sheet';
import { NotificationExplainer } from './NotificationExplainer';

/** The key has no user id, so its value lasts for the installation. */
const EXPLAINED_STORAGE_KEY = 'notificationPermissionExplained';

async function isExplainerNeeded({
  deviceStorage,
  notificationPresenter,
}: DeviceServices): Promise<boolean> {
  const wasExplained = (await deviceStorage.getItem(EXPLAINED_STORAGE_KEY)) !== null;
  return !wasExplained && (await notificationPresenter.getPermission()) === 'requestable';
}

/** Explains and requests the permission once per installation, and mounts `children` after that. */
export function NotificationPermissionGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'checking' | 'explaining' | 'complete'>('checking');

  useEffect(() => {
    isExplainerNeeded(services).then(
      isNeeded => setStatus(isNeeded ? 'explaining' : 'complete'),
      (error: unknown) => {
        services.errorReporter.reportError('checkNotificationPermission', error);
        setStatus('complete');
      },
    );
  }, [services]);

  function closeExplainer() {
    setStatus('complete');
    services.deviceStorage
      .setItem(EXPLAINED_STORAGE_KEY, 'true')
      .catch((error: unknown) =>
        services.errorReporter.reportError('storePermissionExplained', error),
      );
  }

  return (
    <>
      <Sheet
        isOpen={status === 'explaining' && isFocused}
        onClose={closeExplainer}
        accessibilityLabel="Notifications"
      >
        <NotificationExplainer onClose={closeExplainer} />
      </Sheet>
      {status === 'complete' && children}
    </>
  );
}

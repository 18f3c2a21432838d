import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { NotificationPresenter } from '../../services/deviceServices';
import { deviceEnvironment } from '../../state/session/deviceEnvironment';
import { ignoreFailure } from '../../state/sync/failures';
import { Sheet } from '../common/sheets/Sheet';
import { NotificationExplainer } from './NotificationExplainer';

/** The key has no user id, so its value lasts for the installation. */
const EXPLAINED_STORAGE_KEY = 'notificationPermissionExplained';

async function isExplainerNeeded(presenter: NotificationPresenter): Promise<boolean> {
  const wasExplained = (await deviceEnvironment.storage.getItem(EXPLAINED_STORAGE_KEY)) !== null;
  return !wasExplained && (await presenter.getPermission()) === 'requestable';
}

/** Explains and requests the permission once per installation, and mounts `children` after that. */
export function NotificationPermissionGate({ children }: { children: ReactNode }) {
  const { notificationPresenter } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'checking' | 'explaining' | 'complete'>('checking');

  useEffect(() => {
    isExplainerNeeded(notificationPresenter).then(
      isNeeded => setStatus(isNeeded ? 'explaining' : 'complete'),
      () => setStatus('complete'),
    );
  }, [notificationPresenter]);

  function closeExplainer() {
    setStatus('complete');
    deviceEnvironment.storage.setItem(EXPLAINED_STORAGE_KEY, 'true').catch(ignoreFailure);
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

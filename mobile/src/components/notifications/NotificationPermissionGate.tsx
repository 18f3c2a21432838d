import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { DeviceServices } from '../../services/deviceServices';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/store';
import { Sheet } from '../common/sheets/Sheet';
import { NotificationExplainer } from './NotificationExplainer';

/** The key has no user id, so its value lasts for the installation. */
const EXPLAINED_STORAGE_KEY = 'notificationPermissionExplained';

interface NotificationPermissionGateProps {
  /** Keeps the explainer from opening. It does not close an open one. */
  isDeferred?: boolean;
  /** Unmounted while the explainer is due, so that two sheets never open together. */
  children?: ReactNode;
}

/** True after the first invite, friend request, friend or search for a match. */
function selectCanExpectNotifications({ announcements, conversations, friendships }: RootState) {
  return announcements.hasSoughtPartner || friendships.ids.length + conversations.ids.length > 0;
}

async function isExplainerNeeded({
  deviceStorage,
  notificationPresenter,
}: DeviceServices): Promise<boolean> {
  const wasExplained = (await deviceStorage.getItem(EXPLAINED_STORAGE_KEY)) !== null;
  return !wasExplained && (await notificationPresenter.getPermission()) === 'requestable';
}

/**
 * Explains and requests the permission once per installation, as soon as the user can receive
 * notifications.
 */
export function NotificationPermissionGate({
  isDeferred = false,
  children,
}: NotificationPermissionGateProps) {
  const services = useServices();
  const isFocused = useIsFocused();
  const canExpectNotifications = useAppSelector(selectCanExpectNotifications);
  const [status, setStatus] = useState<'unchecked' | 'explaining' | 'complete'>('unchecked');
  // The check repeats on the next focus, because another screen's gate can show the explainer
  // meanwhile.
  if (status === 'explaining' && !isFocused) setStatus('unchecked');
  const isCheckDue = status === 'unchecked' && canExpectNotifications && isFocused && !isDeferred;

  useEffect(() => {
    if (!isCheckDue) return;
    isExplainerNeeded(services).then(
      isNeeded => setStatus(isNeeded ? 'explaining' : 'complete'),
      (error: unknown) => {
        services.errorReporter.reportError('checkNotificationPermission', error);
        setStatus('complete');
      },
    );
  }, [isCheckDue, services]);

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
        isOpen={status === 'explaining'}
        onClose={closeExplainer}
        accessibilityLabel="Notifications"
      >
        <NotificationExplainer onClose={closeExplainer} />
      </Sheet>
      {(status === 'complete' || !canExpectNotifications) && children}
    </>
  );
}

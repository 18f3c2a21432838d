import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../deviceServices';

// react-native-permissions uses `denied` for a permission that can still be requested.
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

interface SystemPermission {
  check(): Promise<SystemStatus>;
  request(): Promise<SystemStatus>;
}

export function createPermissionMethods(systemPermission: SystemPermission) {
  // On Android, `check` gives the same result before the first request and after a denial.
  let wasRequested = false;

  function toPermissionStatus(systemStatus: SystemStatus): PermissionStatus {
    const status = STATUS_BY_SYSTEM_STATUS[systemStatus];
    return status === 'requestable' && wasRequested ? 'denied' : status;
  }

  return {
    getPermission: async () => toPermissionStatus(await systemPermission.check()),

    async requestPermission() {
      const systemStatus = await systemPermission.request();
      wasRequested = true;
      return toPermissionStatus(systemStatus);
    },
  };
}

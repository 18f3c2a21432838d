import type { PermissionStatus } from '@poppet/mobile/src/services/deviceServices';
import { showDialog, type PermissionName } from './phoneState';

export const PERMISSION_STATUSES: PermissionStatus[] = [
  'requestable',
  'granted',
  'limited',
  'denied',
];

function getStorageKey(permissionName: PermissionName): string {
  return `preview.permission.${permissionName}`;
}

export function parsePermissionStatus(value: string | null): PermissionStatus {
  return PERMISSION_STATUSES.find(status => status === value) ?? 'requestable';
}

export function getPermission(permissionName: PermissionName): PermissionStatus {
  return parsePermissionStatus(localStorage.getItem(getStorageKey(permissionName)));
}

export function setPermission(permissionName: PermissionName, status: PermissionStatus): void {
  localStorage.setItem(getStorageKey(permissionName), status);
}

/** Shows the prompt only until it has been answered once, as iOS does. */
export async function requestPermission(permissionName: PermissionName): Promise<PermissionStatus> {
  if (getPermission(permissionName) === 'requestable') {
    const isAllowed = await showDialog<boolean>(onClose => ({
      type: 'permission',
      permissionName,
      onClose,
    }));
    setPermission(permissionName, isAllowed ? 'granted' : 'denied');
  }
  return getPermission(permissionName);
}

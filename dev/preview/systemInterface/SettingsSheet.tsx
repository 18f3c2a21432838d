import type { PermissionStatus } from '@poppet/mobile/src/services/deviceServices';
import {
  getPermission,
  parsePermissionStatus,
  PERMISSION_STATUSES,
  setPermission,
} from '../permissions';
import { updatePhoneState, usePhoneState, type PermissionName } from '../phoneState';
import { SystemSheet } from './SystemSheet';

const PERMISSION_ROWS: { name: PermissionName; label: string }[] = [
  { name: 'notifications', label: 'Notifications' },
  { name: 'contacts', label: 'Contacts' },
  { name: 'photos', label: 'Photos' },
  { name: 'camera', label: 'Camera' },
  { name: 'microphone', label: 'Microphone' },
];

const STATUS_LABELS: Record<PermissionStatus, string> = {
  requestable: 'Ask',
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Denied',
};

function getSupportedStatuses(permissionName: PermissionName): PermissionStatus[] {
  return PERMISSION_STATUSES.filter(
    status => status !== 'limited' || permissionName === 'contacts',
  );
}

export function SettingsSheet({ onClose }: { onClose: () => void }) {
  const { isInCall } = usePhoneState();

  return (
    <SystemSheet title="System Settings" closeLabel="Done" onClose={onClose}>
      {PERMISSION_ROWS.map(({ name, label }) => (
        <label key={name} className="system-row">
          {label}
          <select
            defaultValue={getPermission(name)}
            onChange={event => setPermission(name, parsePermissionStatus(event.target.value))}
          >
            {getSupportedStatuses(name).map(status => (
              <option key={status} value={status}>
                {STATUS_LABELS[status]}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label className="system-row">
        Phone call
        <input
          type="checkbox"
          checked={isInCall}
          onChange={event => updatePhoneState({ isInCall: event.target.checked })}
        />
      </label>
    </SystemSheet>
  );
}

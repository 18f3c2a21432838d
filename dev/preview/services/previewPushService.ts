import type { NotificationMessage } from '@poppet/core';
import type { PushService } from '@poppet/mobile/src/services/deviceServices';
import { createFakePushService } from '../../fakes/fakePushService';
import { getPermission } from '../permissions';
import { unlockPhone } from '../phoneLock';
import { getPhoneState, updatePhoneState } from '../phoneState';

const TOKEN_STORAGE_KEY = 'preview.pushToken';

/** sessionStorage gives each tab its own token, which survives a reload. */
function getToken(): string {
  const token = sessionStorage.getItem(TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

function showPush(message: NotificationMessage, openTarget: () => void): void {
  if (getPermission('notifications') !== 'granted') return;
  const onOpen = () => {
    unlockPhone();
    openTarget();
  };
  updatePhoneState({ pushes: [{ message, onOpen }, ...getPhoneState().pushes] });
}

export function createPreviewPushService(functionsUrl: string): PushService {
  return createFakePushService({ functionsUrl, token: getToken(), showPush });
}

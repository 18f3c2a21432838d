import type { PushService } from '@poppet/mobile/src/services/deviceServices';
import { createFakePushService } from '../../fakes/fakePushService';

const TOKEN_STORAGE_KEY = 'preview.pushToken';

/** sessionStorage gives each tab its own token, which survives a reload. */
export function createPreviewPushService(): PushService {
  const token = sessionStorage.getItem(TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(TOKEN_STORAGE_KEY, token);
  return createFakePushService({ host: location.hostname, token });
}

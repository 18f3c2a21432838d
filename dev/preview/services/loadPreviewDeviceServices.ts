import type { DeviceServices } from '@poppet/mobile/src/services/deviceServices';
import { createFakePushService } from '../../fakes/fakePushService';
import { updatePhoneState } from '../phoneState';
import { previewAudioService } from './previewAudioService';
import { previewContactsService } from './previewContactsService';
import { previewDownloadCache, previewPhotoLibrary } from './previewDownloads';
import { loadPreviewFileStore } from './previewFileStore';
import { previewLinkService } from './previewLinkService';
import { previewNotificationPresenter } from './previewNotificationPresenter';
import { previewPhotoPicker } from './previewPhotoPicker';
import { previewShareService } from './previewShareService';
import { previewSystemSettings } from './previewSystemSettings';

const PUSH_TOKEN_STORAGE_KEY = 'preview.pushToken';

function getOrCreatePushToken(): string {
  const token = sessionStorage.getItem(PUSH_TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(PUSH_TOKEN_STORAGE_KEY, token);
  return token;
}

/** Each browser tab simulates one device, so its state is in sessionStorage, which survives a reload. */
export async function loadPreviewDeviceServices(): Promise<DeviceServices> {
  return {
    deviceStorage: {
      getItem: async key => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async key => sessionStorage.removeItem(key),
    },
    pushService: createFakePushService({ host: location.hostname, token: getOrCreatePushToken() }),
    notificationPresenter: previewNotificationPresenter,
    photoPicker: previewPhotoPicker,
    photoLibrary: previewPhotoLibrary,
    audioService: previewAudioService,
    contactsService: previewContactsService,
    shareService: previewShareService,
    linkService: previewLinkService,
    fileStore: await loadPreviewFileStore(),
    downloadCache: previewDownloadCache,
    hapticsService: {
      playHaptic: type => updatePhoneState({ lastHaptic: { type, playedAt: Date.now() } }),
    },
    systemSettings: previewSystemSettings,
  };
}

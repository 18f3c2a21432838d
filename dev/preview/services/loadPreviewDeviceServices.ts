import type { DeviceServices } from '@poppet/mobile/src/services/deviceServices';
import { updatePhoneState } from '../phoneState';
import { previewAudioService } from './previewAudioService';
import { previewContactsService } from './previewContactsService';
import { previewDownloadCache, previewPhotoLibrary } from './previewDownloads';
import { loadPreviewFileStore } from './previewFileStore';
import { previewLinkService } from './previewLinkService';
import { previewNotificationPresenter } from './previewNotificationPresenter';
import { previewPhotoPicker } from './previewPhotoPicker';
import { createPreviewPushService } from './previewPushService';
import { previewShareService } from './previewShareService';
import { previewSystemSettings } from './previewSystemSettings';

export async function loadPreviewDeviceServices(): Promise<DeviceServices> {
  return {
    // Each tab is a phone of its own.
    deviceStorage: {
      getItem: async key => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async key => sessionStorage.removeItem(key),
    },
    pushService: createPreviewPushService(),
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

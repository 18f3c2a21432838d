import type { DeviceServices } from '@poppet/mobile/src/services/deviceServices';
import { updatePhoneState } from '../phoneState';
import { previewContactsService } from './previewContactsService';
import { loadPreviewFileStore } from './previewFileStore';
import { previewNotificationPresenter } from './previewNotificationPresenter';
import { previewPhotoPicker } from './previewPhotoPicker';
import { createPreviewPushService } from './previewPushService';
import { previewShareService } from './previewShareService';
import { previewSystemSettings } from './previewSystemSettings';

export async function loadPreviewDeviceServices(functionsUrl: string): Promise<DeviceServices> {
  return {
    pushService: createPreviewPushService(functionsUrl),
    notificationPresenter: previewNotificationPresenter,
    photoPicker: previewPhotoPicker,
    contactsService: previewContactsService,
    shareService: previewShareService,
    fileStore: await loadPreviewFileStore(),
    hapticsService: {
      playHaptic: type => updatePhoneState({ lastHaptic: { type, playedAt: Date.now() } }),
    },
    systemSettings: previewSystemSettings,
  };
}

import { Linking } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { createNativeContactsService } from './nativeContactsService';
import { nativeFileStore } from './nativeFileStore';
import { nativeHapticsService } from './nativeHapticsService';
import { createNativeNotificationPresenter } from './nativeNotificationPresenter';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeShareService } from './nativeShareService';

/** The adapters that need no server. Call this once, before the first render. */
export function createNativeDeviceServices(): Omit<DeviceServices, 'pushService'> {
  return {
    notificationPresenter: createNativeNotificationPresenter(),
    photoPicker: nativePhotoPicker,
    contactsService: createNativeContactsService(),
    shareService: nativeShareService,
    fileStore: nativeFileStore,
    hapticsService: nativeHapticsService,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}

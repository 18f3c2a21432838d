import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';
import { createNativeAudioService } from './nativeAudioService';
import { createNativeContactsService } from './nativeContactsService';
import { nativeDownloadCache } from './nativeDownloadCache';
import { nativeFileStore } from './nativeFileStore';
import { createNativeHapticsService } from './nativeHapticsService';
import { createNativeLinkService } from './nativeLinkService';
import { createNativeNotificationPresenter } from './nativeNotificationPresenter';
import { createNativePhotoLibrary } from './nativePhotoLibrary';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNativeShareService } from './nativeShareService';

/** The adapters that need no server. Call this once, before the first render. */
export function createNativeDeviceServices(
  errorReporter: ErrorReporter,
): Omit<DeviceServices, 'pushService'> {
  return {
    deviceStorage: AsyncStorage,
    notificationPresenter: createNativeNotificationPresenter(errorReporter),
    photoPicker: nativePhotoPicker,
    photoLibrary: createNativePhotoLibrary(errorReporter),
    audioService: createNativeAudioService(errorReporter),
    contactsService: createNativeContactsService(),
    shareService: createNativeShareService(errorReporter),
    linkService: createNativeLinkService(errorReporter),
    fileStore: nativeFileStore,
    downloadCache: nativeDownloadCache,
    hapticsService: createNativeHapticsService(errorReporter),
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}

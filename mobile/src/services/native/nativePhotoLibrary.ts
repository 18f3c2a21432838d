import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { PhotoLibrary } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';
import { exportImage } from './exportImage';

/** From Android 11, an app adds to the photo library without a permission. */
const ANDROID_11_API_LEVEL = 30;

async function requestWritePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export function createNativePhotoLibrary(errorReporter: ErrorReporter): PhotoLibrary {
  return {
    async savePhoto(imageUri) {
      if (!(await requestWritePermission())) return 'denied';
      await Asset.create((await exportImage(imageUri, errorReporter)).uri);
      return 'saved';
    },
  };
}

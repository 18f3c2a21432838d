import { AppError } from '@poppet/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { LocalPhoto, PhotoPicker, PhotoSource } from '../deviceServices';
import { getEncodedSize, JPEG_QUALITY } from './photoEncoding';

async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  // The system photo pickers and Android's camera app need no permission.
  if (source === 'library') return launchImageLibrary({ mediaType: 'photo' });

  // Without the permission, iOS opens a black viewfinder and reports no error.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked') {
    return { errorCode: 'permission' };
  }
  return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
}

/** Re-encodes every photo, because the picker's file can be HEIC and can hold GPS tags. */
async function encodePhoto(sourceUri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its EXIF rotation applied, so its size is the upright one.
  const uprightImage = await context.renderAsync();
  const resizedImage = await context.resize(getEncodedSize(uprightImage)).renderAsync();
  const { uri, width, height } = await resizedImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded photo holds tens of megabytes until it is released or garbage-collected.
  [context, uprightImage, resizedImage].forEach(sharedObject => sharedObject.release());
  return { uri, mime: 'image/jpeg', width, height };
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(source);
    if (didCancel) return { status: 'canceled' };
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode === 'camera_unavailable') {
      throw new AppError('camera_unavailable', 'the device has no usable camera');
    }

    const sourceUri = assets?.[0]?.uri;
    if (!sourceUri) {
      throw new AppError('photo_unreadable', errorMessage ?? 'the picker returned no asset');
    }
    const photo = await encodePhoto(sourceUri).catch((error: unknown) => {
      throw new AppError('photo_unreadable', `cannot re-encode ${sourceUri}: ${String(error)}`);
    });
    return { status: 'picked', photo };
  },
};

import { stat } from '@dr.pogodin/react-native-fs';
import { AppError, MAX_PHOTO_BYTES } from '@poppet/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { LocalPhoto, PhotoPicker, PhotoSource } from '../deviceServices';
import {
  encodePickedFiles,
  getEncodedSize,
  JPEG_QUALITY,
  supportsTransparency,
} from './photoEncoding';

async function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResponse> {
  // The system photo pickers and Android's camera app need no permission.
  if (source === 'library') {
    return launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
  }

  // Without the permission, iOS opens a black viewfinder and reports no error.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked') {
    return { errorCode: 'permission' };
  }
  return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
}

async function saveImage(image: ImageRef, sourceType?: string): Promise<LocalPhoto> {
  const { width, height } = image;
  if (supportsTransparency(sourceType)) {
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    if ((await stat(uri)).size <= MAX_PHOTO_BYTES) return { uri, mime: 'image/png', width, height };
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, mime: 'image/jpeg', width, height };
}

/** Re-encodes every photo, because the picker's file can be HEIC and can hold GPS tags. */
async function encodePhoto({ uri = '', type }: Asset): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has its EXIF rotation applied, so its size is the upright one.
  const uprightImage = await context.renderAsync();
  const resizedImage = await context.resize(getEncodedSize(uprightImage)).renderAsync();
  const photo = await saveImage(resizedImage, type);
  // A decoded photo holds tens of megabytes until it is released or garbage-collected.
  [context, uprightImage, resizedImage].forEach(sharedObject => sharedObject.release());
  return photo;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(source, maxCount);
    if (didCancel) return { status: 'canceled' };
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode === 'camera_unavailable') {
      throw new AppError('camera_unavailable', 'the device has no usable camera');
    }
    if (!assets) throw new AppError('photo_unreadable', errorMessage ?? 'the picker failed');
    return { status: 'picked', ...(await encodePickedFiles(assets, maxCount, encodePhoto)) };
  },
};

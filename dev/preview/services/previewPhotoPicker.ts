import { MAX_PHOTO_BYTES, type PhotoMimeType } from '@poppet/core';
import type { LocalPhoto, PhotoPicker } from '@poppet/mobile/src/services/deviceServices';
import {
  encodePickedFiles,
  getEncodedSize,
  JPEG_QUALITY,
  supportsTransparency,
} from '@poppet/mobile/src/services/native/photoEncoding';
import { requestPermission } from '../permissions';
import { showDialog } from '../phoneState';

async function encodeCanvas(canvas: OffscreenCanvas, sourceType: string): Promise<Blob> {
  if (supportsTransparency(sourceType)) {
    const png = await canvas.convertToBlob({ type: 'image/png' });
    if (png.size <= MAX_PHOTO_BYTES) return png;
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function encodePhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getEncodedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await encodeCanvas(canvas, file.type);
  return { uri: URL.createObjectURL(blob), mime: blob.type as PhotoMimeType, width, height };
}

export const previewPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const permission = await requestPermission(source === 'camera' ? 'camera' : 'photos');
    if (permission === 'denied') return { status: 'denied' };

    const files = await showDialog<File[]>(onClose => ({
      type: 'photoPicker',
      title: source === 'camera' ? 'Camera' : 'Photo library',
      isMultiple: source === 'library',
      onClose,
    }));
    if (files.length === 0) return { status: 'canceled' };
    return { status: 'picked', ...(await encodePickedFiles(files, maxCount, encodePhoto)) };
  },
};

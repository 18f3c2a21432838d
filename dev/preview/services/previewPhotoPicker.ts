import { AppError } from '@poppet/core';
import type { LocalPhoto, PhotoPicker } from '@poppet/mobile/src/services/deviceServices';
import { getEncodedSize, JPEG_QUALITY } from '@poppet/mobile/src/services/native/photoEncoding';
import { requestPermission } from '../permissions';
import { showDialog } from '../phoneState';

async function encodePhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new AppError('photo_unreadable', `cannot decode ${file.name}: ${String(error)}`);
  });
  const { width, height } = getEncodedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), mime: 'image/jpeg', width, height };
}

export const previewPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const permission = await requestPermission(source === 'camera' ? 'camera' : 'photos');
    if (permission === 'denied') return { status: 'denied' };

    const title = source === 'camera' ? 'Camera' : 'Photo library';
    const file = await showDialog<File | null>(onClose => ({
      type: 'photoPicker',
      title,
      onClose,
    }));
    return file ? { status: 'picked', photo: await encodePhoto(file) } : { status: 'canceled' };
  },
};

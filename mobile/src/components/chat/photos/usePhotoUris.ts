import { getMediaUrls } from '@poppet/core';
import { useServices } from '../../../hooks/useServices';
import type { StackRoutes } from '../../../routing/routes';

/** Leaves out a URL on another host, which would learn the reader's IP address. */
export function usePhotoUris(event: StackRoutes['PhotoViewer']['event']): string[] {
  const { fileStore, mediaStore } = useServices();
  if (event.fileNames?.length) return event.fileNames.map(name => fileStore.getFileUri(name));
  return getMediaUrls(event).filter(url => mediaStore.isOwnUrl(url));
}

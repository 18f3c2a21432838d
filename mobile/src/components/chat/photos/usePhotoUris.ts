import { getMediaUrls } from '@poppet/core';
import { useServices } from '../../../hooks/useServices';
import type { StackRoutes } from '../../../routing/routes';

/** Excludes URLs on other hosts, because loading one would reveal the user's IP address. */
export function usePhotoUris(event: StackRoutes['PhotoViewer']['event']): string[] {
  const { fileStore, mediaStore } = useServices();
  if (event.fileNames?.length) return event.fileNames.map(name => fileStore.getFileUri(name));
  return getMediaUrls(event).filter(url => mediaStore.isOwnUrl(url));
}

import { ITEMS_BY_KIND } from '@poppet/core';
import { createThumbnailImage, getThumbnailPath } from './thumbnailImages';

const WEBP_OPTIONS = { quality: 85, smartSubsample: true };

for (const { id } of ITEMS_BY_KIND.place) {
  void createThumbnailImage(id).webp(WEBP_OPTIONS).toFile(getThumbnailPath(id));
}

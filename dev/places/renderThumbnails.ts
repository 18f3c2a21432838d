import { ITEMS_BY_KIND } from '@poppet/core';
import { writeFile } from 'node:fs/promises';
import { getThumbnailPath, renderThumbnail } from './thumbnailImages';

for (const { id } of ITEMS_BY_KIND.place) {
  void renderThumbnail(id).then(bytes => writeFile(getThumbnailPath(id), bytes));
}

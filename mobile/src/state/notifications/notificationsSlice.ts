import type { NotificationDocument } from '@poppet/core';
import { createCollectionSlice } from '../sync/createCollectionSlice';

export const notificationsSlice = createCollectionSlice<'notifications', NotificationDocument>(
  'notifications',
);

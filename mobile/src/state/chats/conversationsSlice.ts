import type { ConversationDocument } from '@poppet/core';
import { createCollectionSlice } from '../sync/createCollectionSlice';

export const conversationsSlice = createCollectionSlice<'conversations', ConversationDocument>(
  'conversations',
);

import type { FriendshipDocument, UserBlockDocument } from '@poppet/core';
import { createCollectionSlice } from '../sync/createCollectionSlice';

export const friendshipsSlice = createCollectionSlice<'friendships', FriendshipDocument>(
  'friendships',
);

export const blocksSlice = createCollectionSlice<'blocks', UserBlockDocument>('blocks');

import type { OwnershipDocument } from '@poppet/core';
import { createCollectionSlice } from './createCollectionSlice';

export const ownershipSlice = createCollectionSlice<'ownership', OwnershipDocument>('ownership');

import type { OwnershipDocument } from '@poppet/core';
import { createCollectionSlice } from '../sync/createCollectionSlice';

export const ownershipSlice = createCollectionSlice<'ownership', OwnershipDocument>('ownership');

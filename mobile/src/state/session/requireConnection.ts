import { AppError } from '@poppet/core';
import type { RootState } from '../store';
import { selectIsOnline } from './sessionSlice';

export function requireConnection(state: RootState): void {
  if (!selectIsOnline(state)) throw new AppError('offline', 'the device has no connection');
}

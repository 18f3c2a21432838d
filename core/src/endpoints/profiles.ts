import type { Avatar } from '../documents/avatar';
import type { Endpoint } from './endpoint';

export interface ProfileEndpoints {
  checkDisplayName: Endpoint<{ displayName: string }, { isAvailable: boolean }>;
  updateDisplayName: Endpoint<{ displayName: string }>;
  saveAvatar: Endpoint<{ avatar: Avatar }>;
  setMood: Endpoint<{ itemId: string | null }>;
}

import type { Avatar, Outfit } from '../documents/avatar';
import type { Endpoint } from './endpoint';

export interface ProfileEndpoints {
  checkDisplayName: Endpoint<{ displayName: string }, { isAvailable: boolean }>;
  updateDisplayName: Endpoint<{ displayName: string }>;
  saveAvatar: Endpoint<{ avatar: Avatar }>;
  saveOutfit: Endpoint<{ outfit: Outfit }>;
  deleteOutfit: Endpoint<{ outfit: Outfit }>;
  setMood: Endpoint<{ itemId: string | null }>;
}

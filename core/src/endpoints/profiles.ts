import type { Avatar, Outfit } from '../documents/avatar';
import type { Endpoint } from './endpoint';

export interface ProfileEndpoints {
  /** With `inviterName`, it also fails as `createProfile` would for an unknown inviter. */
  checkDisplayName: Endpoint<
    { displayName: string; inviterName?: string },
    { isAvailable: boolean }
  >;
  updateDisplayName: Endpoint<{ displayName: string }>;
  saveAvatar: Endpoint<{ avatar: Avatar }>;
  saveOutfit: Endpoint<{ outfit: Outfit }>;
  deleteOutfit: Endpoint<{ outfit: Outfit }>;
  setMood: Endpoint<{ itemId: string | null }>;
}

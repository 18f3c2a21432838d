import type { Clip } from '../../engine/clips/format/clip';
import { findActionArt, findGiftArt } from '../clipLibrary';
import { selectGesture } from '../gestures/selectGesture';
import { createHandOver } from '../gifts/handOvers/handOverRegistry';
import { REACTIONS, type ReactionName } from '../idle/reactions';
import { createMilestoneClip } from '../milestones/milestoneClip';
import { findCompanion } from '../pets/companions';

/** The partner stands on the left, and the user on the right. */
export type SceneSide = 'partner' | 'user';

export type PlaybackRequest = {
  from: SceneSide;
  /** Describes the request to screen readers. A decorative request has an empty sentence. */
  sentence: string;
  /** The id by which the player's `cancel` finds the request. */
  id?: string;
} & (
  | { type: 'action'; itemId: string }
  | { type: 'gift'; itemId: string; to: SceneSide; note?: string }
  | { type: 'giftUse'; itemId: string }
  | { type: 'milestone'; dayCount: number }
  | { type: 'speech'; text: string }
  | { type: 'avatarTap'; reactionName: ReactionName }
  | { type: 'companionTap'; itemId: string }
);

/** The reaction to a tap shows on one phone only, and never delays another request. */
export function isTapRequest({ type }: PlaybackRequest): boolean {
  return type === 'avatarTap' || type === 'companionTap';
}

/** Returns undefined for an item that this release does not know. */
export function findRequestedClip(request: PlaybackRequest): Clip | undefined {
  switch (request.type) {
    case 'action':
      return findActionArt(request.itemId);
    case 'gift':
      return createHandOver(request.itemId, request.to === request.from ? 'self' : 'friend');
    case 'giftUse':
      return findGiftArt(request.itemId)?.use;
    case 'milestone':
      return createMilestoneClip(request.dayCount);
    case 'speech':
      return selectGesture(request.text);
    case 'avatarTap':
      return REACTIONS[request.reactionName];
    case 'companionTap':
      return findCompanion(request.itemId)?.tap;
  }
}

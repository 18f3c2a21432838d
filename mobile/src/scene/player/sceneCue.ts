import { findActionArt, findGiftArt } from '../clipLibrary';
import type { Clip } from '../clips/clip';
import { selectGesture } from '../gestures/selectGesture';
import { createFriendHandOver, createSelfHandOver } from '../gifts/handOver';

/** The partner stands on the left, and the user on the right. */
export type SceneSide = 'partner' | 'user';

export type SceneCue = {
  from: SceneSide;
  /** Describes the cue to screen readers. A decorative cue has an empty sentence. */
  sentence: string;
} & (
  | { type: 'action'; itemId: string }
  | { type: 'gift'; itemId: string; to: SceneSide }
  | { type: 'giftUse'; itemId: string }
  | { type: 'speech'; text: string }
);

/** Returns undefined for an item that this release does not know. */
export function findCueClip(cue: SceneCue): Clip | undefined {
  switch (cue.type) {
    case 'action':
      return findActionArt(cue.itemId);
    case 'gift': {
      const gift = findGiftArt(cue.itemId);
      const createHandOver = cue.to === cue.from ? createSelfHandOver : createFriendHandOver;
      return gift && createHandOver(gift.image);
    }
    case 'giftUse':
      return findGiftArt(cue.itemId)?.use;
    case 'speech':
      return selectGesture(cue.text);
  }
}

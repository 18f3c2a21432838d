import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Clip, ImageAsset } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';

interface HandedGift {
  id: string;
  image: ImageAsset;
}

/** The owner is the avatar that gets the gift. The other one gives it, or only watches. */
interface HandOverRoles {
  isForFriend: boolean;
  /** The side of the scene on which the owner stands. */
  side: 1 | -1;
  targetOwner: typeof targetSender;
  /** A point in the world, with a positive `x` on the owner's side. */
  targetOwnerSide: typeof targetWorld;
  assignRoles: (tracks: {
    owner: ActorKeyframe[];
    other: ActorKeyframe[];
  }) => Pick<Clip, 'sender' | 'receiver'>;
}

export type HandOver = (gift: HandedGift, roles: HandOverRoles) => Clip;

export const FRIEND_ROLES: HandOverRoles = {
  isForFriend: true,
  side: 1,
  targetOwner: targetReceiver,
  targetOwnerSide: targetWorld,
  assignRoles: ({ owner, other }) => ({ sender: other, receiver: owner }),
};

export const SELF_ROLES: HandOverRoles = {
  isForFriend: false,
  side: -1,
  targetOwner: targetSender,
  targetOwnerSide: (x, y) => targetWorld(-x, y),
  assignRoles: ({ owner, other }) => ({ sender: owner, receiver: other }),
};

export const LOOK_AT_GIFT = { prop: 'gift' };

/** The pivot of a gift that stands on a palm, a tray or the ground. */
export const GIFT_BASE = { x: 0, y: 0.4 };

import type { AvatarSlot } from '../documents/avatar';

interface BaseItem {
  /** Stored in user data, so a released id is never renamed or removed. */
  id: string;
  name: string;
  /** In coins. Every user owns an item with price 0. */
  price: number;
}

export const ACTION_GROUPS = [
  'affectionate',
  'playful',
  'everyday',
  'celebratory',
  'unfriendly',
] as const;
export type ActionGroup = (typeof ACTION_GROUPS)[number];

export interface ActionItem extends BaseItem {
  kind: 'action';
  group: ActionGroup;
  /** Past tense without a subject: `poked {receiver}`, `ruffled {receiver's} hair`. */
  sentence: string;
  /** The label of the one-tap answer, for an action that has a verb: `Poke back`. */
  answerLabel?: string;
}

export interface GiftItem extends BaseItem {
  kind: 'gift';
  /** Completes "sent you …": `a kitten`. */
  nounPhrase: string;
  /** Past tense without a subject: `cuddled a kitten`. */
  useSentence: string;
}

export interface MoodItem extends BaseItem {
  kind: 'mood';
  /** Completes "Feeling …": `in love`. */
  feeling: string;
}

export interface PlaceItem extends BaseItem {
  kind: 'place';
  /** Probability of the night variant, from 0 to 1. A place without that variant has 0. */
  nightChance: number;
}

export interface ClosetItem extends BaseItem {
  kind: 'closet';
  slot: AvatarSlot;
}

export interface PackItem extends BaseItem {
  kind: 'pack';
  packItemIds: string[];
}

export type CatalogItem = ActionItem | GiftItem | MoodItem | PlaceItem | ClosetItem | PackItem;
export type ItemKind = CatalogItem['kind'];
export type ItemOfKind<Kind extends ItemKind> = Extract<CatalogItem, { kind: Kind }>;

export type ActionEntry = Omit<ActionItem, 'kind' | 'group'>;
export type GiftEntry = Omit<GiftItem, 'kind'>;
export type MoodEntry = Omit<MoodItem, 'kind'>;
export type PlaceEntry = Omit<PlaceItem, 'kind'>;
export type ClosetEntry = Omit<ClosetItem, 'kind' | 'slot'>;
export type PackEntry = Omit<PackItem, 'kind'>;

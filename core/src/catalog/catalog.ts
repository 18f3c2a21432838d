import { AVATAR_SLOTS, type AvatarSlot } from '../documents/avatar';
import { AFFECTIONATE_ACTIONS } from './actions/affectionate';
import { CELEBRATORY_ACTIONS } from './actions/celebratory';
import { EVERYDAY_ACTIONS } from './actions/everyday';
import { PLAYFUL_ACTIONS } from './actions/playful';
import { UNFRIENDLY_ACTIONS } from './actions/unfriendly';
import {
  ACTION_GROUPS,
  type ActionEntry,
  type ActionGroup,
  type CatalogItem,
  type ClosetEntry,
  type ItemKind,
  type ItemOfKind,
} from './catalogItem';
import { BODY_SHAPE_ITEMS } from './closet/bodyShapes';
import { BOTTOM_ITEMS } from './closet/bottoms';
import { EARWEAR_ITEMS } from './closet/earwear';
import { EYEBROW_ITEMS } from './closet/eyebrows';
import { EYE_ITEMS } from './closet/eyes';
import { FACE_DETAIL_ITEMS } from './closet/faceDetails';
import { FACE_SHAPE_ITEMS } from './closet/faceShapes';
import { FACIAL_HAIR_ITEMS } from './closet/facialHair';
import { GLASSES_ITEMS } from './closet/glasses';
import { HAIR_ITEMS } from './closet/hair';
import { HEADWEAR_ITEMS } from './closet/headwear';
import { MAKEUP_ITEMS } from './closet/makeup';
import { MOUTH_ITEMS } from './closet/mouths';
import { NOSE_ITEMS } from './closet/noses';
import { SHOE_ITEMS } from './closet/shoes';
import { SKIN_ITEMS } from './closet/skin';
import { TOP_ITEMS } from './closet/tops';
import { CLOSET_PACKS } from './closetPacks';
import { GIFTS } from './gifts';
import { MOODS } from './moods';
import { PLACES } from './places';
import { THEME_PACKS } from './themePacks';

const ACTIONS_BY_GROUP: Record<ActionGroup, ActionEntry[]> = {
  affectionate: AFFECTIONATE_ACTIONS,
  playful: PLAYFUL_ACTIONS,
  everyday: EVERYDAY_ACTIONS,
  celebratory: CELEBRATORY_ACTIONS,
  unfriendly: UNFRIENDLY_ACTIONS,
};

const CLOSET_ENTRIES_BY_SLOT: Record<AvatarSlot, ClosetEntry[]> = {
  skin: SKIN_ITEMS,
  eyes: EYE_ITEMS,
  nose: NOSE_ITEMS,
  mouth: MOUTH_ITEMS,
  hair: HAIR_ITEMS,
  top: TOP_ITEMS,
  bottom: BOTTOM_ITEMS,
  headwear: HEADWEAR_ITEMS,
  facialHair: FACIAL_HAIR_ITEMS,
  glasses: GLASSES_ITEMS,
  faceShape: FACE_SHAPE_ITEMS,
  bodyShape: BODY_SHAPE_ITEMS,
  eyebrows: EYEBROW_ITEMS,
  faceDetails: FACE_DETAIL_ITEMS,
  makeup: MAKEUP_ITEMS,
  earwear: EARWEAR_ITEMS,
  shoes: SHOE_ITEMS,
};

export const ITEMS_BY_KIND: { [Kind in ItemKind]: ItemOfKind<Kind>[] } = {
  action: ACTION_GROUPS.flatMap(group =>
    ACTIONS_BY_GROUP[group].map(entry => ({ ...entry, kind: 'action', group })),
  ),
  gift: GIFTS.map(entry => ({ ...entry, kind: 'gift' })),
  mood: MOODS.map(entry => ({ ...entry, kind: 'mood' })),
  place: PLACES.map(entry => ({ ...entry, kind: 'place' })),
  closet: AVATAR_SLOTS.flatMap(slot =>
    CLOSET_ENTRIES_BY_SLOT[slot].map(entry => ({ ...entry, kind: 'closet', slot })),
  ),
  pack: [...CLOSET_PACKS, ...THEME_PACKS].map(entry => ({ ...entry, kind: 'pack' })),
};

export const CATALOG_ITEMS: CatalogItem[] = Object.values(ITEMS_BY_KIND).flat();

const itemsById = new Map(CATALOG_ITEMS.map(item => [item.id, item]));

/** Returns undefined for an id that this release does not know. */
export function findItem(itemId: string | null): CatalogItem | undefined {
  return itemId === null ? undefined : itemsById.get(itemId);
}

export function findItemOfKind<Kind extends ItemKind>(
  kind: Kind,
  itemId: string | null,
): ItemOfKind<Kind> | undefined {
  const item = findItem(itemId);
  return item?.kind === kind ? (item as ItemOfKind<Kind>) : undefined;
}

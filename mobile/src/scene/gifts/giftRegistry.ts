import type { GiftArt } from './giftArt';
import { KITTEN } from './kitten';

export const GIFT_ART: Record<string, GiftArt> = {
  gift_kitten: KITTEN,
};

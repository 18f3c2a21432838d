import type { GiftArtByUse } from '../giftArt';
import { BOOK } from './book';
import { CROWN } from './crown';
import { DIAMOND } from './diamond';
import { LOVE_LETTER } from './loveLetter';
import { SUNGLASSES } from './sunglasses';
import { TOP_HAT } from './topHat';
import { TROPHY } from './trophy';

export const TREASURE_GIFTS: GiftArtByUse = {
  conjure: { gift_top_hat: () => TOP_HAT },
  lift: { gift_trophy: () => TROPHY },
  polish: { gift_diamond: () => DIAMOND },
  read: { gift_book: () => BOOK, gift_love_letter: () => LOVE_LETTER },
  wear: { gift_crown: () => CROWN, gift_sunglasses: () => SUNGLASSES },
};

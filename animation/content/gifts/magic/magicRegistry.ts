import type { GiftArtByUse } from '../giftArt';
import { BROOM } from './broom';
import { CRYSTAL_BALL } from './crystalBall';
import { FLYING_SAUCER } from './flyingSaucer';
import { WAND } from './wand';

export const MAGIC_GIFTS: GiftArtByUse = {
  beamUp: { gift_flying_saucer: () => FLYING_SAUCER },
  castSpell: { gift_wand: () => WAND },
  gaze: { gift_crystal_ball: () => CRYSTAL_BALL },
  ride: { gift_broom: () => BROOM },
};

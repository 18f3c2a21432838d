import type { GiftArtByUse } from '../giftArt';
import { BALLOON } from './balloon';
import { BASKETBALL } from './basketball';
import { BOOMERANG } from './boomerang';
import { KITE } from './kite';
import { PONY_GIFT } from './pony';
import { ROCKET } from './rocket';
import { SCOOTER } from './scooter';
import { SKATEBOARD } from './skateboard';
import { SOCCER_BALL } from './soccerBall';
import { TELESCOPE } from './telescope';
import { UMBRELLA } from './umbrella';

export const OUTDOOR_GIFTS: GiftArtByUse = {
  dribble: { gift_basketball: () => BASKETBALL },
  float: { gift_balloon: () => BALLOON },
  fly: { gift_kite: () => KITE },
  kick: { gift_soccer_ball: () => SOCCER_BALL },
  launch: { gift_rocket: () => ROCKET },
  ride: {
    gift_pony: () => PONY_GIFT,
    gift_scooter: () => SCOOTER,
    gift_skateboard: () => SKATEBOARD,
  },
  shelter: { gift_umbrella: () => UMBRELLA },
  stargaze: { gift_telescope: () => TELESCOPE },
  throw: { gift_boomerang: () => BOOMERANG },
};

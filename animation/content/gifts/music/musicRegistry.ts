import type { GiftArtByUse } from '../giftArt';
import { DISCO_BALL } from './discoBall';
import { DRUM } from './drum';
import { GUITAR } from './guitar';
import { HEADPHONES } from './headphones';
import { MICROPHONE } from './microphone';
import { SAXOPHONE } from './saxophone';
import { TRUMPET } from './trumpet';
import { VIOLIN } from './violin';

export const MUSIC_GIFTS: GiftArtByUse = {
  blow: { gift_saxophone: () => SAXOPHONE, gift_trumpet: () => TRUMPET },
  bow: { gift_violin: () => VIOLIN },
  dance: { gift_disco_ball: () => DISCO_BALL },
  drum: { gift_drum: () => DRUM },
  listen: { gift_headphones: () => HEADPHONES },
  sing: { gift_microphone: () => MICROPHONE },
  strum: { gift_guitar: () => GUITAR },
};

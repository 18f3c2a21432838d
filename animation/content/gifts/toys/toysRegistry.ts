import type { GiftArtByUse } from '../giftArt';
import { BUBBLES } from './bubbles';
import { CAMERA } from './camera';
import { ORANGES } from './oranges';
import { PAINTS } from './paints';
import { VIDEO_GAME } from './videoGame';
import { YO_YO } from './yoYo';

export const TOY_GIFTS: GiftArtByUse = {
  blowBubbles: { gift_bubbles: () => BUBBLES },
  juggle: { gift_oranges: () => ORANGES },
  paint: { gift_paints: () => PAINTS },
  photograph: { gift_camera: () => CAMERA },
  play: { gift_video_game: () => VIDEO_GAME },
  spin: { gift_yo_yo: () => YO_YO },
};

import type { GiftArtByUse } from '../giftArt';
import { BROCCOLI } from './broccoli';
import { BUBBLE_TEA } from './bubbleTea';
import { BURGER } from './burger';
import { CAKE } from './cake';
import { CANDY } from './candy';
import { CHEESE } from './cheese';
import { CHILI } from './chili';
import { CHOCOLATE } from './chocolate';
import { COFFEE } from './coffee';
import { DONUT } from './donut';
import { FORTUNE_COOKIE } from './fortuneCookie';
import { ICE_CREAM } from './iceCream';
import { LEMON } from './lemon';
import { LOLLIPOP } from './lollipop';
import { NOODLES } from './noodles';
import { PIZZA } from './pizza';
import { POPCORN } from './popcorn';
import { POTION } from './potion';
import { SODA } from './soda';
import { TEA } from './tea';
import { WATERMELON } from './watermelon';

export const FOOD_GIFTS: GiftArtByUse = {
  blowOutCandles: { gift_cake: () => CAKE },
  catch: { gift_popcorn: () => POPCORN },
  crack: { gift_fortune_cookie: () => FORTUNE_COOKIE },
  drink: { gift_coffee: () => COFFEE, gift_potion: () => POTION, gift_tea: () => TEA },
  eat: {
    gift_broccoli: () => BROCCOLI,
    gift_burger: () => BURGER,
    gift_candy: () => CANDY,
    gift_chili: () => CHILI,
    gift_chocolate: () => CHOCOLATE,
    gift_donut: () => DONUT,
    gift_lemon: () => LEMON,
    gift_pizza: () => PIZZA,
    gift_watermelon: () => WATERMELON,
  },
  lick: { gift_ice_cream: () => ICE_CREAM, gift_lollipop: () => LOLLIPOP },
  sip: { gift_bubble_tea: () => BUBBLE_TEA, gift_soda: () => SODA },
  slurp: { gift_noodles: () => NOODLES },
  smell: { gift_cheese: () => CHEESE },
};

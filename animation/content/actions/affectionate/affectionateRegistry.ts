import type { LazyRegistry } from '../../lazyRegistry';
import type { ActionArt } from '../actionArt';
import { BALLOON_RIDE } from './balloonRide';
import { BEAR_HUG } from './bearHug';
import { BLOW_KISS } from './blowKiss';
import { CHEEK_KISS } from './cheekKiss';
import { CUPID } from './cupid';
import { HEAD_PAT } from './headPat';
import { HEART_HANDS } from './heartHands';
import { HOLD_HANDS } from './holdHands';
import { HUG } from './hug';
import { PINKY_PROMISE } from './pinkyPromise';
import { SCARF } from './scarf';
import { SERENADE } from './serenade';
import { SHARE_UMBRELLA } from './shareUmbrella';
import { SLOW_DANCE } from './slowDance';

export const AFFECTIONATE_ACTION_ART: LazyRegistry<ActionArt> = {
  action_hug: () => HUG,
  action_blow_kiss: () => BLOW_KISS,
  action_hold_hands: () => HOLD_HANDS,
  action_head_pat: () => HEAD_PAT,
  action_pinky_promise: () => PINKY_PROMISE,
  action_heart_hands: () => HEART_HANDS,
  action_cheek_kiss: () => CHEEK_KISS,
  action_scarf: () => SCARF,
  action_bear_hug: () => BEAR_HUG,
  action_share_umbrella: () => SHARE_UMBRELLA,
  action_balloon_ride: () => BALLOON_RIDE,
  action_slow_dance: () => SLOW_DANCE,
  action_serenade: () => SERENADE,
  action_cupid: () => CUPID,
};

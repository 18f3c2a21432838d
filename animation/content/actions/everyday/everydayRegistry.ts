import type { LazyRegistry } from '../../lazyRegistry';
import type { ActionArt } from '../actionArt';
import { CALL_ME } from './callMe';
import { COFFEE_BREAK } from './coffeeBreak';
import { GET_WELL } from './getWell';
import { GOOD_LUCK } from './goodLuck';
import { GOOD_MORNING } from './goodMorning';
import { GOOD_NIGHT } from './goodNight';
import { HANDSHAKE } from './handshake';
import { HURRY_UP } from './hurryUp';
import { PRETTY_PLEASE } from './prettyPlease';
import { SORRY } from './sorry';
import { THANKS } from './thanks';
import { THERE_THERE } from './thereThere';
import { WAVE } from './wave';

export const EVERYDAY_ACTION_ART: LazyRegistry<ActionArt> = {
  action_wave: () => WAVE,
  action_sorry: () => SORRY,
  action_thanks: () => THANKS,
  action_good_morning: () => GOOD_MORNING,
  action_good_night: () => GOOD_NIGHT,
  action_there_there: () => THERE_THERE,
  action_handshake: () => HANDSHAKE,
  action_pretty_please: () => PRETTY_PLEASE,
  action_call_me: () => CALL_ME,
  action_hurry_up: () => HURRY_UP,
  action_good_luck: () => GOOD_LUCK,
  action_get_well: () => GET_WELL,
  action_coffee_break: () => COFFEE_BREAK,
};

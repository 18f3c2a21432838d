import type { LazyRegistry } from '../lazyRegistry';
import { ANGRY } from './angry';
import { BORED } from './bored';
import { BUSY } from './busy';
import { CHILL } from './chill';
import { CONFUSED } from './confused';
import { COOL } from './cool';
import { DIZZY } from './dizzy';
import { DREAMY } from './dreamy';
import { EXCITED } from './excited';
import { FABULOUS } from './fabulous';
import { FREEZING } from './freezing';
import { GRATEFUL } from './grateful';
import { GROOVY } from './groovy';
import { HAPPY } from './happy';
import { HEARTBROKEN } from './heartbroken';
import { HOPEFUL } from './hopeful';
import { HUNGRY } from './hungry';
import { IN_LOVE } from './inLove';
import { INSPIRED } from './inspired';
import { LONELY } from './lonely';
import { LUCKY } from './lucky';
import { MELTING } from './melting';
import { MIND_BLOWN } from './mindBlown';
import { MISCHIEVOUS } from './mischievous';
import type { MoodArt } from './moodArt';
import { PARTY } from './party';
import { PROUD } from './proud';
import { SCARED } from './scared';
import { SHY } from './shy';
import { SICK } from './sick';
import { SILLY } from './silly';
import { SLEEPY } from './sleepy';
import { SPORTY } from './sporty';
import { STARSTRUCK } from './starstruck';
import { STRESSED } from './stressed';
import { UNHAPPY } from './unhappy';
import { ZEN } from './zen';

export const MOOD_ART: LazyRegistry<MoodArt> = {
  mood_happy: () => HAPPY,
  mood_unhappy: () => UNHAPPY,
  mood_excited: () => EXCITED,
  mood_in_love: () => IN_LOVE,
  mood_angry: () => ANGRY,
  mood_sleepy: () => SLEEPY,
  mood_bored: () => BORED,
  mood_sick: () => SICK,
  mood_chill: () => CHILL,
  mood_confused: () => CONFUSED,
  mood_cool: () => COOL,
  mood_silly: () => SILLY,
  mood_hungry: () => HUNGRY,
  mood_proud: () => PROUD,
  mood_shy: () => SHY,
  mood_scared: () => SCARED,
  mood_heartbroken: () => HEARTBROKEN,
  mood_party: () => PARTY,
  mood_busy: () => BUSY,
  mood_grateful: () => GRATEFUL,
  mood_freezing: () => FREEZING,
  mood_melting: () => MELTING,
  mood_stressed: () => STRESSED,
  mood_mischievous: () => MISCHIEVOUS,
  mood_dreamy: () => DREAMY,
  mood_sporty: () => SPORTY,
  mood_lonely: () => LONELY,
  mood_starstruck: () => STARSTRUCK,
  mood_mind_blown: () => MIND_BLOWN,
  mood_zen: () => ZEN,
  mood_groovy: () => GROOVY,
  mood_hopeful: () => HOPEFUL,
  mood_dizzy: () => DIZZY,
  mood_fabulous: () => FABULOUS,
  mood_inspired: () => INSPIRED,
  mood_lucky: () => LUCKY,
};

import { APPROVE, NOD, SHAKE_HEAD, SHRUG, THINK } from './answers';
import { APOLOGIZE, APPLAUD, GREET, PLEAD, THANK, WAVE_GOODBYE } from './courtesies';
import { GASP, RECOIL, SHOUT, STOMP } from './distressGestures';
import { CRY, FACEPALM, SIGH, YAWN } from './fatigueGestures';
import type { Gesture } from './gesture';
import {
  BLUSH,
  CHEER,
  DANCE,
  FLEX,
  KISS,
  LAUGH,
  RUB_BELLY,
  SMILE,
  TEASE,
  WINK,
} from './joyGestures';
import { TALK } from './talk';
import { isQuestion, isShouting } from './tone';

/** The first matching gesture is selected, so "are you ok?" shrugs and does not nod. */
export const GESTURES: Record<string, Gesture> = {
  gesture_laugh: {
    ...LAUGH,
    isInterjection: true,
    triggers: 'lol lolol lmao rofl haha hahah ahah ahaha hehe jaja хаха ㅋㅋ 哈哈 :D 😂 🤣 😆 😹',
  },
  gesture_kiss: { ...KISS, triggers: 'mwah xoxo kiss kisses 😘 😚 😙 💋' },
  gesture_blush: {
    ...BLUSH,
    triggers:
      'love-you love-u miss-you ily aww <3 ❤ ♥ 🩷 🧡 💛 💚 💙 🩵 💜 🤎 🖤 🩶 🤍 💕 💞 💓 💗 💖 💘 💝 ❣ 🫶 😍 🥰 😳',
  },
  gesture_cry: { ...CRY, triggers: 'crying sobbing boohoo 😭 😢 💔' },
  gesture_stomp: { ...STOMP, triggers: 'grr argh furious not-cool not-nice 😡 😠 🤬 😤 💢' },
  gesture_gasp: {
    ...GASP,
    isInterjection: true,
    triggers: 'omg wow whoa woah no-way oh-no 😮 😯 😲 😱 🤯',
  },
  gesture_cheer: {
    ...CHEER,
    isInterjection: true,
    triggers: 'yay hooray woohoo happy-birthday 🎉 🎊 🥳 🙌 🤩',
  },
  gesture_applaud: {
    ...APPLAUD,
    isInterjection: true,
    triggers: 'congrats congratulations bravo well-done 👏',
  },
  gesture_thank: { ...THANK, triggers: 'thanks thank-you thank-u thx ty gracias merci 🙏' },
  gesture_apologize: { ...APOLOGIZE, triggers: 'sorry sry my-bad apologies 🙇' },
  gesture_yawn: { ...YAWN, triggers: 'good-night goodnight gn sleepy so-tired zzz 😴 🥱 💤' },
  gesture_goodbye: { ...WAVE_GOODBYE, triggers: 'bye byebye goodbye see-you see-ya cya ttyl ✌' },
  gesture_greet: {
    ...GREET,
    isInterjection: true,
    triggers: 'hi hey hello hiya howdy yo hola good-morning 👋',
  },
  gesture_plead: { ...PLEAD, isInterjection: true, triggers: 'please pls plz 🥺' },
  gesture_facepalm: {
    ...FACEPALM,
    isInterjection: true,
    triggers: 'ugh smh oops whoops facepalm 🤦 🙄 😑',
  },
  gesture_recoil: { ...RECOIL, triggers: 'ew yuck gross yikes 🤢 🤮 😬' },
  gesture_sigh: { ...SIGH, triggers: 'sigh so-sad too-bad not-ok not-okay :( 😞 😔 ☹ 🙁' },
  gesture_rub_belly: { ...RUB_BELLY, triggers: 'yum yummy delicious starving 😋 🤤' },
  gesture_dance: { ...DANCE, triggers: 'dance dancing lala 💃 🕺 🎵 🎶' },
  gesture_flex: { ...FLEX, triggers: 'you-got-this nailed-it 💪 🏋 🔥' },
  gesture_tease: { ...TEASE, triggers: 'jk just-kidding :P 😛 😜 😝 🤪' },
  gesture_wink: { ...WINK, triggers: 'wink ;) 😉 😏 😎' },
  gesture_think: { ...THINK, isInterjection: true, triggers: 'hm umm maybe let-me-think 🤔 🧐' },
  gesture_shrug: {
    ...SHRUG,
    isInterjection: true,
    triggers: 'idk dunno no-idea not-sure 🤷',
    matchesTone: isQuestion,
  },
  gesture_approve: { ...APPROVE, triggers: 'cool nice awesome no-problem no-worries 👍 👌 💯' },
  gesture_shake_head: {
    ...SHAKE_HEAD,
    isInterjection: true,
    triggers: 'no nono nope nah 👎 🙅 🙂‍↔️ ❌',
  },
  gesture_nod: { ...NOD, triggers: 'yes yeah yep yup ok okay sure agreed 🙂‍↕️ ✅' },
  gesture_shout: { ...SHOUT, triggers: '📢 📣 🗣', matchesTone: isShouting },
  gesture_smile: { ...SMILE, triggers: ':) 🙂 😊 ☺ 😀 😃 😄 😁 😇 🤗' },
  gesture_talk: TALK,
};

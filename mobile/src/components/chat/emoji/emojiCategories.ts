import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import Volleyball from 'lucide-react-native/icons/volleyball';
// The group boundaries and emoji versions are declared here, because the files of this package
// that contain them are 17 times larger. A test compares the two.
import orderedEmojis from 'unicode-emoji-json/data-ordered-emoji.json';

export interface EmojiCategory {
  name: string;
  icon: LucideIcon;
  emojis: string[];
}

const GROUPS = [
  { name: 'Smileys & Emotion', icon: Smile, firstEmoji: '😀' },
  { name: 'People & Body', icon: Hand, firstEmoji: '👋' },
  { name: 'Animals & Nature', icon: PawPrint, firstEmoji: '🐵' },
  { name: 'Food & Drink', icon: Pizza, firstEmoji: '🍇' },
  { name: 'Travel & Places', icon: Plane, firstEmoji: '🌍' },
  { name: 'Activities', icon: Volleyball, firstEmoji: '🎃' },
  { name: 'Objects', icon: Lightbulb, firstEmoji: '👓' },
  { name: 'Symbols', icon: Shapes, firstEmoji: '🏧' },
  { name: 'Flags', icon: Flag, firstEmoji: '🏁' },
];

// Everything after Emoji 15.0, which is the version of the oldest supported iOS.
const NEWER_CODE_POINTS =
  /[\u{1F6D8}\u{1FA89}-\u{1FA8F}\u{1FABE}\u{1FAC6}-\u{1FACD}\u{1FADC}-\u{1FADF}\u{1FAE9}-\u{1FAEF}]/u;
const NEWER_SEQUENCES = /[🙂🍋🍄]\u200D|🐦\u200D🔥|\u200D[➡🩰🧒]|⛓\uFE0F\u200D|\u{1F1E8}\u{1F1F6}/u;

export const EMOJI_CATEGORIES: EmojiCategory[] = GROUPS.map(({ firstEmoji, ...group }, index) => {
  const nextGroup = GROUPS[index + 1];
  const emojis = orderedEmojis
    .slice(
      orderedEmojis.indexOf(firstEmoji),
      nextGroup && orderedEmojis.indexOf(nextGroup.firstEmoji),
    )
    .filter(emoji => !NEWER_CODE_POINTS.test(emoji) && !NEWER_SEQUENCES.test(emoji));
  return { ...group, emojis };
});

import emojiComponents from 'unicode-emoji-json/data-emoji-components.json';

export interface SkinTone {
  name: string;
  /** The Unicode modifier. It is empty for the default yellow. */
  modifier: string;
}

export const DEFAULT_SKIN_TONE: SkinTone = { name: 'Default skin tone', modifier: '' };

export const SKIN_TONES: SkinTone[] = [
  DEFAULT_SKIN_TONE,
  { name: 'Light skin tone', modifier: emojiComponents.light_skin_tone },
  { name: 'Medium-light skin tone', modifier: emojiComponents.medium_light_skin_tone },
  { name: 'Medium skin tone', modifier: emojiComponents.medium_skin_tone },
  { name: 'Medium-dark skin tone', modifier: emojiComponents.medium_dark_skin_tone },
  { name: 'Dark skin tone', modifier: emojiComponents.dark_skin_tone },
];

/**
 * Matches a modifier base with its modifier or U+FE0F, except a handshake that joins two people.
 */
const MODIFIER_BASE = /(?!🤝\u200D)(\p{Emoji_Modifier_Base})(?:\p{Emoji_Modifier}|\uFE0F)?/gu;
/** Families, wrestlers and people with bunny ears have no tones in Emoji 15.0. */
const UNSUPPORTED_BASE = /[👪🤼👯]|\u200D[👦👧]/u;
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}/u;

export function supportsSkinTones(emoji: string): boolean {
  return emoji.search(MODIFIER_BASE) >= 0 && !UNSUPPORTED_BASE.test(emoji);
}

/** Replaces the tone of every person in `emoji`. An emoji without tones is returned unchanged. */
export function applySkinTone(emoji: string, { modifier }: SkinTone): string {
  if (!supportsSkinTones(emoji)) return emoji;
  return emoji.replace(MODIFIER_BASE, (_match, base: string) => {
    // Without a modifier or U+FE0F, a base such as U+270C is drawn as text.
    const needsSelector = modifier === '' && !EMOJI_PRESENTATION.test(base);
    return base + (needsSelector ? '\uFE0F' : modifier);
  });
}

/** Returns the tone of the first emoji in `recentEmojis` that supports tones. */
export function getRecentSkinTone(recentEmojis: string[]): SkinTone {
  const emoji = recentEmojis.find(supportsSkinTones);
  if (emoji === undefined) return DEFAULT_SKIN_TONE;
  return SKIN_TONES.find(tone => applySkinTone(emoji, tone) === emoji) ?? DEFAULT_SKIN_TONE;
}

import unicodeEmojis from 'unicode-emoji-json/data-by-emoji.json';
import { EMOJI_CATEGORIES } from './emojiCategories';
import {
  applySkinTone,
  DEFAULT_SKIN_TONE,
  getRecentSkinTone,
  SKIN_TONES,
  supportsSkinTones,
} from './skinTones';

const EMOJIS = EMOJI_CATEGORIES.flatMap(({ emojis }) => emojis);
const DARK_SKIN_TONE = SKIN_TONES.at(-1);

it("supports tones for exactly the emojis that have them in Unicode's Emoji 15.0", () => {
  const expectedEmojis = EMOJIS.filter(
    emoji => Number(unicodeEmojis[emoji].skin_tone_support_unicode_version) <= 15,
  );

  expect(EMOJIS.filter(supportsSkinTones)).toEqual(expectedEmojis);
});

it.each(SKIN_TONES)('produces only valid sequences with $name', skinTone => {
  const validEmoji = new RegExp('^\\p{RGI_Emoji}$', 'v');

  const tonedEmojis = EMOJIS.map(emoji => applySkinTone(emoji, skinTone));

  expect(tonedEmojis.filter(emoji => !validEmoji.test(emoji))).toEqual([]);
});

it('gives both people of a pair the tone', () => {
  expect(applySkinTone('🧑‍🤝‍🧑', DARK_SKIN_TONE)).toBe('🧑🏿‍🤝‍🧑🏿');
});

it('restores every emoji with the default tone', () => {
  const tonedEmojis = EMOJIS.map(emoji => applySkinTone(emoji, DARK_SKIN_TONE));

  expect(tonedEmojis.map(emoji => applySkinTone(emoji, DEFAULT_SKIN_TONE))).toEqual(EMOJIS);
});

it.each([
  [[], 'Default skin tone'],
  [['🍉', '👍🏽', '👋🏿'], 'Medium skin tone'],
  [['👍', '👋🏿'], 'Default skin tone'],
])('maps the recent emojis %j to %s', (recentEmojis, expectedName) => {
  expect(getRecentSkinTone(recentEmojis).name).toBe(expectedName);
});

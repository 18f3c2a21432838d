import unicodeGroups from 'unicode-emoji-json/data-by-group.json';
import { EMOJI_CATEGORIES } from './emojiCategories';

it("has exactly the emojis of Unicode's groups up to Emoji 15.0", () => {
  const expectedCategories = unicodeGroups.map(({ name, emojis }) => ({
    name,
    emojis: emojis.filter(entry => Number(entry.emoji_version) <= 15).map(entry => entry.emoji),
  }));

  expect(EMOJI_CATEGORIES).toMatchObject(expectedCategories);
});

import orderedEmojis from 'unicode-emoji-json/data-ordered-emoji.json';
import { deleteBackward, insertText } from './textEditing';

it('replaces the selection with the insertion', () => {
  expect(insertText('abcd', { start: 1, end: 3 }, '😀')).toEqual({ text: 'a😀d', cursorIndex: 3 });
});

it('deletes the selection', () => {
  expect(deleteBackward('abcd', { start: 1, end: 3 })).toEqual({ text: 'ad', cursorIndex: 1 });
});

it('deletes the letter before the cursor', () => {
  expect(deleteBackward('abc', { start: 2, end: 2 })).toEqual({ text: 'ac', cursorIndex: 1 });
});

it('deletes exactly one emoji, however many code points it has', () => {
  const brokenEmojis = orderedEmojis.filter(emoji => {
    const text = emoji.repeat(2);
    return deleteBackward(text, { start: text.length, end: text.length }).text !== emoji;
  });

  expect(brokenEmojis).toEqual([]);
});

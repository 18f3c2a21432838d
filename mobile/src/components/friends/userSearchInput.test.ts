import { parseUserSearchInput } from './userSearchInput';

it.each([
  ['  Mary   Jane ', { type: 'name', searchText: 'Mary Jane' }],
  ['@theo', { type: 'name', searchText: 'theo' }],
  ['O’Neil', { type: 'name', searchText: "O'Neil" }],
  ['王小明', { type: 'name', searchText: '王小明' }],
  [' Theo@Example.COM ', { type: 'email', searchText: 'theo@example.com' }],
  ['theo @example. com', { type: 'email', searchText: 'theo@example.com' }],
  ['theo＠example.com', { type: 'email', searchText: 'theo@example.com' }],
  ['theo@exam', { type: 'incomplete_email' }],
  ['ANN@example.com', { type: 'own_email' }],
  [' th ', { type: 'short_name' }],
  ['   ', { type: 'empty' }],
])('parses "%s"', (typedText, expected) => {
  expect(parseUserSearchInput(typedText, 'ann@example.com')).toEqual(expected);
});

import { buildSearchIndex, getQueryTerms, matchesMessageQuery } from './messageSearch';

const buildIndex = body => buildSearchIndex({ conversationId: 'ann_bob', senderId: 'ann', body });

describe.each([
  ['The door code is 4821', 'door code'],
  ['The code for the DOOR', '  Door   CODE '],
  ['The door code is 4821', '482'],
  ['an extraordinarily long word', 'extraordinarily'],
  ['Rendez-vous au café', 'CAFE'],
  ['see you at the cafe', 'cafe\u0301'],
  ["à l'école", 'ecole'],
  ['Die Straße', 'STRASSE'],
  ['KAPI İSTANBUL', 'kapı istanbul'],
  ['Søren i Łódź', 'soren lodz'],
  ['Việt Nam', 'viet'],
  ['Код от ДВЕРИ, ещё', 'двер еще'],
  ['Ο κωδικός', 'ΚΩΔΙΚΟΣ'],
  ['门禁密码是4821', '密码'],
  ['门禁密码是4821', '4821'],
  ['门禁密码是4821', '禁密码是48'],
  ['明日コーヒーを飲もう', 'ｺｰﾋｰ'],
  ['현관비밀번호는 뭐야', '비밀번호'],
  ['รหัสประตูคืออะไร', 'ประตู'],
  ['رَمْزُ الباب', 'رمز باب'],
  ['הַקּוֹד לדלת', 'קוד'],
  ['दरवाज़े का कोड', 'कोड'],
  ['I ❤️ pizza🍕', '🍕 ❤'],
])('the text %s and the query %s', (text, query) => {
  it('match', () => {
    expect(matchesMessageQuery(text, query)).toBe(true);
  });

  it('share every term of the query', () => {
    expect(buildIndex(text).terms).toEqual(expect.arrayContaining(getQueryTerms(query)));
  });
});

it.each([
  ['the door is open', 'door code'],
  ['outdoors', 'door'],
  ['an extraordinary day', 'extraordinarily'],
  ['密室的号码', '密码'],
  ['what?!', '?!'],
])('does not match the text %s with the query %s', (text, query) => {
  expect(matchesMessageQuery(text, query)).toBe(false);
});

it('indexes the prefixes of each word for the recipient', () => {
  expect(buildIndex('Hi, him!')).toEqual({ recipientId: 'bob', terms: ['h', 'hi', 'him'] });
});

it('has no index for an event without text', () => {
  expect(buildIndex(null)).toBeNull();
});

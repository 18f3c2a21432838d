import { isNameAllowed } from './namePolicy';

it.each([
  'Deleted user',
  'deleted_User2',
  'Poppet',
  'Poppet Support',
  'P0ppet.Team',
  'Рoppet Suрport',
  'Support at Poppet',
  'Admin',
  'The Moderator',
])('refuses the reserved name %s', displayName => {
  expect(isNameAllowed(displayName)).toBe(false);
});

it.each([
  'Fuck Off',
  'fuckyou',
  'f.u.c.k',
  'sh1thead',
  'B1tch',
  'BigDick69',
  'Asshole',
  'Bullshit',
  'Porn Star',
  'faggot',
  'wanker',
  'dickhead',
])('refuses the obscene name %s', displayName => {
  expect(isNameAllowed(displayName)).toBe(false);
});

it.each([
  'Anusha',
  'Ruby 455123',
  'Annalise',
  'Fukuda',
  'Harshit',
  'Shital',
  'Cumming',
  'Dickson',
  'Dick Van Dyke',
  'Semen Semenov',
  'Pornthip',
  'Fagan',
  'Assel',
  'Hancock',
  'Lil Poppet',
  'Team Rocket',
])('allows %s', displayName => {
  expect(isNameAllowed(displayName)).toBe(true);
});

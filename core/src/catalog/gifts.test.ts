import { GIFTS } from './gifts';

it('has 70 gifts', () => {
  expect(GIFTS).toHaveLength(70);
});

it('prices every gift from 5 to 50 coins', () => {
  expect(GIFTS.filter(({ price }) => price < 5 || price > 50)).toEqual([]);
});

it('prices at least 25 gifts at 10 coins or less', () => {
  expect(GIFTS.filter(({ price }) => price <= 10).length).toBeGreaterThanOrEqual(25);
});

it('has no useSentence with a word that depends on the subject', () => {
  const subjectDependentWord = /\b(your|yourself|his|her|their|themselves|was|were)\b/;

  expect(GIFTS.filter(({ useSentence }) => subjectDependentWord.test(useSentence))).toEqual([]);
});

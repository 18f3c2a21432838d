import { MOODS } from './moods';

const PAID_MOODS = MOODS.filter(({ price }) => price > 0);

it('has 36 moods', () => {
  expect(MOODS).toHaveLength(36);
});

it('has the 10 basic moods for free', () => {
  const freeIds = MOODS.filter(({ price }) => price === 0).map(({ id }) => id);

  expect(freeIds).toEqual([
    'mood_happy',
    'mood_unhappy',
    'mood_excited',
    'mood_in_love',
    'mood_angry',
    'mood_sleepy',
    'mood_bored',
    'mood_sick',
    'mood_chill',
    'mood_confused',
  ]);
});

it('prices every paid mood from 20 to 150 coins', () => {
  expect(PAID_MOODS.filter(({ price }) => price < 20 || price > 150)).toEqual([]);
});

it('prices most of the 26 paid moods under 50 coins', () => {
  expect(PAID_MOODS.filter(({ price }) => price < 50).length).toBeGreaterThan(13);
});

import type { MoodEntry } from './catalogItem';

export const MOODS: MoodEntry[] = [
  { id: 'mood_happy', name: 'Happy', price: 0, feeling: 'happy' },
  { id: 'mood_unhappy', name: 'Unhappy', price: 0, feeling: 'unhappy' },
  { id: 'mood_excited', name: 'Excited', price: 0, feeling: 'excited' },
  { id: 'mood_in_love', name: 'In love', price: 0, feeling: 'in love' },
  { id: 'mood_cool', name: 'Cool', price: 30, feeling: 'cool' },
];

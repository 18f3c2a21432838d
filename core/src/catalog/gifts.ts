import type { GiftEntry } from './catalogItem';

export const GIFTS: GiftEntry[] = [
  {
    id: 'gift_kitten',
    name: 'Kitten',
    price: 30,
    nounPhrase: 'a kitten',
    useSentence: 'cuddled a kitten',
  },
  {
    id: 'gift_flowers',
    name: 'Flowers',
    price: 15,
    nounPhrase: 'flowers',
    useSentence: 'smelled the flowers',
  },
  { id: 'gift_candy', name: 'Candy', price: 5, nounPhrase: 'candy', useSentence: 'ate some candy' },
];

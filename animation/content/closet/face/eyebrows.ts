import type { PartsById } from '../partFormats';
import { getBrowColor } from './faceColors';
import type { EyebrowArt } from './faceFormats';

function defineEyebrow(path: string): PartsById<EyebrowArt>[string] {
  return palette => ({ path, color: getBrowColor(palette) });
}

export const EYEBROWS: PartsById<EyebrowArt> = {
  eyebrows_soft: defineEyebrow('M-10 -1.5Q1 -7.5 12 1Q1 -3 -10 0Z'),
  eyebrows_thin: defineEyebrow('M-10 -1Q2 -7.5 12 1Q2 -5.5 -10 -0.8Z'),
  eyebrows_arched: defineEyebrow('M-10 -2.5Q-2 -6 5 -6.5Q11 -5 14 0Q9 -4 5 -4.5Q-2 -4 -10 -1.5Z'),
  eyebrows_straight: defineEyebrow('M-10 -2.5Q2 -4.5 12 0Q2 -1.5 -10 -0.5Z'),
  eyebrows_thick: defineEyebrow('M-10 -3.5Q4 -8 13 1.5Q2 -1.5 -10 1Q-12 -1 -10 -3.5Z'),
  eyebrows_bushy: defineEyebrow('M-11 0.5Q-13 -3 -9 -4Q-1 -8 7 -5L6 -4Q13 -3 16 3Q2 -1 -11 0.5Z'),
  eyebrows_short: defineEyebrow('M-7 -2.5Q0 -6.5 7 -0.5Q0 -2.5 -7 -1Z'),
  eyebrows_rounded: defineEyebrow('M-11 0C-7 -11 9 -11 13 1C7 -7 -5 -7 -11 0Z'),
  eyebrows_angled: defineEyebrow('M-13 -2L6 -8.5L16 0L6 -4.5L-13 1Z'),
  eyebrows_feathered: defineEyebrow(
    'M-13 1L-14 -5L-10 -2.5L-9.5 -7.5L-5 -4.5L-3 -8.5L0 -6Q10 -7 16 1Q2 -3 -13 1Z',
  ),
  eyebrows_sloped: defineEyebrow('M-11 -7Q3 -6 15 2.5Q1 -2 -11 -4Z'),
  eyebrows_slit: defineEyebrow(
    'M-12 -3.5Q-5 -6 2.5 -5.5L0.5 -1.5L-12 0.5ZM7.5 -4.5Q12 -3 15 1L5.5 -1Z',
  ),
  eyebrows_joined: defineEyebrow('M-28 1Q-18 0 -10 -4Q4 -8 14 1.5Q2 -2 -10 1Q-18 2.5 -28 1.6Z'),
  eyebrows_faint: ({ skin }) => ({
    path: 'M-9 -1.5Q1 -6 11 0Q1 -4.5 -9 -1Z',
    color: skin.crease,
  }),
};

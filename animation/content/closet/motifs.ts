// Each motif is centered on the origin and about 20 units wide.
export const HEART_PATH = 'M0 9C-16 -2 -8 -14 0 -5C8 -14 16 -2 0 9Z';
export const STAR_PATH =
  'M0 -10L3.1 -4.2L9.5 -3.1L5 1.6L5.9 8.1L0 5.2L-5.9 8.1L-5 1.6L-9.5 -3.1L-3.1 -4.2Z';
export const SPARKLE_PATH = 'M0 -10Q1.6 -1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6 -10 0Q-1.6 -1.6 0 -10Z';
export const DROP_PATH = 'M0 -10C3 -4 7 -1 7 4A7 7 0 0 1 -7 4C-7 -1 -3 -4 0 -10Z';
export const FLOWER_PATH =
  'M-2.9 -4A4 4 0 1 1 2.9 -4A4 4 0 1 1 4.8 1.5A4 4 0 1 1 0 5A4 4 0 1 1 -4.8 1.5A4 4 0 1 1 -2.9 -4Z';
export const LEAF_PATH = 'M-10 0Q0 -10 10 0Q0 10 -10 0Z';

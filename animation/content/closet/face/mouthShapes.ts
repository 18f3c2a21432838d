export type MouthShape =
  | { kind: 'resting' }
  | { kind: 'closed'; line: string; tongue?: string }
  | { kind: 'open'; outline: string; tongue?: string; teeth?: { path: string; topY: number } };

export const MOUTH_SHAPES = {
  resting: { kind: 'resting' },
  smile: { kind: 'closed', line: 'M-15 -2Q0 12 15 -2' },
  timid: { kind: 'closed', line: 'M-9 1Q0 8 9 1' },
  smirk: { kind: 'closed', line: 'M-10 2Q5 7 14 -4' },
  frown: { kind: 'closed', line: 'M-12 7Q0 -5 12 7' },
  pout: { kind: 'closed', line: 'M-8.5 6Q0 -3 8.5 6' },
  flat: { kind: 'closed', line: 'M-10 3H10' },
  slanted: { kind: 'closed', line: 'M-9 5Q-3 0 2 2Q6 3 10 0' },
  wavy: { kind: 'closed', line: 'M-14 4Q-10 -2 -6 2Q-3 7 0 2Q3 -2 6 2Q10 7 14 2' },
  pucker: { kind: 'closed', line: 'M0 -4C10 -6 10 1 3 2C10 3 10 10 0 8' },
  munch: { kind: 'closed', line: 'M-8 1Q-4 6 0 3Q4 6 8 1' },
  tongueOut: { kind: 'closed', line: 'M-13 -2Q0 7 13 -2', tongue: 'M-5 2L10 0C15 19 -4 22 -5 2Z' },
  grin: {
    kind: 'open',
    outline: 'M-15 -4Q0 -1 15 -4C15 17 -15 17 -15 -4Z',
    teeth: { path: 'M-13 -3Q0 -0.5 13 -3L12 1.5Q0 4.5 -12 1.5Z', topY: -2 },
    tongue: 'M-8 9Q0 3 8 9Q0 13.5 -8 9Z',
  },
  laugh: {
    kind: 'open',
    outline: 'M-18 -5Q0 -2 18 -5C18 23 -18 23 -18 -5Z',
    teeth: { path: 'M-16 -4Q0 -1.5 16 -4L15 1Q0 4 -15 1Z', topY: -3 },
    tongue: 'M-10 12Q0 3 10 12Q0 19 -10 12Z',
  },
  talk: {
    kind: 'open',
    outline: 'M-11 -2Q0 -3 11 -2C11 13 -11 13 -11 -2Z',
    teeth: { path: 'M-9.5 -1.5Q0 -2.5 9.5 -1.5L9 1Q0 2.5 -9 1Z', topY: -2.5 },
    tongue: 'M-6 7Q0 3 6 7Q0 11 -6 7Z',
  },
  gasp: {
    kind: 'open',
    outline: 'M0 -4C11 -4 11 15 0 15C-11 15 -11 -4 0 -4Z',
    tongue: 'M-5 11.5Q0 6 5 11.5Q0 17 -5 11.5Z',
  },
  snore: {
    kind: 'open',
    outline: 'M0 -1C8 -1 8 10 0 10C-8 10 -8 -1 0 -1Z',
    tongue: 'M-3.8 7.4Q0 3.5 3.8 7.4Q0 11 -3.8 7.4Z',
  },
  yawn: {
    kind: 'open',
    outline: 'M0 -5C13 -5 16 16 0 16C-16 16 -13 -5 0 -5Z',
    tongue: 'M-7 13Q0 5 7 13Q0 18 -7 13Z',
  },
  shout: {
    kind: 'open',
    outline: 'M-13 -4Q0 -7 13 -4C22 14 12 17 0 17C-12 17 -22 14 -13 -4Z',
    teeth: { path: 'M-12 -3.5Q0 -6 12 -3.5L13 0.5H-13Z', topY: -4.5 },
    tongue: 'M-11 14Q0 4 11 14Q0 18.5 -11 14Z',
  },
  wail: {
    kind: 'open',
    outline: 'M-16 10C-15 -9 15 -9 16 10Q15 15 9 13Q0 11 -9 13Q-15 15 -16 10Z',
    teeth: { path: 'M-9.5 -0.6Q0 -6.4 9.5 -0.6Q0 0.6 -9.5 -0.6Z', topY: -3.5 },
    tongue: 'M-9 12Q0 3 9 12Q0 10.5 -9 12Z',
  },
  grimace: {
    kind: 'open',
    outline: 'M-10 -2Q0 -4 10 -2C17 0 17 11 10 10Q0 8 -10 10C-17 11 -17 0 -10 -2Z',
    teeth: {
      path: 'M-10 -1Q0 -3 10 -1Q13 0 14 3.5Q0 1.5 -14 3.5Q-13 0 -10 -1ZM-14 4.7Q0 2.7 14 4.7Q14 9 10 9Q0 7 -10 9Q-14 9 -14 4.7Z',
      topY: -2.5,
    },
  },
} satisfies Record<string, MouthShape>;

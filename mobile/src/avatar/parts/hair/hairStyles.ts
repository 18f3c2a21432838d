import { fillPath } from '../namedShapes';
import type { HairArt, PartsById } from '../partFormats';

export const HAIR_STYLES: PartsById<HairArt> = {
  hair_bald: () => ({ scalp: {} }),
  hair_curls: ({ hair }) => ({
    scalp: {
      cap: fillPath(
        'M-72 4C-82 -56 -40 -80 0 -80C40 -80 82 -56 72 4A15 15 0 0 1 60 -22A16 16 0 0 1 33 -34A18 18 0 0 1 1 -37A18 18 0 0 1 -31 -34A16 16 0 0 1 -60 -22A15 15 0 0 1 -72 4Z',
        hair.surface,
      ),
    },
  }),
};

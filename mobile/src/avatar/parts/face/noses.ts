import type { Material } from '../../palette';
import { fillPath, strokePath, strokeTapered, type NamedShapes } from '../namedShapes';
import type { PartsById } from '../partFormats';
import { createEllipsePath, mirrorPath } from '../paths';

function drawSolidNose(path: string, skin: Material, highlightY: number): NamedShapes {
  return {
    nose: fillPath(path, skin.crease, 0.8),
    highlight: fillPath(createEllipsePath(-1.2, highlightY, 2.8, 1.6), skin.light),
  };
}

export const NOSES: PartsById<NamedShapes> = {
  nose_button: ({ skin }) => drawSolidNose(createEllipsePath(0, 28, 6.5, 4.8), skin, 26.5),
  nose_curved: ({ skin }) => ({
    nose: strokePath('M1 19Q10 30 -1 31', skin.crease, 3.2),
    highlight: fillPath(createEllipsePath(-1, 26, 2.4, 1.8), skin.light),
  }),
  nose_wide: ({ skin }) => ({
    nose: strokePath('M-10 28Q-8 32 -4 31Q0 34 4 31Q8 32 10 28', skin.crease, 3.2),
    highlight: fillPath(createEllipsePath(-0.5, 26, 4, 2.4), skin.light),
  }),
  nose_petite: ({ skin }) => ({
    nose: fillPath('M-4.5 27.5Q0 25.5 4.5 27.5Q3 32 0 32Q-3 32 -4.5 27.5Z', skin.crease),
  }),
  nose_round: ({ skin }) => ({
    shadow: fillPath(createEllipsePath(0.5, 26.5, 9, 7.8), skin.crease),
    tip: fillPath(createEllipsePath(-0.5, 24.5, 7.8, 6.6), skin.base),
    highlight: fillPath(createEllipsePath(-2.5, 22.5, 3.2, 2.2), skin.sheen),
  }),
  nose_pointed: ({ skin }) => ({
    nose: fillPath('M1 13Q5 22 11 28Q11 32 -3 33Q-5 31 -2 30L6 28Q2 22 1 13Z', skin.crease),
  }),
  nose_broad: ({ skin }) => ({
    underside: fillPath(
      'M-8 22C-16 24 -15 34 -6 33Q0 36 6 33C15 34 16 24 8 22C13 28 9 30 5 29Q0 33 -5 29C-9 30 -13 28 -8 22Z',
      skin.crease,
    ),
    bridge: fillPath('M-2 14H2Q3 21 6 25Q0 31 -6 25Q-3 21 -2 14Z', skin.sheen, 0.45),
  }),
  nose_straight: ({ skin }) => ({
    bridge: fillPath('M3 6Q4 20 8 27Q9 31 5 31Q0 36 -7 30Q0 31 4 28Q2 18 3 6Z', skin.crease),
    highlight: strokeTapered('M-1 10Q-1 20 -2 28', skin.sheen, 3, 0.7),
  }),
  nose_aquiline: ({ skin }) => ({
    nose: strokePath('M1 9C9 13 13 24 9 30Q5 33 2 31M-2 31Q-7 31 -6 27', skin.crease, 2.8),
    highlight: strokeTapered('M1 15Q6 20 5 27', skin.sheen, 2.6, 0.7),
  }),
  nose_upturned: ({ skin }) => ({
    tip: fillPath(
      'M-3 16Q0 22 9 19C13 25 7 31 -4 32Q-1 27 4 27Q8 25 7.5 22.5Q-1 24 -3 16Z',
      skin.crease,
    ),
  }),
  nose_freckled: ({ skin }) => ({
    ...drawSolidNose(createEllipsePath(0, 29, 5.2, 3.8), skin, 27.8),
    freckles: strokePath(
      mirrorPath('M5 21h0.1M12 26h0.1M19 30h0.1M26 28h0.1M33 32h0.1M39 28h0.1M26 35h0.1M43 34h0.1'),
      skin.crease,
      2.6,
    ),
  }),
};

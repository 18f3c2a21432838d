import {
  fillPath,
  fillRoundedPath,
  listShapes,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath } from '../../../engine/shapes/paths';

/** Each drawing shows a food after one bite, in the square of that food's image. */
export const LEFTOVERS = {
  broccoli: listShapes({
    stalk: strokePath('M-31 33L-16 2M-28 30L2 18', '#8CCB62', 14),
    florets: fillPath(createEllipsePath(-15, -2, 11) + createEllipsePath(5, 15, 10), '#1FA572'),
  }),
  burger: listShapes({
    topBun: fillPath('M2 -29Q38 -27 40 2H8A9 9 0 0 0 6 -14A9 9 0 0 0 2 -29Z', '#F2B27A'),
    bottomBun: fillPath('M8 27H40Q40 44 28 44H0A10 10 0 0 0 8 27Z', '#F0A070'),
    patty: strokePath('M16 22H37', '#6B4040', 13),
    cheese: strokePath('M14 13H37', '#FFCB2E', 5),
    tomato: strokePath('M15 8H37', '#EE2F55', 5),
    lettuce: strokePath('M11 2Q18 -3 25 2T39 3', '#43A862', 6),
  }),
  candy: listShapes({
    wrapper: fillRoundedPath('M20 20L42 16L40 30L30 40L16 42ZM20 20L-2 12L4 2L12 -4Z', '#E0234E'),
    stripe: strokePath('M6 14L15 5', '#F7B733', 4),
  }),
  chili: listShapes({
    flesh: fillPath('M-4 -14H30Q31 0 27 10A8 8 0 0 0 11 8A8 8 0 0 0 -6 5Z', '#E8195B'),
    stem: strokePath('M13 -41V-30', '#7CC23A', 7),
    cap: fillPath(
      'M-10 -18Q-10 -34 13 -34T36 -18Q34 -6 22 -12Q13 -6 4 -12Q-8 -6 -10 -18Z',
      '#8FCF3C',
    ),
  }),
  chocolate: listShapes({
    bar: fillPath(
      'M-26 14L-32 6A9 9 0 0 0 -20 -6A9 9 0 0 0 -8 -18A9 9 0 0 0 3 -30L14 -20Z',
      '#7B4A35',
    ),
    wrapper: fillRoundedPath('M-14 22L20 -12L41 10L8 42Z', '#E9284F'),
    foil: strokePath('M-18 20L17 -15', '#CFC4DC', 10),
  }),
  donut: listShapes({
    dough: fillPath(
      'M-14 -40A40 42 0 1 1 -30 30A10 10 0 0 0 -12 14A14 14 0 1 0 -4 -18A12 12 0 0 0 -14 -40Z',
      '#F2A074',
    ),
    icing: strokePath('M-1 -31A27 27 0 1 1 -7 23', '#85503F', 20),
    pinkSprinkles: strokePath('M8 -33l3 3M24 8l-2 4', '#F58AE0', 4),
    blueSprinkles: strokePath('M24 -16l2 4M4 23h4', '#3D9BF5', 4),
  }),
  lemon: listShapes({
    leaf: fillPath('M-42 -35Q-26 -52 -6 -36Q-24 -18 -42 -35Z', '#8BCB3F'),
    peel: fillPath('M-22 18Q-34 -22 -8 -35Q24 -44 40 -10Z', '#FFD93B'),
    flesh: outlinePath('M-22 18Q0 -12 40 -10Q20 22 -22 18Z', '#FFEE7A', '#FFFBE0', 4),
    segments: strokePath('M-12 14L30 -6M6 -3L12 11', '#FFFBE0', 2),
  }),
  pizza: listShapes({
    cheese: fillPath(
      'M-39 3Q-14 -36 33 -38V4A9 9 0 0 0 17 10A9 9 0 0 0 4 18A9 9 0 0 0 -10 22Z',
      '#FFC53D',
    ),
    crust: strokePath('M-37 -1Q-12 -37 28 -38', '#F2B27A', 13),
    pepperoni: fillPath(createEllipsePath(16, -10, 10) + createEllipsePath(-10, 5, 7), '#F0305A'),
  }),
  watermelon: listShapes({
    flesh: fillPath(
      'M-20 -38A47 47 0 0 0 39 21L30 13A12 12 0 0 1 8 14A13 13 0 0 1 -10 -4A13 13 0 0 1 -12 -28Z',
      '#F0384F',
    ),
    pith: strokePath('M-20 -36A41 41 0 0 0 37 22', '#F6E7C1', 6),
    rind: strokePath('M-23 -40A46 46 0 0 0 41 24', '#6BAA45', 5),
  }),
};

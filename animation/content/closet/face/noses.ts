import {
  fillPath,
  fillRoundedPath,
  strokePath,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath } from '../../../engine/shapes/paths';
import type { Material } from '../palette';
import type { PartsById } from '../partFormats';
import { getNoseShadowColor } from './faceColors';

/** A nose has shading and no outline, so that it has less contrast than the eyes and mouth. */
function drawNose(skin: Material, shadowPath: string, highlightPath: string): NamedShapes {
  return {
    shadow: fillRoundedPath(shadowPath, getNoseShadowColor(skin), 0.6),
    highlight: fillPath(highlightPath, skin.sheen, 0.6),
  };
}

export const NOSES: PartsById<NamedShapes> = {
  nose_button: ({ skin }) =>
    drawNose(
      skin,
      'M-6.5 27C-6 34 6 34 6.5 27C4 30.5 -4 30.5 -6.5 27Z',
      createEllipsePath(-0.6, 25.6, 4, 2.8),
    ),
  nose_curved: ({ skin }) =>
    drawNose(skin, 'M1 18C9 25 9 33 -2 31.5C5 30 5 25 1 18Z', createEllipsePath(-1, 26, 3, 2.4)),
  nose_wide: ({ skin }) =>
    drawNose(
      skin,
      'M-11 26Q-11 32 -5 31.5Q0 35 5 31.5Q11 32 11 26Q9 30 4.5 29Q0 32 -4.5 29Q-9 30 -11 26Z',
      createEllipsePath(-0.5, 25.5, 5.5, 2.8),
    ),
  nose_petite: ({ skin }) =>
    drawNose(skin, 'M-3.5 29Q0 30 3.5 29Q0 34 -3.5 29Z', createEllipsePath(-0.3, 26, 2, 1.6)),
  nose_round: ({ skin }) =>
    drawNose(
      skin,
      'M-9 25C-9 37 13 36 8.5 21C8 32 -5 32.5 -9 25Z',
      createEllipsePath(-1, 23, 5.2, 4.6),
    ),
  nose_pointed: ({ skin }) =>
    drawNose(
      skin,
      'M1 13Q5 22 10.5 28Q10 31 -3 32L7 27.5Q3 22 1 13Z',
      'M0 17Q1 23 4.5 27L-2 29Q-1 23 0 17Z',
    ),
  nose_broad: ({ skin }) =>
    drawNose(
      skin,
      'M-9 22C-15 25 -14 33 -6 32Q0 35.5 6 32C14 33 15 25 9 22C13 28 10 30.5 5 29.5Q0 33 -5 29.5C-10 30.5 -13 28 -9 22Z',
      'M0 13Q2 20 5.5 24C7 30 -7 30 -5.5 24Q-2 20 0 13Z',
    ),
  nose_straight: ({ skin }) =>
    drawNose(
      skin,
      'M3 8Q4 20 7 27Q8 31 4.5 31Q0 35 -6 30Q0 31.5 4.5 28Q2.5 18 3 8Z',
      'M-0.5 8Q1 20 1.5 26Q-1 30 -3.5 26Q-2 20 -0.5 8Z',
    ),
  nose_aquiline: ({ skin }) =>
    drawNose(
      skin,
      'M1 8C8 12 13 23 10 30Q6 35 -5 30Q4 31.5 7.5 28.5C9.5 23 6 14 1 8Z',
      'M0 12Q7 19 5.5 26Q3 29 1 26Q3 20 0 12Z',
    ),
  nose_upturned: ({ skin }) =>
    drawNose(
      skin,
      'M0 15Q2 22 8 21.5C13 24 8 31 -3 31.5C5 29 9 25 6.5 23.5Q1 23 0 15Z',
      createEllipsePath(1.5, 26, 3, 1.8),
    ),
  nose_flat: ({ skin }) =>
    drawNose(
      skin,
      'M-14 27Q-13 33 -7 32Q0 34 7 32Q13 33 14 27Q11 31 6 29.5Q0 32 -6 29.5Q-11 31 -14 27Z',
      createEllipsePath(-0.5, 26.5, 7, 2),
    ),
  nose_long: ({ skin }) =>
    drawNose(
      skin,
      'M3 3Q4 19 9 29Q9 33 5 33Q0 39 -8 31Q0 35 6 30Q2.5 18 3 3Z',
      'M-0.5 4Q1.5 20 2.5 29Q-1 33 -4 29Q-2 20 -0.5 4Z',
    ),
  nose_large: ({ skin }) =>
    drawNose(
      skin,
      'M4 8Q6 17 11 21C17 25 14 33 8 32C4 38 -5 38 -8 32C-14 33 -16 26 -11 22C-13 28 -10 30 -7 29.5C-3 35 4 34 7 29.5C13 30 12 25 9 23Q4 18 4 8Z',
      createEllipsePath(-1, 24, 5.4, 5),
    ),
  nose_freckled: ({ skin }) => ({
    ...drawNose(skin, 'M-5 28.5Q0 36 5 28.5Q0 32 -5 28.5Z', createEllipsePath(-0.5, 27, 3, 2)),
    freckles: strokePath(
      mirrorPath('M5 21h0.1M12 26h0.1M19 30h0.1M26 28h0.1M33 32h0.1M39 28h0.1M26 35h0.1M43 34h0.1'),
      getNoseShadowColor(skin),
      2.6,
    ),
  }),
};

import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { mirrorPath, transformPath } from '../../../engine/shapes/paths';
import {
  drawBareArms,
  drawBareShoulders,
  drawBodice,
  drawButtons,
  drawNeckline,
  drawShirtCollar,
  drawShortSleeves,
  getContrastColor,
  NECKLINES,
  WHITE_CLOTH,
} from '../clothing/garment';
import { STAR_PATH } from '../motifs';
import type { PartsById, TopArt } from '../partFormats';
import { INK } from '../ramps';

export const TEES: PartsById<TopArt> = {
  top_plain_tee: ({ top, skin }) => ({
    torso: { ...drawBodice(top), ...drawNeckline(NECKLINES.crew, skin, top.shade) },
    ...drawShortSleeves(top, skin),
  }),
  top_star_tee: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawNeckline(NECKLINES.crew, skin, top.shade),
      star: fillRoundedPath(
        transformPath(STAR_PATH, { x: 4, y: -38, scale: 1.6 }),
        getContrastColor(top),
      ),
    },
    ...drawShortSleeves(top, skin),
  }),
  top_pocket_tee: ({ top, skin }) => ({
    torso: {
      undershirt: fillPath('M-37 -10H37V4Q20 13 0 13Q-20 13 -37 4Z', WHITE_CLOTH.base),
      ...drawBodice(top),
      ...drawNeckline(NECKLINES.crew, skin, getContrastColor(top)),
      pocket: outlinePath('M10 -55H27V-41L18.5 -36L10 -41Z', top.light, top.shade, 1.2),
      pocketTrim: strokePath('M10.5 -54H26.5', getContrastColor(top), 3),
    },
    ...drawShortSleeves(top, WHITE_CLOTH),
  }),
  top_tank: ({ top, skin }) => ({
    torso: {
      ...drawBareShoulders(skin),
      ...drawBodice(
        top,
        'M-23 -83L-15 -85C-16 -54 18 -54 17 -85L25 -82Q25 -58 36 -52L38 -4Q0 6 -38 -4L-36 -52Q-23 -58 -23 -83Z',
      ),
      ribs: strokePath('M-14 -52V-4M-4 -54V-3M6 -54V-3M16 -52V-4M26 -48V-5', INK, 1.2, 0.08),
    },
    ...drawBareArms(skin),
  }),
  top_polo: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawNeckline(NECKLINES.crew, skin, top.shade),
      placket: strokePath('M2 -66V-46', top.shade, 7),
      buttons: drawButtons([-58, -49], getContrastColor(top)),
      collar: drawShirtCollar(getContrastColor(top), top.shade),
      crest: fillPath('M18 -53H27V-47Q26 -43 22.5 -42Q19 -43 18 -47Z', getContrastColor(top)),
    },
    ...drawShortSleeves(top, skin, getContrastColor(top)),
  }),
  top_jersey: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      sidePanels: fillPath(mirrorPath('M36 -56L38 -6L29 -1Q27 -36 36 -56Z'), top.shade),
      ...drawNeckline(NECKLINES.vee, skin, getContrastColor(top)),
      number: strokePath(
        'M-13 -42L-8 -46V-20M4 -39C4 -49 19 -49 19 -39V-27C19 -17 4 -17 4 -27Z',
        getContrastColor(top),
        5,
      ),
    },
    ...drawShortSleeves(top, skin, getContrastColor(top)),
  }),
};

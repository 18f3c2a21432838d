import { fillPath, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { repeatPath } from '../../../engine/shapes/paths';
import {
  BLAZER_PATH,
  COAT_PATH,
  drawBodice,
  drawButtons,
  drawLongSleeves,
  drawRibbedHem,
  drawShirtCollar,
  getContrastColor,
  LAPELS_PATH,
  NECKLINES,
  WHITE_CLOTH,
} from '../clothing/garment';
import type { PartsById, TopArt } from '../partFormats';
import { GOLD_RAMP, LEATHER_RAMP, WHITE } from '../ramps';

const ARGYLE_COLUMNS = [-18, 2, 22].map(x => ({ x, y: -31 }));

export const SMART_WEAR: PartsById<TopArt> = {
  top_button_down: ({ top, skin }) => ({
    torso: {
      ...drawBodice(
        top,
        'M-14 -86H14C30 -83 36 -74 36 -58L38 -4Q26 10 4 7L2 3L0 7Q-26 10 -38 -4L-36 -58C-36 -74 -30 -83 -14 -86Z',
      ),
      neck: fillPath(NECKLINES.vee, skin.shade),
      placketAndPocket: strokePath(
        'M-1.5 -62V5M5.5 -62V5M14 -51H28V-39L21 -36L14 -39Z',
        top.shade,
        1.3,
      ),
      collar: outlinePath(
        'M-15 -85L1 -62L-11 -59L-21 -79ZM19 -85L3 -62L15 -59L25 -79Z',
        top.light,
        top.shade,
        1.3,
      ),
      buttons: drawButtons([-53, -39, -25, -11], getContrastColor(top)),
    },
    ...drawLongSleeves(top, top.light),
  }),
  top_sweater_vest: ({ top }) => ({
    torso: {
      shirt: fillPath(
        'M-14 -87H14C30 -83 36 -74 36 -48H-36C-36 -74 -30 -83 -14 -87Z',
        WHITE_CLOTH.base,
      ),
      ...drawBodice(
        top,
        'M-28 -80L-18 -84L2 -52L21 -84L30 -79Q29 -58 36 -52L38 -4Q0 6 -38 -4L-36 -52Q-28 -58 -28 -80Z',
      ),
      diamonds: fillPath(repeatPath('M0 -15L10 0L0 15L-10 0Z', ARGYLE_COLUMNS), top.shade),
      argyleLines: strokePath(
        repeatPath('M-10 -15L10 15M10 -15L-10 15', ARGYLE_COLUMNS),
        getContrastColor(top),
        1,
        0.8,
      ),
      neckTrim: strokePath('M-18 -82L2 -52L21 -82', top.shade, 4.5),
      ...drawRibbedHem(top.shade),
      collar: drawShirtCollar(WHITE, WHITE_CLOTH.shade),
    },
    ...drawLongSleeves(WHITE_CLOTH),
  }),
  top_blazer: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top, BLAZER_PATH),
      blouse: fillPath('M-16 -86H20L9 -32L11 -2H-7L-5 -32Z', WHITE_CLOTH.base),
      neck: fillPath(NECKLINES.scoop, skin.shade),
      lapelsAndPockets: outlinePath(
        'M-16 -84L-5 -28L-21 -56L-16 -62L-24 -68ZM20 -84L9 -28L25 -56L20 -62L28 -68ZM-29 -16H-14V-12H-29ZM18 -16H32V-12H18Z',
        top.light,
        top.shade,
        1.4,
      ),
      button: drawButtons([-22], GOLD_RAMP.base, 14),
    },
    ...drawLongSleeves(top),
  }),
  top_trench_coat: ({ top }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(top, COAT_PATH),
      sweater: fillPath('M-16 -87H20L2 -40Z', WHITE_CLOTH.base),
      lapelsAndSeams: outlinePath(
        `${LAPELS_PATH}M8 -18V22M-24 -4L-29 10M27 -4L32 10`,
        top.light,
        top.shade,
        1.5,
      ),
      belt: strokePath('M-35 -20Q0 -15 35 -20M10 -16L16 4', top.shade, 6.5),
      buttonsAndBuckle: strokePath(
        'M-12 -32h0.1M16 -32h0.1M-8 -2h0.1M-8 12h0.1M-2 -22H7V-14H-2Z',
        LEATHER_RAMP.shade,
        3.4,
      ),
    },
    ...drawLongSleeves(top),
  }),
};

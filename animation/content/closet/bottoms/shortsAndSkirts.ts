import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../../../engine/shapes/paths';
import type { Transform } from '../../../engine/shapes/shape';
import {
  drawAnkleSkirt,
  drawGusset,
  drawKneeSkirt,
  ROBE_HEM_CURVE,
} from '../clothing/drapedSkirts';
import { getContrastColor, WHITE_CLOTH } from '../clothing/garment';
import { drawBareShin, drawBareThigh, drawSeat, drawSock, SKIRT_WAIST } from '../clothing/legwear';
import { FLOWER_PATH, SPARKLE_PATH } from '../motifs';
import type { Material } from '../palette';
import type { BottomArt, PartsById } from '../partFormats';
import { INK, LEATHER_RAMP, WHITE } from '../ramps';

const RUFFLE_PATH = repeatPath(createEllipsePath(0, 0, 6, 5), sampleCurves(ROBE_HEM_CURVE, 9));
const HEM_FLOWERS_PATH = repeatPath(
  transformPath(FLOWER_PATH, { scale: 0.42 }),
  sampleCurves('M16 22Q2 25 -13 25', 15),
);

/** A skirt is rigid, so each thigh carries cloth that follows it when the leg swings out. */
function drawSkirtedThigh(cloth: Material, skin: Material): NamedShapes {
  return {
    ...drawBareThigh(skin),
    lining: fillPath('M-16 0A16 16 0 0 1 16 0L16 24Q0 28 -16 24Z', cloth.base),
  };
}

function drawTutu(cloth: Material, transform: Transform = {}): NamedShapes {
  const fitPath = (path: string) => transformPath(path, transform);
  return {
    lowerTulle: fillPath(
      fitPath(
        `${SKIRT_WAIST}Q58 2 66 20Q60 32 48 28Q42 40 27 34Q16 44 0 37Q-16 44 -27 34Q-42 40 -48 28Q-60 32 -66 20Q-58 2 -34 -8Z`,
      ),
      cloth.sheen,
    ),
    upperTulle: fillPath(
      fitPath(
        `${SKIRT_WAIST}Q52 -2 59 11Q52 22 42 17Q36 29 23 23Q12 32 0 25Q-12 32 -23 23Q-36 29 -42 17Q-52 22 -59 11Q-52 -2 -34 -8Z`,
      ),
      cloth.surface,
    ),
    gathers: strokeTapered(
      fitPath(`M0 2Q1 14 0 25${mirrorPath('M15 2Q21 12 23 23M29 -1Q38 7 42 17')}`),
      cloth.shade,
      2,
    ),
    sequins: fillPath(
      fitPath(
        repeatPath(
          transformPath(SPARKLE_PATH, { scale: 0.35 }),
          sampleCurves('M-48 9Q0 26 48 9', 20),
        ),
      ),
      WHITE,
    ),
  };
}

export const SHORTS_AND_SKIRTS: PartsById<BottomArt> = {
  bottom_shorts: ({ bottom, skin }) => ({
    hips: drawSeat(bottom),
    thigh: {
      ...drawBareThigh(skin),
      leg: fillPath('M-17 0A17 17 0 0 1 17 0L17 27Q0 32 -17 27Z', bottom.limb),
      cuff: strokePath('M-15 27Q0 31 15 27', bottom.light, 5.5),
    },
    shin: drawBareShin(skin),
    sock: drawSock(WHITE_CLOTH.base, 23),
  }),
  bottom_board_shorts: ({ bottom, skin }) => ({
    hips: drawSeat(bottom),
    thigh: {
      ...drawBareThigh(skin),
      leg: fillPath('M-17 0A17 17 0 0 1 17 0L17.5 37Q0 42 -17.5 37Z', bottom.limb),
      waves: strokePath(
        repeatPath('M-16 0Q-10 6 -5 0Q0 6 5 0Q10 6 16 0', [{ y: 20 }, { y: 29 }]),
        getContrastColor(bottom),
        2.4,
      ),
    },
    shin: drawBareShin(skin),
  }),
  bottom_pleated_skirt: ({ bottom, skin }) => ({
    hips: {
      skirt: fillRoundedPath(`${SKIRT_WAIST}L48 30Q0 46 -48 30Z`, bottom.surface),
      pleats: fillPath(
        mirrorPath('M6 0L12 39H6ZM19 0L31 36L24 38ZM30 0L45 32L40 34Z'),
        bottom.shade,
        0.7,
      ),
      hemStripe: strokePath('M-45 25Q0 40 45 25', getContrastColor(bottom), 2, 0.9),
    },
    thigh: drawSkirtedThigh(bottom, skin),
    shin: drawBareShin(skin),
    sock: drawSock(WHITE_CLOTH.base, 16),
  }),
  bottom_long_skirt: ({ bottom }) =>
    drawAnkleSkirt(bottom, orientPath => ({
      ruffle: fillPath(orientPath(RUFFLE_PATH), bottom.light),
      flowers: fillPath(orientPath(HEM_FLOWERS_PATH), getContrastColor(bottom), 0.8),
    })),
  bottom_kilt: ({ bottom, skin }) => ({
    hips: {
      kilt: fillRoundedPath(`${SKIRT_WAIST}L42 35Q0 44 -42 35Z`, bottom.surface),
      tartanRows: fillPath(
        'M-38 5Q0 12 38 5L39.4 13Q0 20 -39.4 13ZM-41.3 23Q0 31 41.3 23L42.8 31Q0 39 -42.8 31Z',
        INK,
        0.25,
      ),
      tartanColumns: fillPath(mirrorPath('M5 -14H12L15 40H7ZM22 -14H29L36 38L28 39Z'), INK, 0.25),
      tartanLines: strokePath(`M-38 19Q0 26 38 19${mirrorPath('M17 -14L22 39')}`, '#FFE47A', 1.2),
      sporran: outlinePath('M-6 8H10C16 30 -12 30 -6 8Z', LEATHER_RAMP.shade, '#D5D9E6', 1.8),
    },
    thigh: drawSkirtedThigh(bottom, skin),
    shin: drawBareShin(skin),
    sock: drawSock('#F3E7CF', 13),
  }),
  bottom_tutu: ({ bottom, skin }) => ({
    hips: drawTutu(bottom),
    coveredHips: drawTutu(bottom, { y: 19, scaleY: 0.75 }),
    thigh: drawSkirtedThigh(bottom, skin),
    shin: drawBareShin(skin),
  }),
  bottom_midi_skirt: ({ bottom, skin }) => drawKneeSkirt(bottom, skin),
  bottom_pencil_skirt: ({ bottom, skin }) => {
    const drawThigh = (scaleX: 1 | -1) => ({
      ...drawBareThigh(skin),
      panel: fillPath(
        transformPath('M-19 0A18 18 0 0 1 17 0Q19 20 13 44Q-6 48 -27 47Z', { scaleX }),
        bottom.base,
      ),
      seam: strokeTapered(transformPath('M10 6Q13 24 8 43', { scaleX }), bottom.shade, 3, 0.7),
    });
    return {
      thigh: drawThigh(1),
      rearThigh: drawThigh(-1),
      thighGusset: drawGusset(bottom),
      shin: drawBareShin(skin),
    };
  },
};

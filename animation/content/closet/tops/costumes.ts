import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath } from '../../../engine/shapes/paths';
import {
  drawBellSleeves,
  drawBodice,
  drawLongSleeves,
  drawNeckline,
  drawRibbedHem,
  NECKLINES,
  TUNIC_PATH,
  WHITE_CLOTH,
} from '../clothing/garment';
import { SPARKLE_PATH } from '../motifs';
import type { PartsById, TopArt } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, LEATHER_RAMP, RED_RAMP } from '../ramps';

const { charcoal } = CLOTHING_RAMPS;

export const COSTUMES: PartsById<TopArt> = {
  top_chef_jacket: ({ top }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(WHITE_CLOTH),
      frontFlap: strokePath('M-8 -70L22 -62V-14', WHITE_CLOTH.shade, 1.6),
      buttons: strokePath(
        repeatPath('M-8 0h0.1M14 0h0.1', [{ y: -50 }, { y: -38 }, { y: -26 }]),
        charcoal.base,
        4.4,
      ),
      apron: outlinePath('M-37 -16Q0 -10 37 -16L39 16Q0 26 -39 16Z', top.base, top.shade, 1.6),
      neckerchief: outlinePath(
        'M-19 -84H22Q22 -70 4 -68L15 -58L6 -56L2 -67L-4 -56L-12 -60L0 -68Q-19 -70 -19 -84Z',
        top.base,
        top.shade,
        1.2,
      ),
    },
    ...drawLongSleeves(WHITE_CLOTH),
  }),
  top_pirate_coat: ({ top, skin }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(
        top,
        'M-14 -86H14C30 -83 36 -74 36 -58Q36 -14 47 22Q30 28 18 24L12 0H-8L-14 24Q-30 28 -47 22Q-36 -14 -36 -58C-36 -74 -30 -83 -14 -86Z',
      ),
      shirt: fillPath('M-15 -85H19L13 0H-9Z', '#FFF4E8'),
      neck: fillPath(NECKLINES.vee, skin.shade),
      belt: fillPath('M-38 -18Q0 -12 38 -18L40 -8Q0 -2 -40 -8Z', LEATHER_RAMP.shade),
      braidAndBuckle: strokePath(
        'M-15 -80L-10 -18M19 -80L14 -18M18 -56H27M17 -44H26M16 -32H25M-14 -56H-23M-13 -44H-22M-12 -32H-21M-4 -16H8V-4H-4ZM13 -2L19 23M-9 -2L-15 23',
        GOLD_RAMP.base,
        2.8,
      ),
    },
    ...drawLongSleeves(top, GOLD_RAMP.base),
  }),
  top_wizard_robe: ({ top, skin }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(top, TUNIC_PATH),
      ...drawNeckline(NECKLINES.vee, skin, GOLD_RAMP.base),
      cordAndHem: strokePath(
        'M-36 -18Q0 -10 36 -18M8 -14Q4 -4 6 6M8 -14Q14 -6 15 2M-41 19Q0 29 41 19',
        GOLD_RAMP.base,
        3.4,
      ),
      stars: fillPath(
        repeatPath(SPARKLE_PATH, [
          { x: 20, y: -48, scale: 0.8 },
          { x: -8, y: -36, scale: 0.6 },
          { x: 14, y: -28, scale: 0.4 },
          { x: -14, y: 6, scale: 0.7 },
          { x: 28, y: 6, scale: 0.5 },
        ]),
        GOLD_RAMP.light,
      ),
    },
    ...drawBellSleeves(top, GOLD_RAMP.base),
  }),
  top_superhero: ({ top, skin }) => ({
    torso: {
      cape: fillRoundedPath('M-28 -80Q-56 -40 -64 26Q-50 18 -33 24L-30 -50Z', RED_RAMP.shade),
      ...drawBodice(top),
      ...drawRibbedHem(GOLD_RAMP.base),
      neck: fillPath(NECKLINES.crew, skin.shade),
      capeCollar: strokePath('M-24 -80Q2 -60 26 -80', RED_RAMP.base, 7),
      shield: outlinePath('M-8 -57H16L23 -46L4 -20L-15 -46Z', RED_RAMP.base, GOLD_RAMP.base, 2.4),
      lightningBolt: fillPath('M8 -55L-4 -40H3L0 -28L12 -45H5Z', GOLD_RAMP.light),
    },
    ...drawLongSleeves(top, RED_RAMP.shade, {
      forearm: { gauntlet: fillPath('M-13 6L0 12L13 6L11 27H-11Z', RED_RAMP.base) },
    }),
  }),
  top_spacesuit: ({ top }) => ({
    torso: {
      ...drawBodice(WHITE_CLOTH),
      ...drawRibbedHem(top.shade),
      neckRing: outlinePath(createEllipsePath(1, -78, 27, 13), charcoal.base, '#AEB6CC', 5),
      hose: strokePath('M16 -34C36 -34 34 -14 22 -12', '#AEB6CC', 4.5),
      panel: fillRoundedPath('M-10 -52H17V-30H-10Z', charcoal.base, 3),
      display: strokePath('M-7 -47H14', '#6FF0E0', 6),
      controls: strokePath('M-6 -35h0.1M3.5 -35h0.1M13 -35h0.1', '#FF8C3A', 5.5),
    },
    ...drawLongSleeves(WHITE_CLOTH, top.shade, {
      upperArm: { band: fillPath('M-12.8 6Q0 9 12.8 6V14Q0 17 -12.8 14Z', top.base) },
    }),
  }),
};

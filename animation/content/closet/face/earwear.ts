import {
  fillPath,
  outlinePath,
  strokePath,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath, transformPath } from '../../../engine/shapes/paths';
import { SILVER } from '../clothing/garment';
import { DROP_PATH, STAR_PATH } from '../motifs';
import type { EarwearArt, PartsById } from '../partFormats';
import { GOLD_RAMP, INK, RED_RAMP, WHITE } from '../ramps';

const LOBE = { x: 74, y: 26 };
const SILVER_EDGE = '#7F869E';
/** The case of a hearing device, which follows the back of the ear. */
const CASE_PATH = 'M72 1C82 -4 91 6 89 19Q88 26 83 24C85 14 82 6 73 5Z';
const IMPLANT_PROCESSOR = outlinePath(CASE_PATH, '#4B8DF0', '#27519E', 1.2);

function drawBead(radius: number, color: string, edgeColor: string): NamedShapes {
  return { bead: outlinePath(createEllipsePath(LOBE.x, LOBE.y, radius), color, edgeColor, 1) };
}

function drawHoop(radius: number): NamedShapes {
  const path = createEllipsePath(LOBE.x + 1, LOBE.y + radius - 1, radius * 0.75, radius);
  return {
    edge: strokePath(path, GOLD_RAMP.shade, 3.8),
    hoop: strokePath(path, GOLD_RAMP.base, 2.2),
  };
}

function drawPendant(path: string, color: string): NamedShapes {
  return {
    chain: strokePath(`M${LOBE.x} ${LOBE.y}v10`, GOLD_RAMP.base, 2.4),
    pendant: outlinePath(transformPath(path, { x: LOBE.x, y: 42 }), color, GOLD_RAMP.shade, 1.2),
  };
}

export const EARWEAR: PartsById<EarwearArt> = {
  earwear_hearing_aids: () => ({
    onEar: {
      tube: strokePath('M74 2Q69 7 75 15h0.5', WHITE, 2.2),
      device: outlinePath(CASE_PATH + createEllipsePath(75.5, 16, 3.2), SILVER, SILVER_EDGE, 1.2),
    },
  }),
  earwear_in_ear_aids: () => ({
    onEar: {
      shell: outlinePath(createEllipsePath(75, 16, 4.6, 5.8), SILVER, SILVER_EDGE, 1.2),
      microphone: fillPath(createEllipsePath(75.5, 15, 1.4), INK),
    },
  }),
  earwear_cochlear_implant: () => ({
    onEar: { processor: IMPLANT_PROCESSOR },
    overHair: {
      cable: strokePath('M84 4Q90 -10 76 -17', SILVER_EDGE, 2.4),
      // Without the processor, the coil on hair that covers the ear looks like a hair clip.
      processor: IMPLANT_PROCESSOR,
      coil: outlinePath(createEllipsePath(72, -22, 6.5, 8.5), SILVER, '#27519E', 2.6),
      magnet: fillPath(createEllipsePath(72, -22, 2.6, 3.4), '#4B8DF0'),
    },
  }),
  earwear_studs: () => ({ onEar: drawBead(3, GOLD_RAMP.base, GOLD_RAMP.shade) }),
  earwear_small_hoops: () => ({ onEar: drawHoop(6.5) }),
  earwear_pearls: () => ({ onEar: drawBead(4.8, '#FFFAF2', '#CDBFC4') }),
  earwear_big_hoops: () => ({ onEar: drawHoop(15) }),
  earwear_drops: () => ({
    onEar: drawPendant(transformPath(DROP_PATH, { scale: 0.8 }), '#22B8A6'),
  }),
  earwear_jhumkas: () => ({
    onEar: {
      ...drawPendant('M-9 2C-9 -11 9 -11 9 2Z', GOLD_RAMP.base),
      beads: fillPath(
        createEllipsePath(LOBE.x, LOBE.y, 3.2) +
          repeatPath(createEllipsePath(LOBE.x, 47.5, 2.1), [{ x: -6.5 }, { x: 0 }, { x: 6.5 }]),
        RED_RAMP.base,
      ),
    },
  }),
  earwear_plugs: () => ({ onEar: drawBead(5.2, INK, SILVER) }),
  earwear_stars: () => ({
    onEar: drawPendant(transformPath(STAR_PATH, { scale: 0.85 }), GOLD_RAMP.light),
  }),
  earwear_earbuds: () => ({
    onEar: {
      bud: outlinePath(
        'M70.5 15C70 8 81 8 80.5 15L78 32Q76 35 74 32L74 20Q71 19 70.5 15Z',
        WHITE,
        SILVER_EDGE,
        0.8,
      ),
    },
  }),
};

import { PART_LENGTHS } from '../../../engine/rig/proportions';
import { fillPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { BARE_SHIN_PATH, BARE_THIGH_PATH, createLimbPath } from '../body/limbs';
import type { Material } from '../palette';

/** Reaches up behind the torso, so that bending at the waist opens no gap. */
const SEAT_PATH = 'M-35 -8C-34 -34 34 -34 35 -8L35 4Q30 16 0 16Q-30 16 -35 4Z';
export const SKIRT_WAIST = 'M-34 -8C-33 -33 33 -33 34 -8';
const TROUSER_THIGH_PATH = createLimbPath(17, 14.5, PART_LENGTHS.thigh);
const TROUSER_SHIN_PATH = 'M-14.5 0A14.5 14.5 0 0 1 14.5 0L13.5 32Q0 35 -13.5 32Z';

/** The seat fades into the thighs, because a visible edge would look like a second garment. */
export function drawSeat({ base, shade }: Material): NamedShapes {
  const stops = [
    { offset: 0.6, color: shade },
    { offset: 0.78, color: base, opacity: 0.6 },
    { offset: 1, color: base, opacity: 0 },
  ];
  return {
    inseam: fillPath('M-3 -4H3L5 12Q0 10 -5 12Z', base),
    seat: fillPath(SEAT_PATH, { type: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops }),
  };
}

export function drawTrouserThigh(cloth: Material): NamedShapes {
  return { leg: fillPath(TROUSER_THIGH_PATH, cloth.limb) };
}

export function drawTrouserShin(cloth: Material, path = TROUSER_SHIN_PATH): NamedShapes {
  return { leg: fillPath(path, cloth.limb) };
}

export function drawBareThigh(skin: Material): NamedShapes {
  return { skin: fillPath(BARE_THIGH_PATH, skin.limb) };
}

export function drawBareShin(skin: Material): NamedShapes {
  return { skin: fillPath(BARE_SHIN_PATH, skin.limb) };
}

export function drawSock(color: string, topY: number): NamedShapes {
  return { sock: fillPath(`M-11.5 ${topY}Q0 ${topY + 3} 11.5 ${topY}L10.5 38H-10.5Z`, color) };
}

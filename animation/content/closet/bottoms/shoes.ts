import {
  fillPath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { WHITE, type Ramp } from '../ramps';

// Shoes are in the coordinates of the shin, where the ground is at y = 54.
const SHOE_PATH = 'M-13 37C-12 29 10 28 13 36C23 37 28 43 27 50H-14Q-16 43 -13 37Z';
const BARE_FOOT_PATH = 'M-9.5 32H9.5Q11 39 18 41Q26 44 25 51H-11Q-13 42 -9.5 32Z';

export function drawSneaker(accentColor: string): NamedShapes {
  return {
    shoe: fillPath(SHOE_PATH, WHITE),
    heelAndLaces: fillPath(
      'M-13 37Q-11 32 -5 31.5Q-5 42 1 50H-14Q-16 43 -13 37ZM8 35L10 36.5L6.5 42L4.5 40.5ZM14 37L16 38.5L12.5 44L10.5 42.5Z',
      accentColor,
    ),
    sole: strokePath('M-12.5 51H25', '#D3CCE0', 6),
  };
}

export function drawDressShoe(leather: Ramp): NamedShapes {
  return {
    shoe: fillPath(SHOE_PATH, leather.base),
    polish: strokeTapered('M8 39Q18 38 23 45', leather.light, 3.4),
    sole: fillPath('M-15 49H28Q29 54 24 54H4L-1 52V54H-14Z', leather.shade),
  };
}

export function drawBoot(leather: Ramp): NamedShapes {
  return {
    shoe: fillPath('M-14 20Q0 23 14 20L14 35C24 36 28 43 27 50H-15Z', leather.base),
    collarAndLaces: strokePath('M-13 21Q0 24 13 21M6 28H12M6 33H12M9 39L14 37', leather.light, 2.6),
    sole: strokePath('M-13 51H25.5', leather.shade, 6),
  };
}

export function drawFlat(skin: Ramp, color: string): NamedShapes {
  return {
    foot: fillPath(BARE_FOOT_PATH, skin.base),
    shoe: fillPath('M-12 40Q2 50 16 40C26 42 30 54 22 54H-9Q-15 52 -12 40Z', color),
    strap: strokePath('M-2 46L9 36', color, 3),
  };
}

export function drawSandal(skin: Ramp, color: string): NamedShapes {
  return {
    foot: fillPath(BARE_FOOT_PATH, skin.base),
    soleAndStraps: strokePath('M-12 52H26M2 51L13 40L17 51', color, 4),
  };
}

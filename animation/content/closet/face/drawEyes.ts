import { taperPath } from '../../../engine/shapes/curves';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath, transformPath } from '../../../engine/shapes/paths';
import { HEART_PATH, STAR_PATH } from '../motifs';
import type { Material, Palette } from '../palette';
import { GOLD_RAMP, WHITE } from '../ramps';
import { getOpenEyePaths, drawOpenEyes } from './drawOpenEyes';
import { EYE_CENTER } from './eyeGeometry';
import { EYELINER, getHighlightOpacity } from './faceColors';
import type { ClosedEye, EyeArt, EyeState, FaceSide, OpenEye } from './faceFormats';

const CLOSED_HALF_WIDTH = 12.5;
const MIN_CLOSED_WIDTH_SCALE = 0.85;
const CLOSED_LASH_PATH = 'M0 0Q3 0 5.5 -2.5Q3 1 0 1Z';
const SPIRAL_PATH =
  'M0 0A2.5 2.5 0 0 1 5 0A5.5 5.5 0 0 1 -6 0A8.5 8.5 0 0 1 11 0A11.5 11.5 0 0 1 -11 4';
const CLOSED_LIDS = {
  arched: {
    path: taperPath('M-12 4Q0 -14 12 4', 3.2),
    highlightPath: taperPath('M-11 5Q0 -7 11 5', 5),
    lashRoot: { x: 11, y: 2 },
  },
  relaxed: {
    path: taperPath('M-12 1Q0 14 12 1', 2.8),
    highlightPath: 'M-12.5 1C-11 -11 11 -11 12.5 1Q0 14 -12.5 1Z',
    lashRoot: { x: 10.5, y: 2.5, rotate: 25 },
  },
  weeping: {
    path: taperPath('M-12 -1Q0 -3 12 5', 3.2),
    highlightPath: 'M-12 -1C-6 -11 10 -8 13 5Q0 -3 -12 -1Z',
    lashRoot: { x: 11, y: 4, rotate: 20 },
  },
  squeezed: {
    path: 'M11 -9Q-2 -5 -10 1Q0 3 11 9Q3 2 -5 0.5Q3 -4 11 -9Z',
    highlightPath: taperPath('M-11 -1Q-3 -9 11 -11M-11 3Q-2 8 10 11', 4),
    lashRoot: { x: 10, y: -8 },
  },
};
const SYMBOLS = {
  heart: {
    path: transformPath(HEART_PATH, { scale: 1.6 }),
    light: '#FF7A9C',
    base: '#FF2D62',
    shade: '#E01E55',
  },
  star: { path: transformPath(STAR_PATH, { scale: 1.6, y: 1 }), ...GOLD_RAMP, shade: '#B8650A' },
};

function placeOnEyes(path: string, sides: FaceSide[], widthScale = 1): string {
  return repeatPath(
    path,
    sides.map(side => ({ x: side * EYE_CENTER.x, y: EYE_CENTER.y, scaleX: side * widthScale })),
  );
}

function drawClosedEyes(
  art: EyeArt,
  curve: ClosedEye['curve'],
  sides: FaceSide[],
  skin: Material,
): NamedShapes {
  if (curve === 'spiral') {
    return {
      whites: fillPath(placeOnEyes(createEllipsePath(0, 1, 14), sides), WHITE),
      spirals: strokePath(placeOnEyes(SPIRAL_PATH, sides), EYELINER, 2.6),
    };
  }
  const { path, highlightPath, lashRoot } = CLOSED_LIDS[curve];
  const lidPath = art.lashesPath ? path + transformPath(CLOSED_LASH_PATH, lashRoot) : path;
  const widthScale = Math.max(art.halfWidth / CLOSED_HALF_WIDTH, MIN_CLOSED_WIDTH_SCALE);
  return {
    highlights: fillPath(
      placeOnEyes(highlightPath, sides, widthScale),
      skin.sheen,
      getHighlightOpacity(skin),
    ),
    lids: fillRoundedPath(placeOnEyes(lidPath, sides, widthScale), EYELINER, 1.3),
  };
}

export function drawEyes(
  art: EyeArt,
  state: EyeState,
  sides: FaceSide[],
  palette: Palette,
): NamedShapes {
  switch (state.kind) {
    case 'open':
      return drawOpenEyes(art, state, sides, palette.eyes);
    case 'closed':
      return drawClosedEyes(art, state.curve, sides, palette.skin);
    case 'symbol': {
      const { path, light, base, shade } = SYMBOLS[state.symbol];
      const glints = sides.map(side =>
        createEllipsePath(side * EYE_CENTER.x - 6, EYE_CENTER.y - 3, 2.6),
      );
      return {
        symbols: outlinePath(
          placeOnEyes(path, sides),
          createVerticalGradient(light, base),
          shade,
          1.6,
        ),
        glints: fillPath(glints.join(''), WHITE, 0.85),
      };
    }
  }
}

/** Covers open eyes with skin and draws closed lids over it. */
export function drawBlinkingEyes(
  art: EyeArt,
  state: OpenEye,
  sides: FaceSide[],
  palette: Palette,
): NamedShapes {
  const coverPath = sides
    .map(side => getOpenEyePaths(art, state, side))
    .map(({ openingPath, linerPath, lashesPath }) => openingPath + linerPath + lashesPath)
    .join('');
  return {
    ...(art.surround && { surroundCover: fillRoundedPath(art.surround.d, palette.skin.surface) }),
    cover: fillRoundedPath(coverPath, palette.skin.surface),
    ...(art.lidTint && {
      tint: { ...fillRoundedPath(coverPath, art.lidTint.color), opacity: art.lidTint.opacity },
    }),
    ...drawClosedEyes(art, 'relaxed', sides, palette.skin),
  };
}

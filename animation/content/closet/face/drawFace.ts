import type { FaceVariant } from '../../../engine/rig/faceCells';
import { HEAD_TURNS, type Expression } from '../../../engine/rig/pose';
import { fillRoundedPath, listShapes } from '../../../engine/shapes/namedShapes';
import { repeatPath } from '../../../engine/shapes/paths';
import type { Shape } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import type { AvatarArt } from '../avatarArt';
import { drawBlinkingEyes, drawEyes } from './drawEyes';
import { drawMouth } from './drawMouth';
import { FACE_STATES, type FaceState } from './expressions';
import { EYE_CENTER } from './eyeGeometry';
import { CHEEKS, drawCheeks, FACE_EFFECTS } from './faceEffects';
import type { BrowState, FaceSide } from './faceFormats';
import { aimEyes } from './gazes';
import { MOUTH_SHAPES } from './mouthShapes';

const BROW_Y = -12;
const MOUTH_Y = 43;
/** The nose stands out from the face, so a turn moves it further. */
const NOSE_DEPTH = 6;

function getBrowTransform({ lift, degrees }: BrowState, side: FaceSide) {
  return { x: side * EYE_CENTER.x, y: BROW_Y - lift, rotate: -side * degrees, scaleX: side };
}

function drawBrows({ eyebrows }: AvatarArt, { brows, leadBrow = brows }: FaceState): Shape {
  const path = repeatPath(eyebrows.path, [
    getBrowTransform(brows, -1),
    getBrowTransform(leadBrow, 1),
  ]);
  return fillRoundedPath(path, eyebrows.color, 1.2);
}

function getSidesWithoutWink({ wink }: FaceState): FaceSide[] {
  return wink ? [-1] : [-1, 1];
}

export function drawFace(art: AvatarArt, variant: FaceVariant): Shape[] {
  const { palette, eyes, nose, mouth, facialHair } = art;
  const state = FACE_STATES[variant.expression];
  const mouthShapes = drawMouth(mouth, MOUTH_SHAPES[state.mouth], palette.skin);
  const areBothEyesOpen = state.eyes.kind === 'open' && !state.wink;
  return [
    ...listShapes(
      drawCheeks(CHEEKS[state.cheeks ?? 'rosy'], palette.skin),
      facialHair?.behindMouth,
    ),
    transformShapes({ y: MOUTH_Y }, listShapes(mouth.marks, mouthShapes)),
    ...listShapes(
      facialHair?.overMouth,
      { nose: transformShapes({ x: HEAD_TURNS[variant.view] * NOSE_DEPTH }, listShapes(nose)) },
      areBothEyesOpen && eyes.surround ? { surround: eyes.surround } : undefined,
      drawEyes(eyes, aimEyes(state.eyes, variant), getSidesWithoutWink(state), palette),
      state.wink && drawEyes(eyes, state.wink, [1], palette),
      state.effect && FACE_EFFECTS[state.effect](palette),
    ),
    drawBrows(art, state),
  ];
}

/** Returns the overlay that closes the eyes of `expression`, or no shapes if none is open. */
export function drawBlink(art: AvatarArt, expression: Expression): Shape[] {
  const state = FACE_STATES[expression];
  if (state.eyes.kind !== 'open') return [];
  const lids = drawBlinkingEyes(art.eyes, state.eyes, getSidesWithoutWink(state), art.palette);
  return [...listShapes(lids), drawBrows(art, state)];
}

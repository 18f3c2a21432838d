import { DEFAULT_AVATAR, HAIR_COLOR_FAMILIES, type Avatar, type AvatarColors } from '@poppet/core';
import { FRONT_POSE, type Expression, type Pose } from '../../engine/rig/pose';
import { HEAD_BONES, poseLayers, UPPER_BODY_BONES } from '../../engine/rig/poseLayers';
import { GROUND_Y, ROOT_POSITION } from '../../engine/rig/rig';
import { SHADOW_SHAPES } from '../../engine/rig/shadowShapes';
import { createVerticalGradient } from '../../engine/shapes/gradients';
import { listOutlinePoints } from '../../engine/shapes/listOutlinePoints';
import type { Bounds, Gradient, Shape } from '../../engine/shapes/shape';
import { transformShapes } from '../../engine/shapes/transforms';
import { resolveEntry } from '../resolveEntry';
import { createFigure } from './avatarLayers';
import { drawAvatar } from './drawAvatar';

export interface StillDrawing {
  shapes: Shape[];
  bounds: Bounds;
}

/** The rig canvas with room for tall headwear and outstretched arms. */
export const FIGURE_BOUNDS: Bounds = { x: -33, y: -46, width: 306, height: 408 };
const PORTRAIT_BOTTOM_Y = 179;
/** Hair below the ears can leave the round frame, as the shoulders do. */
const PORTRAIT_EAR_Y = 125;
const PORTRAIT_TOP_MARGIN = 17;
const PORTRAIT_EDGE_MARGIN = 8;
const MIN_PORTRAIT_SIZE = 172;

const SKY = createVerticalGradient('#A9E0FF', '#7FBDF7');
const PEACH = createVerticalGradient('#FFDDBA', '#FFB9A0');
const LILAC = createVerticalGradient('#D6C8FF', '#B3A2FA');
const LEMON = createVerticalGradient('#FFF0A8', '#FFD479');
const MINT = createVerticalGradient('#B5F5D8', '#7FDDBE');
const GRAY = createVerticalGradient('#55556A', '#3A3A4C');

const BACKGROUNDS_BY_TOP_COLOR: Record<AvatarColors['top'], Gradient> = {
  violet: SKY,
  denim: LEMON,
  sky: PEACH,
  mint: LILAC,
  olive: LEMON,
  yellow: PEACH,
  orange: SKY,
  coral: MINT,
  pink: MINT,
  sand: SKY,
  white: LILAC,
  charcoal: LILAC,
  purple: PEACH,
  lilac: MINT,
  navy: SKY,
  teal: PEACH,
  forest: LEMON,
  mustard: SKY,
  red: SKY,
  maroon: PEACH,
  brown: MINT,
  cream: SKY,
  grey: MINT,
  black: LILAC,
};

/** These would blend into a warm background. */
const WARM_LIGHT_HAIR_COLORS: readonly AvatarColors['hair'][] = HAIR_COLOR_FAMILIES.blond;

function getBackground({ hair, top }: AvatarColors): Gradient {
  const background = resolveEntry(BACKGROUNDS_BY_TOP_COLOR, top, DEFAULT_AVATAR.colors.top);
  const isWarm = background === LEMON || background === PEACH;
  return isWarm && WARM_LIGHT_HAIR_COLORS.includes(hair) ? LILAC : background;
}

/** Zooms out from the chest until tall or wide hair and headwear fit in a round frame. */
function getPortraitBounds(headShapes: Shape[]): Bounds {
  const points = listOutlinePoints(headShapes).filter(({ y }) => y < PORTRAIT_EAR_Y);
  const topY = Math.min(...points.map(({ y }) => y)) - PORTRAIT_TOP_MARGIN;
  const height = Math.max(MIN_PORTRAIT_SIZE, PORTRAIT_BOTTOM_Y - topY);
  const center = { x: ROOT_POSITION.x, y: Math.round(PORTRAIT_BOTTOM_Y - height / 2) };
  const maxDistance = Math.max(...points.map(({ x, y }) => Math.hypot(x - center.x, y - center.y)));
  const radius = Math.ceil(Math.max(height / 2, maxDistance + PORTRAIT_EDGE_MARGIN));
  return { x: center.x - radius, y: center.y - radius, width: 2 * radius, height: 2 * radius };
}

export function drawPortrait(avatar: Avatar | null, expression: Expression): StillDrawing {
  const fill = avatar ? getBackground(avatar.colors) : GRAY;
  const pose = { ...FRONT_POSE, expression };
  const figure = createFigure(avatar);
  const bounds = getPortraitBounds(
    poseLayers(
      figure,
      pose,
      HEAD_BONES.filter(bone => bone !== 'face'),
    ),
  );
  return {
    shapes: [{ type: 'rect', ...bounds, fill }, ...poseLayers(figure, pose, UPPER_BODY_BONES)],
    bounds,
  };
}

export function drawFigure(avatar: Avatar | null, pose: Pose): StillDrawing {
  const shadow = transformShapes(
    { x: ROOT_POSITION.x + pose.rootOffsetX, y: GROUND_Y },
    SHADOW_SHAPES,
  );
  return { shapes: [shadow, ...drawAvatar(avatar, pose)], bounds: FIGURE_BOUNDS };
}

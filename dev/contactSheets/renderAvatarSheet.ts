// Usage: npm run sheet:avatars -- AXIS[=VALUE,...]... [--view VIEW] [--size PIXELS] [--columns COUNT] [--name NAME]
// Draws every combination of the axes, for example: hair=bob,afro headwear --view headwear
// The axis `turn` has the values front, threeQuarter (the default) and overShoulder.
// VIEW is `figure`, `portrait`, `head`, `face`, or a slot, which gives the crop of its Closet tiles.
// The environment variable SEED selects the avatars of the `random` axis.
import { parseArgs } from 'node:util';
import { AVATAR_SLOTS, DEFAULT_AVATAR, listSlotItemIds } from '@poppet/core';
import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import type { Bounds, Shape } from '@poppet/animation/engine/shapes/shape';
import { drawClosetItem } from '@poppet/animation/content/closet/drawClosetItem';
import { IDLE_POSE } from '@poppet/animation/engine/rig/pose';
import {
  drawFigure,
  drawPortrait,
  type StillDrawing,
} from '@poppet/animation/content/closet/stillDrawings';
import { VARIANTS_BY_AXIS, type Subject, type Variant } from './avatarSheetAxes';
import { saveContactSheet, type SheetCell } from './saveContactSheet';

const SHEET_WIDTH = 1540;
const FIGURE_ASPECT_RATIO = 0.75;
const FACE_BOUNDS: Bounds = { x: 64, y: 52, width: 120, height: 120 };
const HEAD_BOUNDS: Bounds = { x: 5, y: -25, width: 230, height: 230 };

const { values: options, positionals: axes } = parseArgs({
  allowPositionals: true,
  options: {
    view: { type: 'string', default: 'figure' },
    size: { type: 'string', default: '190' },
    columns: { type: 'string' },
    name: { type: 'string', default: 'avatars' },
  },
});

function removeSlotPrefix(name: string): string {
  return name.replace(/^(facial_hair|face_shape|body_shape|[a-z]+)_/, '');
}

function parseAxis(argument: string): Variant[] {
  const [axis = '', names] = argument.split('=');
  const variants = VARIANTS_BY_AXIS[axis];
  if (!variants)
    throw new Error(`axis ${axis} is not one of ${Object.keys(VARIANTS_BY_AXIS).join(', ')}`);
  if (!names) return variants;
  return names.split(',').map(name => {
    const variant = variants.find(candidate => removeSlotPrefix(candidate.name) === name);
    if (!variant) throw new Error(`axis ${axis} has no value ${name}`);
    return variant;
  });
}

function drawSubject({ avatar, pose }: Subject): StillDrawing {
  if (options.view === 'figure') return drawFigure(avatar, pose);
  if (options.view === 'portrait') return maskCorners(drawPortrait(avatar, pose.expression));
  if (options.view === 'face') return { ...drawFigure(avatar, pose), bounds: FACE_BOUNDS };
  if (options.view === 'head') return { ...drawFigure(avatar, pose), bounds: HEAD_BOUNDS };
  const slot = AVATAR_SLOTS.find(candidate => candidate === options.view);
  if (!slot) throw new Error(`view ${options.view} is not figure, portrait, head, face or a slot`);
  return drawClosetItem(avatar, slot, listSlotItemIds(avatar, slot)[0] ?? null);
}

/** Covers the corners of a square drawing, as the round frame of AvatarHead does. */
function maskCorners({ shapes, bounds }: StillDrawing): StillDrawing {
  const radius = bounds.width / 2;
  const ring: Shape = {
    type: 'circle',
    cx: bounds.x + radius,
    cy: bounds.y + radius,
    r: 1.5 * radius,
    stroke: '#000000',
    strokeWidth: radius,
  };
  return { shapes: [...shapes, ring], bounds };
}

function renderCell(variants: Variant[]): SheetCell {
  const initialSubject: Subject = { avatar: DEFAULT_AVATAR, pose: IDLE_POSE };
  const { shapes, bounds } = drawSubject(
    variants.reduce((subject, { apply }) => apply(subject), initialSubject),
  );
  return {
    label: removeSlotPrefix(variants.at(-1)?.name ?? 'default'),
    image: renderSvg(shapes, bounds),
  };
}

const combinations = axes
  .map(parseAxis)
  .reduce<Variant[][]>(
    (rows, variants) => rows.flatMap(row => variants.map(variant => [...row, variant])),
    [[]],
  );
const cellWidth = Number(options.size);

void saveContactSheet(options.name, combinations.map(renderCell), {
  columnCount: Number(options.columns ?? Math.floor(SHEET_WIDTH / cellWidth)),
  cellWidth,
  cellHeight: Math.round(options.view === 'figure' ? cellWidth / FIGURE_ASPECT_RATIO : cellWidth),
});

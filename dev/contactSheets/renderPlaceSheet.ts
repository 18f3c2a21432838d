// Usage: npm run -s sheet:places -- [--avatars] [--strip] [--columns 3] [part of a place id ...]
import { parseArgs } from 'node:util';
import { ITEMS_BY_KIND, type Avatar, type PlaceItem } from '@poppet/core';
import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { drawAvatar } from '@poppet/animation/content/closet/drawAvatar';
import { IDLE_POSE } from '@poppet/animation/engine/rig/pose';
import { GROUND_Y, RIG_WIDTH } from '@poppet/animation/engine/rig/rig';
import { drawPlace } from '@poppet/animation/content/places/drawPlace';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import { REST_DISTANCE, WORLD_BOUNDS, type Direction } from '@poppet/animation/engine/clips/world';
import { SAMPLE_AVATARS } from '../sampleAvatars';
import { saveContactSheet, type SheetCell } from './saveContactSheet';

const SHEET_WIDTH = 1560;
/** The part of a place that shows while the keyboard is open. */
const STRIP_BOUNDS = { ...PLACE_BOUNDS, y: 60, height: 115 };

const { values: options, positionals: idParts } = parseArgs({
  allowPositionals: true,
  options: {
    avatars: { type: 'boolean' },
    strip: { type: 'boolean' },
    columns: { type: 'string', default: '2' },
  },
});
const bounds = options.strip ? STRIP_BOUNDS : PLACE_BOUNDS;

function drawStandingAvatar(avatar: Avatar, direction: Direction): Shape {
  const scale = PLACE_BOUNDS.width / WORLD_BOUNDS.width;
  const x = (-WORLD_BOUNDS.x - direction * (REST_DISTANCE + RIG_WIDTH / 2)) * scale;
  const y = (-WORLD_BOUNDS.y - GROUND_Y) * scale;
  return transformShapes({ x, y, scale, scaleX: direction }, drawAvatar(avatar, IDLE_POSE));
}

function createCells(place: PlaceItem): SheetCell[] {
  const avatars = options.avatars
    ? [drawStandingAvatar(SAMPLE_AVATARS.theo, 1), drawStandingAvatar(SAMPLE_AVATARS.ruby, -1)]
    : [];
  return (place.nightChance > 0 ? [false, true] : [false]).map(isNight => ({
    label: isNight ? `${place.name} at night` : place.name,
    image: renderSvg([...drawPlace(place.id, isNight), ...avatars], bounds),
  }));
}

const places = ITEMS_BY_KIND.place.filter(
  place => idParts.length === 0 || idParts.some(idPart => place.id.includes(idPart)),
);
const columnCount = Number(options.columns);
const cellWidth = Math.round(SHEET_WIDTH / columnCount);
const cellHeight = Math.round((cellWidth * bounds.height) / bounds.width);
void saveContactSheet('places', places.flatMap(createCells), {
  columnCount,
  cellWidth,
  cellHeight,
});

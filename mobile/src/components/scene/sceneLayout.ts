import { WORLD_BOUNDS } from '@poppet/animation/engine/clips/world';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';

export const COLLAPSED_SCENE_HEIGHT = 104;

const ASPECT_RATIO = PLACE_BOUNDS.width / PLACE_BOUNDS.height;
const GROUND_FRACTION = -WORLD_BOUNDS.y / WORLD_BOUNDS.height;

/** A tall scene zooms in until this many rig units fill its width. */
const MIN_VISIBLE_WORLD_WIDTH = 550;

/** Heights above the ground in rig units. */
const FACE_HEIGHT = 248;
const HAIR_HEIGHT = 346;

/** All positions are in points from the top left corner of the scene. */
export interface SceneLayout {
  width: number;
  height: number;
  /** Points per rig unit. */
  scale: number;
  place: { left: number; top: number; width: number };
  groundY: number;
  hairY: number;
  /** How far the content moves up to center the faces in the collapsed scene. */
  collapseOffset: number;
}

export function getSceneHeight(width: number): number {
  return Math.round(width / ASPECT_RATIO);
}

export function computeSceneLayout(width: number, height: number): SceneLayout {
  const placeWidth = Math.max(width, Math.ceil(height * ASPECT_RATIO));
  const placeHeight = placeWidth / ASPECT_RATIO;
  const place = { left: (width - placeWidth) / 2, top: height - placeHeight, width: placeWidth };
  const scale = Math.min(placeWidth / WORLD_BOUNDS.width, width / MIN_VISIBLE_WORLD_WIDTH);
  const groundY = place.top + placeHeight * GROUND_FRACTION;
  return {
    width,
    height,
    scale,
    place,
    groundY,
    hairY: groundY - HAIR_HEIGHT * scale,
    collapseOffset: groundY - FACE_HEIGHT * scale - COLLAPSED_SCENE_HEIGHT / 2,
  };
}

import { COMPANION_DISTANCE } from '@poppet/animation/content/pets/companions';
import type { SceneSide } from '@poppet/animation/content/playback/playbackRequest';
import type { CameraFrame } from '@poppet/animation/engine/clips/sampler/frame';
import { getVisibleBounds } from '@poppet/animation/engine/clips/sampler/sampleCamera';
import { REST_DISTANCE, WORLD_BOUNDS } from '@poppet/animation/engine/clips/world';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';

export const COLLAPSED_SCENE_HEIGHT = 104;

const ASPECT_RATIO = PLACE_BOUNDS.width / PLACE_BOUNDS.height;
const GROUND_FRACTION = -WORLD_BOUNDS.y / WORLD_BOUNDS.height;

/** A tall scene zooms in until this many rig units fill its width. */
const MIN_VISIBLE_WORLD_WIDTH = 550;

/** Heights above the ground in rig units. */
const FACE_HEIGHT = 256;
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

/** Returns the translation in points, and the zoom around its center, that `camera` gives the scene. */
export function getCameraTransform(camera: CameraFrame | undefined, layout: SceneLayout) {
  'worklet';
  if (!camera) return { x: 0, y: 0, zoom: 1 };
  const { scale, groundY } = layout;
  const width = layout.width / scale;
  const height = layout.height / scale;
  const scene = { x: -width / 2, y: -groundY / scale, width, height };
  const visible = getVisibleBounds(camera, scene);
  const zoom = width / visible.width;
  return {
    x: -(visible.x + visible.width / 2) * scale * zoom,
    y: (scene.y + height / 2 - visible.y - visible.height / 2) * scale * zoom,
    zoom,
  };
}

/** In the world, with the avatar or the companion of the user on the right. */
const TOUCH_AREAS = {
  avatar: { centerX: REST_DISTANCE, width: 150, height: HAIR_HEIGHT },
  companion: { centerX: COMPANION_DISTANCE + 8, width: 140, height: 170 },
};

/** Returns the box in points around the resting avatar or the companion on `side`. */
export function getTouchBox(
  subject: keyof typeof TOUCH_AREAS,
  side: SceneSide,
  layout: SceneLayout,
) {
  const { centerX, width, height } = TOUCH_AREAS[subject];
  const x = (side === 'user' ? centerX : -centerX) - width / 2;
  return {
    left: layout.width / 2 + x * layout.scale,
    top: layout.groundY - height * layout.scale,
    width: width * layout.scale,
    height: height * layout.scale,
  };
}

import { getMoodLoop } from '@poppet/animation/content/idle/idleLoops';
import { REACTIONS } from '@poppet/animation/content/idle/reactions';
import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import { findRequestedClip } from '@poppet/animation/content/playback/playbackRequest';
import { createFrameComposer } from '@poppet/animation/content/stills/createFrameComposer';
import { REST_DISTANCE, WORLD_BOUNDS } from '@poppet/animation/engine/clips/world';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import { AppError, DEFAULT_PLACE_ID, type Avatar } from '@poppet/core';
import type { Picture, PictureFile, ScenePicture } from '../services/picture';
import { createBackdrop, createView, drawLayers, type Backdrop } from './drawFrame';
import { listFrameTimes, renderGif } from './renderGif';
import { drawWordmark } from './wordmark';

const SCENE_WIDTH = 540;
/** Keeps the place sharp when the camera zooms in. */
const BACKDROP_WIDTH = 1080;
const STICKER_SIDE = 400;
const STICKER_MEASURE_INTERVAL_MS = 100;
const MASCOT_HEIGHT = 480;
/** The size that messengers expect of a link preview. */
const PREVIEW = { width: 1200, height: 630, wordmarkWidth: 220, quality: 85 };

/** The invite pictures show one avatar, who stands at the left of the world's center. */
const INVITE_BOUNDS = { ...WORLD_BOUNDS, x: WORLD_BOUNDS.x - REST_DISTANCE };
const INVITE_WIDTH = 720;

function renderScene({ request, user, partner, placeId, isNight }: ScenePicture): Promise<Buffer> {
  const clip = findRequestedClip(request);
  if (!clip) throw new AppError('item_not_found', `request of type ${request.type} has no clip`);

  const partnerAvatar = partner === 'mascot' ? MASCOT_AVATAR : partner;
  const composeFrame =
    request.from === 'user'
      ? createFrameComposer(clip, { sender: user, receiver: partnerAvatar }, -1)
      : createFrameComposer(clip, { sender: partnerAvatar, receiver: user }, 1);
  const backdrop = createBackdrop(placeId, isNight, BACKDROP_WIDTH);
  return renderGif(
    { clip, composeFrame },
    {
      maxWidth: SCENE_WIDTH,
      bounds: WORLD_BOUNDS,
      backdrop,
    },
  );
}

function getBoundsUnion(allBounds: Bounds[]): Bounds {
  const x = Math.min(...allBounds.map(bounds => bounds.x));
  const y = Math.min(...allBounds.map(bounds => bounds.y));
  const right = Math.max(...allBounds.map(bounds => bounds.x + bounds.width));
  const bottom = Math.max(...allBounds.map(bounds => bounds.y + bounds.height));
  return { x, y, width: right - x, height: bottom - y };
}

function renderSticker(avatar: Avatar | null, moodId: string): Promise<Buffer> {
  const loop = getMoodLoop(moodId);
  const composeFrame = createFrameComposer(loop, { sender: avatar }, 1);
  const times = listFrameTimes(loop, STICKER_MEASURE_INTERVAL_MS);
  const bounds = getBoundsUnion(times.map(timeMs => composeFrame(timeMs).contentBounds));
  const width = Math.round(STICKER_SIDE * Math.min(1, bounds.width / bounds.height));
  return renderGif({ clip: loop, composeFrame }, { maxWidth: width, bounds });
}

function createInviteBackdrop(): Backdrop {
  const backdrop = createBackdrop(DEFAULT_PLACE_ID, false, PREVIEW.width);
  return context => {
    context.translate(-REST_DISTANCE, 0);
    backdrop(context);
    context.translate(REST_DISTANCE, 0);
  };
}

function renderInviteWave(avatar: Avatar | null): Promise<Buffer> {
  const composeFrame = createFrameComposer(REACTIONS.wave, { sender: avatar }, 1);
  return renderGif(
    { clip: REACTIONS.wave, composeFrame },
    {
      maxWidth: INVITE_WIDTH,
      bounds: INVITE_BOUNDS,
      backdrop: createInviteBackdrop(),
    },
  );
}

async function renderInvitePreview(avatar: Avatar | null): Promise<Buffer> {
  const { layers, contentBounds } = createFrameComposer(
    REACTIONS.wave,
    { sender: avatar },
    1,
  )(REACTIONS.wave.keyMs);
  const height = (INVITE_BOUNDS.width * PREVIEW.height) / PREVIEW.width;
  const context = createView(
    { ...INVITE_BOUNDS, y: Math.max(INVITE_BOUNDS.y, contentBounds.y), height },
    PREVIEW.width,
  );
  createInviteBackdrop()(context);
  await drawLayers(context, layers);
  drawWordmark(context, PREVIEW.wordmarkWidth);
  return context.canvas.encode('jpeg', PREVIEW.quality);
}

async function renderMascot(moodId: string): Promise<Buffer> {
  const loop = getMoodLoop(moodId);
  const { layers, contentBounds } = createFrameComposer(
    loop,
    { sender: MASCOT_AVATAR },
    1,
  )(loop.keyMs);
  const context = createView(
    contentBounds,
    Math.round((MASCOT_HEIGHT * contentBounds.width) / contentBounds.height),
  );
  await drawLayers(context, layers);
  return context.canvas.encode('png');
}

export async function renderPicture(picture: Picture): Promise<PictureFile> {
  switch (picture.type) {
    case 'scene':
      return { mimeType: 'image/gif', bytes: await renderScene(picture) };
    case 'sticker':
      return { mimeType: 'image/gif', bytes: await renderSticker(picture.avatar, picture.moodId) };
    case 'inviteWave':
      return { mimeType: 'image/gif', bytes: await renderInviteWave(picture.avatar) };
    case 'invitePreview':
      return { mimeType: 'image/jpeg', bytes: await renderInvitePreview(picture.avatar) };
    case 'mascot':
      return { mimeType: 'image/png', bytes: await renderMascot(picture.moodId) };
  }
}

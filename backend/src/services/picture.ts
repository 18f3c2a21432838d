import type { PlaybackRequest } from '@poppet/animation/content/playback/playbackRequest';
import type { Avatar } from '@poppet/core';

export interface ScenePicture {
  type: 'scene';
  request: PlaybackRequest;
  user: Avatar | null;
  partner: Avatar | null | 'mascot';
  placeId: string;
  isNight: boolean;
}

/** Everything that a rendered file depends on, so its hash identifies the file. */
export type Picture =
  | ScenePicture
  | { type: 'sticker'; avatar: Avatar | null; moodId: string }
  | { type: 'inviteWave' | 'invitePreview'; avatar: Avatar | null }
  | { type: 'mascot'; moodId: string };

export interface PictureFile {
  mimeType: string;
  bytes: Buffer;
}

export interface Renderer {
  renderPicture(picture: Picture): Promise<PictureFile>;
}

import type { PartsById, TopArt } from '../partFormats';
import { drawBodice, drawLongSleeves } from './garment';

export const TOPS: PartsById<TopArt> = {
  top_hoodie: ({ top }) => ({ torso: drawBodice(top), ...drawLongSleeves(top) }),
};

import sparklingHeartImage from '@lobehub/fluent-emoji-3d/assets/1f496.webp';
import angerImage from '@lobehub/fluent-emoji-3d/assets/1f4a2.webp';
import collisionImage from '@lobehub/fluent-emoji-3d/assets/1f4a5.webp';
import questionImage from '@lobehub/fluent-emoji-3d/assets/2753.webp';
import exclamationImage from '@lobehub/fluent-emoji-3d/assets/2757.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import starImage from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import type { Effect } from '../../engine/clips/format/clip';
import {
  drawConfetti,
  drawDrop,
  drawNote,
  drawPuff,
  drawSparkle,
  FLASH_ART,
  SNORE_ART,
} from './particleArt';

const SPARKLES = ['#FFC83D', '#FFF1B8'].map(drawSparkle);
const CONFETTI = ['#FF5C7A', '#FFC83D', '#3DDC97', '#6C63FF', '#4DB8FF'].map(drawConfetti);
const NOTES = ['#FF3D7F', '#6C63FF', '#FF9A1F', '#12B886'].map(drawNote);
const WATER_DROPS = [drawDrop('#3D9BF5')];
const HEARTS = [heartImage, sparklingHeartImage];

/** Spread a preset into an effect, and add `at` and `atMs`. */
export const EFFECTS = {
  impact: { type: 'pop', particles: [collisionImage], size: 84, distance: 0, lifetimeMs: 340 },
  /** Marks a contact from behind, so that it hides neither the hand nor the face. */
  flash: {
    type: 'pop',
    particles: [FLASH_ART],
    size: 110,
    distance: 0,
    lifetimeMs: 400,
    layer: 'behind',
  },
  exclamation: { type: 'pop', particles: [exclamationImage], size: 58 },
  question: { type: 'pop', particles: [questionImage], size: 58, lifetimeMs: 900 },
  anger: { type: 'pop', particles: [angerImage], size: 50, distance: 0, lifetimeMs: 800 },
  heart: { type: 'pop', particles: [heartImage], size: 66, distance: 30, lifetimeMs: 900 },
  starBurst: { type: 'burst', particles: [starImage], count: 5, spinDegrees: 160 },
  sparkleBurst: { type: 'burst', particles: SPARKLES },
  heartBurst: { type: 'burst', particles: HEARTS, count: 5, lifetimeMs: 750 },
  confettiBurst: {
    type: 'burst',
    particles: CONFETTI,
    count: 10,
    size: 28,
    distance: 140,
    lifetimeMs: 900,
    spinDegrees: 400,
  },
  splash: { type: 'burst', particles: WATER_DROPS, size: 26 },
  dust: { type: 'burst', particles: [drawPuff('#F4EFE8')], count: 4, size: 46, distance: 52 },
  risingHearts: { type: 'rise', particles: HEARTS },
  risingNotes: { type: 'rise', particles: NOTES, spinDegrees: 20 },
  steam: { type: 'rise', particles: [drawPuff('#FFFFFF')], size: 30, distance: 60, spread: 30 },
  snore: { type: 'rise', particles: [SNORE_ART], count: 2, spread: 40, lifetimeMs: 1600 },
  rain: { type: 'fall', particles: WATER_DROPS, size: 20, lifetimeMs: 600 },
  confettiFall: {
    type: 'fall',
    particles: CONFETTI,
    count: 10,
    size: 26,
    distance: 340,
    spread: 520,
    lifetimeMs: 1200,
    spinDegrees: 500,
  },
  dizzyStars: { type: 'orbit', particles: [starImage] },
  sparkles: { type: 'twinkle', particles: SPARKLES },
  heartStream: { type: 'stream', particles: HEARTS },
  waterStream: { type: 'stream', particles: WATER_DROPS, count: 7, size: 22, lifetimeMs: 380 },
} satisfies Record<string, Omit<Effect, 'at'>>;

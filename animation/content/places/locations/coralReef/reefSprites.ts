import { PLACE_BOUNDS, type AmbientSprite } from '../../../../engine/places/placeArt';
import { strokePath } from '../../../../engine/shapes/namedShapes';
import { createParticleSprites } from '../../scenery/particles';
import { fillCircle, getCircleBounds, WHITE } from '../../scenery/primitives';
import { drawFishSchool, drawJellyfish, drawSeaTurtle } from './seaLife';

const JELLYFISH = [
  { x: 195, y: 62, scale: 1.2, color: '#FF8AE0' },
  { x: 36, y: 92, scale: 0.8, color: '#6FF0FF' },
  { x: 346, y: 56, scale: 0.9, color: '#B79BFF' },
];

export function createJellyfishSprites(): AmbientSprite[] {
  return JELLYFISH.map(({ color, ...transform }, index) => ({
    shapes: [drawJellyfish(transform, color)],
    bounds: getCircleBounds({ ...transform, r: 36 * transform.scale }),
    motion: { type: 'bob', distance: 6, periodMs: 5000, phase: index / JELLYFISH.length },
  }));
}

export function createSwimmerSprites(): AmbientSprite[] {
  const bubble = [
    fillCircle({ x: 0, y: 0, r: 4 }, WHITE, 0.25),
    strokePath('M-2.4 -.6Q-2 -2.2 -.4 -2.4', WHITE, 0.9),
  ];
  const swimmers = [
    drawSeaTurtle({ x: 192, y: 50, rotate: -8, scale: 1.15 }),
    drawFishSchool(
      { x: 286, y: 22, width: 84, height: 44, count: 9 },
      { top: '#FFF07A', bottom: '#FFC42E' },
    ),
    drawFishSchool(
      { x: 20, y: 46, width: 80, height: 28, count: 6 },
      { top: '#FFB0D1', bottom: '#F56FA8' },
    ),
  ];
  return [
    {
      shapes: swimmers,
      bounds: { ...PLACE_BOUNDS, height: 86 },
      motion: { type: 'drift', periodMs: 42_000 },
    },
    ...createParticleSprites({ type: 'rise', periodMs: 9000, count: 9 }, bubble),
  ];
}

import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import type { Point, Shape } from '../../../engine/shapes/shape';
import { drawShellBurst, SHELL_TRAIL } from './props/pyrotechnics';

const ASCENT_MS = 320;
const EXPANSION_MS = 380;
const FADE_MS = 480;

const GOLD = drawShellBurst('#FFC83D', '#FF7A59');
const PINK = drawShellBurst('#FF4D9D', '#FFE3F1');
const BLUE = drawShellBurst('#3DD5FF', '#B79CFF');
const GREEN = drawShellBurst('#4DF0A0', '#FFF07A');
const VIOLET = drawShellBurst('#B57BFF', '#7FE9FF');

export const FIRST_BURST_MS = 1200;
export const FINALE_MS = 2300;

interface Shell extends Point {
  atMs: number;
  art: Shape[];
  size: number;
}

const OPENING_SHELL: Shell = { atMs: FIRST_BURST_MS, art: GOLD, size: 330, x: 0, y: -345 };
const SINGLE_SHELLS: Shell[] = [
  { atMs: 1550, art: PINK, size: 260, x: -205, y: -365 },
  { atMs: 1800, art: BLUE, size: 270, x: 200, y: -360 },
  { atMs: 2000, art: GREEN, size: 200, x: -40, y: -375 },
];
const FINALE_SHELLS: Shell[] = [
  { atMs: FINALE_MS, art: PINK, size: 360, x: 0, y: -295 },
  { atMs: FINALE_MS + 80, art: BLUE, size: 240, x: -225, y: -355 },
  { atMs: FINALE_MS + 140, art: GOLD, size: 240, x: 225, y: -355 },
  { atMs: FINALE_MS + 220, art: VIOLET, size: 150, x: -278, y: -200 },
  { atMs: FINALE_MS + 280, art: GREEN, size: 150, x: 278, y: -205 },
];

export const SHELLS = [OPENING_SHELL, ...SINGLE_SHELLS, ...FINALE_SHELLS];

function createTrail({ atMs, x, y }: Shell): Prop {
  return {
    art: SHELL_TRAIL,
    size: 130,
    pivot: { x: 0, y: -0.4 },
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: atMs - ASCENT_MS, layer: 'behind', degrees: x / 5, at: targetWorld(0, -130) },
      { atMs, ease: 'decelerate', scaleY: 0.5, at: targetWorld(x, y) },
    ],
  };
}

function createBurst({ atMs, art, size, x, y }: Shell): Prop {
  return {
    art,
    size,
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs, layer: 'behind', scale: 0.1, at: targetWorld(x, y) },
      { atMs: atMs + EXPANSION_MS, ease: 'decelerate', scale: 1 },
      {
        atMs: atMs + EXPANSION_MS + FADE_MS,
        ease: 'accelerate',
        scale: 1.12,
        opacity: 0,
        at: targetWorld(x, y + 26),
      },
    ],
  };
}

export const SHELL_PROPS = [...SINGLE_SHELLS.map(createTrail), ...SHELLS.map(createBurst)];

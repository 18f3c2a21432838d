export type JointName = 'head' | 'ears' | 'tail' | 'foreLimbs' | 'hindLimbs';
export type BehaviorName = 'idle' | 'travel' | 'leap' | 'lookUp' | 'greet' | 'rejoice' | 'nuzzle';

/** A joint alternates between `degrees + amplitude` and `degrees - amplitude` every `stepMs`. */
interface Oscillation {
  degrees?: number;
  amplitude?: number;
  stepMs?: number;
}

export interface Behavior {
  joints: Partial<Record<JointName, Oscillation>>;
  isSmiling?: boolean;
}

const SLOW_TAIL = { amplitude: 10, stepMs: 520 };
const FAST_TAIL = { amplitude: 20, stepMs: 110 };
const IDLE_HEAD = { amplitude: 4, stepMs: 1000 };
const NUZZLING_HEAD = { degrees: -8, amplitude: 9, stepMs: 240 };

export const MAMMAL_BEHAVIORS: Record<BehaviorName, Behavior> = {
  idle: { joints: { head: IDLE_HEAD, ears: { amplitude: 4, stepMs: 700 }, tail: SLOW_TAIL } },
  travel: {
    joints: {
      head: { amplitude: 4, stepMs: 120 },
      tail: { degrees: -14, amplitude: 10, stepMs: 120 },
      foreLimbs: { degrees: -14, amplitude: -36, stepMs: 120 },
      hindLimbs: { degrees: 14, amplitude: 36, stepMs: 120 },
    },
  },
  leap: {
    joints: {
      head: { degrees: -8 },
      tail: { degrees: -24 },
      foreLimbs: { degrees: -62 },
      hindLimbs: { degrees: 52 },
    },
  },
  lookUp: { joints: { head: { degrees: -17, amplitude: 3, stepMs: 300 }, tail: FAST_TAIL } },
  greet: {
    joints: {
      head: { degrees: 10 },
      tail: FAST_TAIL,
      foreLimbs: { degrees: -48, amplitude: 20, stepMs: 150 },
      hindLimbs: { degrees: 26 },
    },
    isSmiling: true,
  },
  rejoice: {
    joints: {
      head: { degrees: -6, amplitude: 7, stepMs: 220 },
      ears: { amplitude: 12, stepMs: 160 },
      tail: FAST_TAIL,
    },
    isSmiling: true,
  },
  nuzzle: {
    joints: {
      head: NUZZLING_HEAD,
      tail: { amplitude: 16, stepMs: 260 },
      foreLimbs: { degrees: -30 },
      hindLimbs: { degrees: -20 },
    },
    isSmiling: true,
  },
};

const FLYING: Behavior = {
  joints: {
    tail: { degrees: 12, amplitude: 8, stepMs: 100 },
    foreLimbs: { degrees: 55, amplitude: 50, stepMs: 100 },
    hindLimbs: { degrees: 35 },
  },
};
const FLAPPING = { degrees: 45, amplitude: 32, stepMs: 120 };

/** The fore limbs of a bird are its wings. */
export const BIRD_BEHAVIORS: Record<BehaviorName, Behavior> = {
  idle: {
    joints: { head: IDLE_HEAD, tail: SLOW_TAIL, foreLimbs: { amplitude: 4, stepMs: 700 } },
  },
  travel: FLYING,
  leap: FLYING,
  lookUp: MAMMAL_BEHAVIORS.lookUp,
  greet: { joints: { head: { degrees: 8 }, foreLimbs: FLAPPING }, isSmiling: true },
  rejoice: {
    joints: {
      head: { degrees: -10, amplitude: 8, stepMs: 160 },
      tail: FAST_TAIL,
      foreLimbs: FLAPPING,
    },
    isSmiling: true,
  },
  nuzzle: { joints: { head: NUZZLING_HEAD, tail: SLOW_TAIL }, isSmiling: true },
};

export const WALKING_BIRD_BEHAVIORS: Record<BehaviorName, Behavior> = {
  ...BIRD_BEHAVIORS,
  travel: {
    joints: {
      head: { amplitude: 6, stepMs: 150 },
      tail: FAST_TAIL,
      foreLimbs: { degrees: 30, amplitude: 16, stepMs: 150 },
      hindLimbs: { amplitude: 20, stepMs: 150 },
    },
  },
};

function createFluttering(amplitude: number, stepMs: number, isSmiling = false): Behavior {
  const wings = { degrees: amplitude, amplitude, stepMs };
  return { joints: { head: IDLE_HEAD, foreLimbs: wings, hindLimbs: wings }, isSmiling };
}

export const BUTTERFLY_BEHAVIORS: Record<BehaviorName, Behavior> = {
  idle: createFluttering(26, 520),
  travel: createFluttering(36, 90),
  leap: createFluttering(36, 90),
  lookUp: createFluttering(22, 300),
  greet: createFluttering(32, 140, true),
  rejoice: createFluttering(32, 140, true),
  nuzzle: createFluttering(22, 300, true),
};

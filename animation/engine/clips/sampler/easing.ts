import type { EasingName } from '../format/timing';

const BACK_STRENGTH = 1.9;

function easeInBack(progress: number): number {
  'worklet';
  return progress * progress * ((BACK_STRENGTH + 1) * progress - BACK_STRENGTH);
}

/** Reanimated's `Easing` is not used, because the contact sheets run the sampler in Node. */
export function applyEasing(name: EasingName, progress: number): number {
  'worklet';
  if (progress <= 0) return 0;
  if (progress >= 1) return 1;
  const remainder = 1 - progress;
  switch (name) {
    case 'smooth':
      return progress * progress * (3 - 2 * progress);
    case 'linear':
      return progress;
    case 'accelerate':
      return progress ** 2.4;
    case 'decelerate':
      return 1 - remainder ** 2.4;
    case 'anticipate':
      return easeInBack(progress);
    case 'overshoot':
      return 1 - easeInBack(remainder);
    case 'elastic':
      return 1 - remainder ** 4 * Math.cos(progress * 5 * Math.PI);
    case 'bounce':
      return 1 - remainder ** 1.5 * Math.abs(Math.cos(progress ** 1.6 * 2.5 * Math.PI));
  }
}

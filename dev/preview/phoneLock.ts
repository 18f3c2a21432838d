import { moveAppToBackground, moveAppToForeground } from './appVisibility';
import { updatePhoneState } from './phoneState';

export function lockPhone(): void {
  updatePhoneState({ isLocked: true, banner: null });
  moveAppToBackground();
}

export function unlockPhone(): void {
  updatePhoneState({ isLocked: false, pushes: [] });
  moveAppToForeground();
}

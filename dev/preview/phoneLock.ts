import { moveAppToBackground, moveAppToForeground } from './appVisibility';
import { updatePhoneState } from './phoneState';

export function lockPhone(): void {
  updatePhoneState({ isLocked: true, bannerTag: null });
  moveAppToBackground();
}

export function unlockPhone(): void {
  updatePhoneState({ isLocked: false });
  moveAppToForeground();
}

import type { SystemSettings } from '@poppet/mobile/src/services/deviceServices';
import { moveAppToBackground } from '../appVisibility';
import { unlockPhone } from '../phoneLock';
import { showDialog } from '../phoneState';

export const previewSystemSettings: SystemSettings = {
  // As on a phone, this resolves at once, and the app detects the user's return through AppState.
  async openAppSettings() {
    moveAppToBackground();
    void showDialog(onClose => ({ type: 'settings', onClose })).then(unlockPhone);
  },
};

import type { NotificationTarget } from '@poppet/core';
import type { NotificationPresenter } from '@poppet/mobile/src/services/deviceServices';
import { createEmitter } from '../../fakes/emitter';
import { getPermission, requestPermission } from '../permissions';
import { updatePhoneState } from '../phoneState';

const BANNER_DURATION_MS = 5000;

const bannerOpens = createEmitter<NotificationTarget>();
let bannerTimeout: ReturnType<typeof setTimeout> | undefined;

function hideBanner(): void {
  clearTimeout(bannerTimeout);
  updatePhoneState({ banner: null });
}

function openBanner(target: NotificationTarget): void {
  hideBanner();
  bannerOpens.emit(target);
}

export const previewNotificationPresenter: NotificationPresenter = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: () => requestPermission('notifications'),
  onOpen: bannerOpens.subscribe,

  async showBanner(message) {
    if (getPermission('notifications') !== 'granted') return;
    clearTimeout(bannerTimeout);
    updatePhoneState({ banner: { message, onOpen: () => openBanner(message.target) } });
    bannerTimeout = setTimeout(hideBanner, BANNER_DURATION_MS);
  },

  async dismissAll() {
    updatePhoneState({ banner: null, pushes: [] });
  },
};

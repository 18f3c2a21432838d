import {
  getNotificationTag,
  type NotificationMessage,
  type NotificationTarget,
} from '@poppet/core';
import type { NotificationPresenter } from '@poppet/mobile/src/services/deviceServices';
import { createEmitter } from '../../fakes/emitter';
import { getPermission, requestPermission } from '../permissions';
import { unlockPhone } from '../phoneLock';
import { getPhoneState, updatePhoneState, type PhoneNotification } from '../phoneState';

const BANNER_DURATION_MS = 5000;

const opens = createEmitter<NotificationTarget>();
let bannerTimeout: ReturnType<typeof setTimeout> | undefined;

function dismissTargets(targets: NotificationTarget[]): void {
  const tags = new Set(targets.map(getNotificationTag));
  const notifications = getPhoneState().notifications.filter(({ tag }) => !tags.has(tag));
  updatePhoneState({ notifications });
}

function createNotification(message: NotificationMessage): PhoneNotification {
  const { target } = message;
  return {
    tag: getNotificationTag(target),
    message,
    onOpen() {
      dismissTargets([target]);
      unlockPhone();
      opens.emit(target);
    },
  };
}

export const previewNotificationPresenter: NotificationPresenter = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: () => requestPermission('notifications'),
  onOpen: opens.subscribe,

  async showBanner(message) {
    if (getPermission('notifications') !== 'granted') return;
    dismissTargets([message.target]);
    const notification = createNotification(message);
    const { isLocked, notifications } = getPhoneState();
    updatePhoneState({
      notifications: [notification, ...notifications],
      bannerTag: isLocked ? null : notification.tag,
    });
    clearTimeout(bannerTimeout);
    bannerTimeout = setTimeout(() => updatePhoneState({ bannerTag: null }), BANNER_DURATION_MS);
  },

  async replaceNotification(message) {
    const replacement = createNotification(message);
    const notifications = getPhoneState().notifications.map(notification =>
      notification.tag === replacement.tag ? replacement : notification,
    );
    updatePhoneState({ notifications });
  },

  dismissNotifications: async targets => dismissTargets(targets),
  dismissAll: async () => updatePhoneState({ notifications: [] }),
  // The preview has no home screen.
  setBadgeCount: async () => undefined,
};

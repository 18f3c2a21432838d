import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { colors } from '../../theme/tokens';
import type { NotificationPresenter } from '../deviceServices';
import { createTapEmitter } from './notificationTaps';
import { createPermissionMethods } from './permissionMethods';

// AndroidManifest.xml names the same channel and icon for pushes.
const ANDROID_ICON_NAME = 'ic_notification';
const ANDROID_CHANNEL = {
  id: 'messages',
  name: 'Messages and friends',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, notifee parses the title and the body as HTML. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createNativeNotificationPresenter(): NotificationPresenter {
  const taps = createTapEmitter();

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) taps.reportTap(detail.notification);
  }

  async function reportLaunchTap(): Promise<void> {
    const launchEvent = await notifee.getInitialNotification();
    if (launchEvent) taps.reportTap(launchEvent.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  reportLaunchTap().catch(console.warn);
  // A push can arrive before the first banner, and needs the channel too.
  notifee.createChannel(ANDROID_CHANNEL).catch(console.warn);

  return {
    ...createPermissionMethods({
      check: async () => (await checkNotifications()).status,
      request: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
    }),

    async showBanner({ title, body, target }) {
      await notifee.displayNotification({
        title: escapeAndroidHtml(title),
        body: escapeAndroidHtml(body),
        data: target,
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: ANDROID_ICON_NAME,
          color: colors.accentColor,
          pressAction: { id: 'default' },
        },
      });
    },

    onOpen: taps.addListener,
    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}

import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { getNotificationTag, type NotificationMessage } from '@poppet/core';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';
import { colors } from '../../theme/tokens';
import type { NotificationPresenter } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';
import { createTapEmitter } from './notificationTaps';
import { createPermissionMethods } from './permissionMethods';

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

/** On iOS, the id of a remote notification is its collapse id, which the server sets to the tag. */
async function getDisplayedTags(): Promise<string[]> {
  return (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
}

async function displayNotification(
  { title, body, target }: NotificationMessage,
  { isSilent }: { isSilent: boolean },
): Promise<void> {
  const tag = getNotificationTag(target);
  await notifee.displayNotification({
    id: tag,
    title: escapeAndroidHtml(title),
    body: escapeAndroidHtml(body),
    // Notifications of one target share `id`, so `displayId` deduplicates their taps.
    data: { ...target, displayId: createUuid() },
    android: {
      // A push can start the app, so the channel is created here. That is safe to repeat.
      channelId: await notifee.createChannel(ANDROID_CHANNEL),
      smallIcon: ANDROID_ICON_NAME,
      color: colors.accentColor,
      pressAction: { id: 'default' },
      onlyAlertOnce: isSilent,
    },
    ios: {
      threadId: tag,
      interruptionLevel: isSilent ? 'passive' : 'active',
      foregroundPresentationOptions: { banner: !isSilent, sound: !isSilent, list: true },
    },
  });
}

export function createNativeNotificationPresenter(
  errorReporter: ErrorReporter,
): NotificationPresenter {
  const taps = createTapEmitter();

  function reportTap({ data }: Notification): void {
    taps.reportTap({ id: String(data?.displayId), data });
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) reportTap(detail.notification);
  }

  async function reportLaunchTap(): Promise<void> {
    const launchEvent = await notifee.getInitialNotification();
    if (launchEvent) reportTap(launchEvent.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  reportLaunchTap().catch((error: unknown) =>
    errorReporter.reportError('getInitialNotification', error),
  );

  return {
    ...createPermissionMethods({
      check: async () => (await checkNotifications()).status,
      request: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
    }),

    showBanner: message => displayNotification(message, { isSilent: false }),

    async replaceNotification(message) {
      const displayedTags = await getDisplayedTags();
      if (!displayedTags.includes(getNotificationTag(message.target))) return;
      await displayNotification(message, { isSilent: true });
    },

    async dismissNotifications(targets) {
      const tags = new Set(targets.map(getNotificationTag));
      const dismissedTags = (await getDisplayedTags()).filter(tag => tags.has(tag));
      if (dismissedTags.length > 0) await notifee.cancelDisplayedNotifications(dismissedTags);
    },

    async dismissAll() {
      await Promise.all([notifee.cancelDisplayedNotifications(), notifee.setBadgeCount(0)]);
    },

    setBadgeCount: count => notifee.setBadgeCount(count),
    onOpen: taps.addListener,
  };
}

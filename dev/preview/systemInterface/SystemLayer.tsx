import { lockPhone, unlockPhone } from '../phoneLock';
import { usePhoneState, type DialogRequest } from '../phoneState';
import { LockScreen } from './LockScreen';
import { NotificationCard } from './NotificationCard';
import { PermissionPrompt } from './PermissionPrompt';
import { PhotoPickerSheet } from './PhotoPickerSheet';
import { SettingsSheet } from './SettingsSheet';
import { ShareSheet } from './ShareSheet';
import { StatusBar } from './StatusBar';

/** A popover is in the browser's top layer, above the app's modals. */
function moveToTopLayer(element: HTMLElement | null): void {
  element?.showPopover();
}

function renderDialog(request: DialogRequest) {
  switch (request.type) {
    case 'permission':
      return <PermissionPrompt {...request} />;
    case 'photoPicker':
      return <PhotoPickerSheet {...request} />;
    case 'share':
      return <ShareSheet {...request} />;
    case 'settings':
      return <SettingsSheet {...request} />;
  }
}

export function SystemLayer({ statusBarHeight }: { statusBarHeight: number }) {
  const { isLocked, dialogQueue, bannerTag, notifications } = usePhoneState();
  const [dialogRequest] = dialogQueue;
  const banner = notifications.find(({ tag }) => tag === bannerTag);

  return (
    <div className="system-layer" popover="manual" ref={moveToTopLayer}>
      {isLocked && <LockScreen notifications={notifications} />}
      <StatusBar height={statusBarHeight} />
      {banner && (
        <section
          className="notification-banner"
          aria-label="Banner"
          style={{ top: statusBarHeight }}
        >
          <NotificationCard {...banner} />
        </section>
      )}
      <button
        className="home-indicator"
        aria-label="Home indicator"
        onClick={isLocked ? unlockPhone : lockPhone}
      />
      {dialogRequest && renderDialog(dialogRequest)}
    </div>
  );
}

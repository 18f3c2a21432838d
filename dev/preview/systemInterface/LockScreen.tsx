import { unlockPhone } from '../phoneLock';
import type { PhoneNotification } from '../phoneState';
import { NotificationCard } from './NotificationCard';

export function LockScreen({ notifications }: { notifications: PhoneNotification[] }) {
  return (
    <section className="lock-screen" aria-label="Lock screen">
      {notifications.map(notification => (
        <NotificationCard key={notification.tag} {...notification} />
      ))}
      <button className="unlock-button" onClick={unlockPhone}>
        Unlock phone
      </button>
    </section>
  );
}

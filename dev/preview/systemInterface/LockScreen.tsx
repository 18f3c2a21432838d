import { unlockPhone } from '../phoneLock';
import type { PhoneNotification } from '../phoneState';
import { NotificationCard } from './NotificationCard';

export function LockScreen({ pushes }: { pushes: PhoneNotification[] }) {
  return (
    <section className="lock-screen" aria-label="Lock screen">
      {pushes.map((push, index) => (
        <NotificationCard key={index} {...push} />
      ))}
      <button className="unlock-button" onClick={unlockPhone}>
        Unlock phone
      </button>
    </section>
  );
}

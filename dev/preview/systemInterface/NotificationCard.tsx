import type { PhoneNotification } from '../phoneState';

export function NotificationCard({ message, onOpen }: PhoneNotification) {
  return (
    <button className="notification-card" onClick={onOpen}>
      <img src="/favicon.png" alt="" />
      <div>
        <strong>{message.title}</strong>
        <p>{message.body}</p>
      </div>
    </button>
  );
}

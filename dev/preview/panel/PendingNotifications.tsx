import { compareAsc, format } from 'date-fns';
import { type ReactNode, useSyncExternalStore } from 'react';
import type { FakeNotifications } from '../../standIns/notifications';

export function PendingNotifications({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactNode {
  const pendingNotifications = useSyncExternalStore(
    notifications.onPendingChange,
    () => notifications.pendingNotifications,
  );
  if (pendingNotifications.length === 0) {
    return <p>No notification is pending.</p>;
  }
  const sortedNotifications = [...pendingNotifications].sort((left, right) =>
    compareAsc(left.fireAt, right.fireAt),
  );
  return (
    <ul>
      {sortedNotifications.map(({ id, title, body, fireAt, target }) => (
        <li key={id}>
          <div>
            {title}
            <p>
              {format(fireAt, 'EEE d MMM, HH:mm')} · {body}
            </p>
          </div>
          <button
            onClick={() => {
              notifications.fireNotification(id);
              notifications.pressNotification(target);
            }}>
            Fire and tap
          </button>
        </li>
      ))}
    </ul>
  );
}

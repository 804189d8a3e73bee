import { useSyncExternalStore } from 'react';

/** Stands above the app rather than over it, so that it hides no control. */
export default function NotificationTray({ tray }) {
  const shown = useSyncExternalStore(tray.onChange, () => tray.shown);
  if (shown.length === 0) {
    return null;
  }
  return (
    <section className="notifications" aria-label="Notifications">
      {shown.toReversed().map(({ id, title, body }) => (
        <button key={id} onClick={() => tray.tap(id)}>
          <strong>{title}</strong>
          <span>{body}</span>
        </button>
      ))}
    </section>
  );
}

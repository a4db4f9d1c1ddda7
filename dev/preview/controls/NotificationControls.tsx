import type { NotificationAction } from '@wellmet/mobile/src/client/services/local-notifications';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { PreviewPhone } from '../preview-host';
import { PermissionControl } from './SelectControl';

/** The phone's notification centre. */
export function NotificationControls({ phone }: { phone: PreviewPhone }) {
  const { localNotifications } = phone.fakes;
  const { pending, delivered } = useStore(localNotifications.store);
  const [isColdStart, setIsColdStart] = useState(false);

  function pressNotification(id: string, action: NotificationAction) {
    // The app stops synchronously and loads asynchronously, so the press finds it closed.
    if (isColdStart) void phone.restartApp();
    localNotifications.pressNotification(id, action);
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <PermissionControl label="Permission" phone={phone} fake={localNotifications} />
      <label>
        <input
          type="checkbox"
          checked={isColdStart}
          onChange={(event) => setIsColdStart(event.target.checked)}
        />{' '}
        Cold start on tap
      </label>
      <span>
        {pending.length} pending
        {pending[0] && `, next at ${new Date(pending[0].fireAtMs).toLocaleString()}`}
      </span>
      {delivered.map(({ id, kind, title, body }) => (
        <div key={id} style={{ width: '100%' }}>
          <button style={{ textAlign: 'left' }} onClick={() => pressNotification(id, 'open')}>
            <strong>{title}</strong>
            <br />
            {body}
          </button>
          {kind === 'reminder' && (
            <>
              <button onClick={() => pressNotification(id, 'done')}>Done</button>
              <button onClick={() => pressNotification(id, 'snooze')}>Snooze</button>
            </>
          )}
        </div>
      ))}
    </fieldset>
  );
}

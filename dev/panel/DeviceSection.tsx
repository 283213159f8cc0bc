import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import type { PermissionName } from '../../src/services/Permissions';
import {
  getPermissionStatus,
  setPermissionStatus,
} from '../services/permissions';

const PERMISSION_NAMES: PermissionName[] = [
  'camera',
  'microphone',
  'notifications',
];

export function DeviceSection({
  getAppWindow,
}: {
  getAppWindow(): Window | null | undefined;
}): ReactElement {
  function emitAlert(): void {
    getAppWindow()?.fakePushService.emitMessage({
      id: nanoid(),
      title: 'A scripted alert',
      body: 'Tap it to open your notifications.',
      path: '/notifications',
    });
  }

  return (
    <section>
      <h2>Device</h2>
      <div className="buttons">
        {PERMISSION_NAMES.map(name => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={getPermissionStatus(name) === 'denied'}
              onChange={event =>
                setPermissionStatus(
                  name,
                  event.target.checked ? 'denied' : 'granted',
                )
              }
            />
            Deny {name}
          </label>
        ))}
        <button onClick={emitAlert}>Send a push alert</button>
      </div>
    </section>
  );
}

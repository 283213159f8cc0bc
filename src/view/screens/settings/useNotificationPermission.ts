import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '../../../services/Permissions';
import { useServices } from '../../../services/ServicesContext';

export function useNotificationPermission(): {
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
} {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    async function readStatus(): Promise<void> {
      const current = await permissions.getStatus('notifications');

      // Android reports a block only to a request, so a later check must not hide it.
      setStatus(previous =>
        previous === 'denied' && current === 'requestable' ? previous : current,
      );
    }

    void readStatus();
    const subscription = AppState.addEventListener('change', readStatus);

    return () => subscription.remove();
  }, [permissions]);

  return {
    status,
    requestPermission: async () =>
      setStatus(await permissions.requestPermission('notifications')),
  };
}

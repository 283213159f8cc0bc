import { api, useGetAccountQuery } from '../shared/api/generatedApi';
import { publishPushMessage } from '../shared/realtime/pushSource';
import { useFrame } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../shared/redux/hooks';

/** Keeps the account and the notifications current, and pushes each new notification. */
export function useNotificationSync(): void {
  const dispatch = useAppDispatch();

  useGetAccountQuery();

  useFrame('ready', () => dispatch(api.util.invalidateTags(['Notifications'])));

  useFrame('notification.new', notification => {
    dispatch(api.util.invalidateTags(['Notifications', 'Account']));

    if (notification.isPushEnabled) {
      publishPushMessage(notification);
    }
  });
}

import { api } from '../shared/api/generatedApi';
import { useFrame } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../shared/redux/hooks';

declare module '../shared/realtime/frames' {
  interface ServerFrames {
    'order.updated': { orderId: string };
  }
}

/** Keeps orders, claims, their items and the wallet current. */
export function useOrderSync(): void {
  const dispatch = useAppDispatch();

  useFrame('ready', () =>
    dispatch(api.util.invalidateTags(['Orders', 'Wallet', 'PayoutAccount'])),
  );

  useFrame('order.updated', () =>
    dispatch(api.util.invalidateTags(['Orders', 'Wallet', 'Items'])),
  );

  // A payout or a change of bank details belongs to no order, and has no frame of its own.
  useFrame('notification.new', ({ path }) => {
    if (path === '/wallet') {
      dispatch(api.util.invalidateTags(['Wallet', 'PayoutAccount']));
    }
  });
}

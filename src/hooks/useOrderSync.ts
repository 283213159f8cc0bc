import { api } from '../shared/api/generatedApi';
import { useFrame } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../shared/redux/hooks';

declare module '../shared/realtime/frames' {
  interface ServerFrames {
    'order.updated': { orderId: string };
  }
}

/** Reloads what an order's change affects: the order, its claim, the wallet and the items. */
export function useOrderSync(): void {
  const dispatch = useAppDispatch();

  useFrame('ready', () =>
    dispatch(api.util.invalidateTags(['Orders', 'Wallet'])),
  );

  useFrame('order.updated', () =>
    dispatch(api.util.invalidateTags(['Orders', 'Wallet', 'Items'])),
  );
}

import {
  api,
  type PayoutAccount,
  useGetPayoutAccountQuery,
  useGetWalletQuery,
  type Wallet,
} from '../../../shared/api/generatedApi';
import { useFrame } from '../../../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../../../shared/redux/hooks';

export type WalletSummary = Wallet & PayoutAccount;

interface WalletSummaryQuery {
  currentData: WalletSummary | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** The balances and the bank account as one query, kept current while it is mounted. */
export function useWalletSummary(): WalletSummaryQuery {
  const dispatch = useAppDispatch();
  const wallet = useGetWalletQuery();
  const account = useGetPayoutAccountQuery();

  function invalidateWallet(): void {
    dispatch(api.util.invalidateTags(['Wallet', 'PayoutAccount']));
  }

  // Each sale and payout notifies the user, and a reconnected socket may have missed some.
  useFrame('notification.new', invalidateWallet);
  useFrame('ready', invalidateWallet);

  return {
    currentData: wallet.currentData &&
      account.currentData && { ...wallet.currentData, ...account.currentData },
    error: wallet.error ?? account.error,
    isFetching: wallet.isFetching || account.isFetching,
    refetch: () => Promise.all([wallet.refetch(), account.refetch()]),
  };
}

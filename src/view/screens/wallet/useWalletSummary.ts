import {
  type PayoutAccount,
  useGetPayoutAccountQuery,
  useGetWalletQuery,
  type Wallet,
} from '../../../shared/api/generatedApi';

export type WalletSummary = Wallet & PayoutAccount;

interface WalletSummaryQuery {
  currentData: WalletSummary | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** The balances and the bank account as one query. */
export function useWalletSummary(): WalletSummaryQuery {
  const wallet = useGetWalletQuery();
  const account = useGetPayoutAccountQuery();

  return {
    currentData: wallet.currentData &&
      account.currentData && { ...wallet.currentData, ...account.currentData },
    error: wallet.error ?? account.error,
    isFetching: wallet.isFetching || account.isFetching,
    refetch: () => Promise.all([wallet.refetch(), account.refetch()]),
  };
}

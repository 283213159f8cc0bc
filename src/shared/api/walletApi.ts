import { api, type WalletTransaction } from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

export const { useWalletTransactionsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    walletTransactions: build.infiniteQuery<
      Page<WalletTransaction>,
      undefined,
      Cursor
    >({
      ...definePagedQuery(() => ({ url: '/wallet/transactions' })),
      providesTags: ['Wallet'],
    }),
  }),
});

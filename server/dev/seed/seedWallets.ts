import type { Wallet } from '../../src/modules/wallet/schemas.ts';
import type { Withdrawal } from '../../src/modules/withdrawals/schemas.ts';
import { unwrapResponse } from '../apiClient.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

/** Gives maya_k a bank account and one paid withdrawal. jo_22 is left to try onboarding. */
export async function seedWallets(seed: SeedContext): Promise<void> {
  const seller = seed.members.maya_k;
  const { availableMinor } = await unwrapResponse(
    seller.get<Wallet>('/wallet'),
  );
  // About half of the balance, in whole tens of pounds.
  const amountMinor = Math.floor(availableMinor / 2000) * 1000;

  setHoursAgo(seed, 50);
  await unwrapResponse(seller.post('/dev/accounts/verify'));
  const withdrawal = await unwrapResponse(
    seller.post<Withdrawal>(
      '/withdrawals',
      { amountMinor, password: seller.password },
      { 'idempotency-key': 'demo-withdrawal' },
    ),
  );

  setHoursAgo(seed, 26);
  await unwrapResponse(
    seller.post(`/dev/payouts/${withdrawal.id}/events`, { type: 'paid' }),
  );
}

import { randomUUID } from 'node:crypto';
import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import { createOrder } from './orders.ts';
import type { TestServer } from './testServer.ts';

export function getWallet(user: Member) {
  return unwrapResponse(user.get('/wallet'));
}

/** A seller with a verified email, a bank account and £12 available. */
export async function createFundedSeller(server: TestServer) {
  const { seller } = await createOrder(server, { status: 'completed' });
  await unwrapResponse(seller.post('/dev/accounts/verify'));

  return seller;
}

export function postWithdrawal(
  user: Member,
  { idempotencyKey = randomUUID(), ...fields } = {},
) {
  return user.post(
    '/withdrawals',
    { amountMinor: 1200, password: user.password, ...fields },
    { 'idempotency-key': idempotencyKey },
  );
}

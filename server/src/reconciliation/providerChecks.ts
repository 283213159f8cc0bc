import { addHours } from 'date-fns';
import { sql } from '../database/query.ts';
import type { WithdrawalRow } from '../modules/withdrawals/queries.ts';
import { getProvider } from '../providers/operatorProviders.ts';
import { type Check, compareValues } from './check.ts';

interface CheckoutRow {
  id: string;
  isOpen: boolean;
  createdAt: Date;
  /** 0 when the checkout led to no order. */
  orderTotalMinor: number;
  isRefundOwed: boolean;
  refundStatus: 'pending' | 'succeeded' | null;
}

/** The recurring jobs settle a call in seconds, so one that is older than this is stuck. */
const SETTLEMENT_HOURS = 1;

function isOverdue(createdAt: Date, now: Date): boolean {
  return addHours(createdAt, SETTLEMENT_HOURS) < now;
}

/** Every charge starts with a checkout row, so this also finds a charge that has no order. */
export const paymentCheck: Check<CheckoutRow> = {
  subject: 'checkout',
  query: sql`
    SELECT checkouts.id, checkouts.next_attempt_at IS NOT NULL AS is_open, checkouts.created_at,
      coalesce(orders.total_minor, 0) AS order_total_minor,
      coalesce(orders.status IN ('cancelled', 'refunded'), false) AS is_refund_owed,
      refunds.status AS refund_status
    FROM checkouts
    LEFT JOIN orders ON orders.checkout_id = checkouts.id
    LEFT JOIN refunds ON refunds.order_id = orders.id
  `,

  async findRowDifferences(checkout, context) {
    const { orderTotalMinor, isRefundOwed, refundStatus } = checkout;

    if (checkout.isOpen) {
      return isOverdue(checkout.createdAt, context.clock.now())
        ? [`still open after ${SETTLEMENT_HOURS} hour`]
        : [];
    }

    const payment = await getProvider(context, 'payments').getPayment(
      checkout.id,
    );
    const { capturedMinor = 0, refundedMinor = 0, status } = payment ?? {};
    // A pending refund may or may not have reached the provider.
    const isRefundUnsent = refundStatus === 'pending' && refundedMinor === 0;

    return compareValues({
      'provider capturedMinor': [capturedMinor, orderTotalMinor],
      'provider refundedMinor': [
        refundedMinor,
        isRefundOwed && !isRefundUnsent ? orderTotalMinor : 0,
      ],
      'provider hold exists': [status === 'authorized', false],
      'refund row exists': [refundStatus !== null, isRefundOwed],
    });
  },
};

export const payoutCheck: Check<Omit<WithdrawalRow, 'userId'>> = {
  subject: 'withdrawal',
  query: sql`SELECT id, amount_minor, status, created_at FROM withdrawals`,

  async findRowDifferences({ id, amountMinor, status, createdAt }, context) {
    const payout = await getProvider(context, 'payouts').getPayout(id);

    if (!payout) {
      const isAboutToBeSent =
        status === 'pending' && !isOverdue(createdAt, context.clock.now());

      return isAboutToBeSent ? [] : ['the provider has no payout'];
    }

    const providerStatus =
      payout.status === 'returned' ? 'failed' : payout.status;

    return compareValues({
      'provider amountMinor': [payout.amountMinor, amountMinor],
      // The next poll settles a pending withdrawal, whatever the provider says.
      'provider status': [
        providerStatus,
        status === 'pending' ? providerStatus : status,
      ],
    });
  },
};

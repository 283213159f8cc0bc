import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { sql } from '../../database/query.ts';
import { withTransaction } from '../../database/transaction.ts';
import { formatPrice } from '../../formatting.ts';
import { processDueRows } from '../../jobs/dueRows.ts';
import { awaitProviderCall } from '../../providers/awaitProviderCall.ts';
import { getProvider } from '../../providers/operatorProviders.ts';
import type { Refusal } from '../../providers/providerTypes.ts';
import { flagForModerators } from '../audit/moderatorFlags.ts';
import { publishOrderUpdated } from './events.ts';
import { lockOrder } from './queries.ts';
import {
  markRefundSucceeded,
  type RefundRow,
  scheduleNextRefundAttempt,
  selectRefund,
} from './refundQueries.ts';

/** After these retries the refund is flagged, and then tried once a day. */
const RETRY_DELAY_MINUTES = [10, 60];
const FLAGGED_RETRY_DELAY_MINUTES = 24 * 60;

async function requestRefund(
  context: Context,
  { orderId, checkoutId, totalMinor, attemptNumber }: RefundRow,
): Promise<{ status: 'succeeded' } | Refusal> {
  const payments = getProvider(context, 'payments');
  const payment = await payments.getPayment(checkoutId);

  // An earlier attempt whose outcome was unknown, or a refund made by hand.
  if (payment?.refundedMinor === totalMinor) {
    return { status: 'succeeded' };
  }

  return payments.refundPayment({
    reference: checkoutId,
    idempotencyKey: `refund-${orderId}-${attemptNumber}`,
    amountMinor: totalMinor,
  });
}

async function recordRefusal(
  context: Context,
  refund: RefundRow,
  { reason }: Refusal,
): Promise<void> {
  const now = context.clock.now();
  const delayMinutes = RETRY_DELAY_MINUTES[refund.attemptNumber - 1];

  if (delayMinutes === undefined) {
    await flagForModerators(
      context.pool,
      {
        type: 'refund_failed',
        subjectType: 'order',
        subjectId: refund.orderId,
        description: `The payment provider keeps refusing a refund of ${formatPrice(refund.totalMinor)}: ${reason}`,
      },
      now,
    );
  }

  await scheduleNextRefundAttempt(
    context.pool,
    refund,
    addMinutes(now, delayMinutes ?? FLAGGED_RETRY_DELAY_MINUTES),
  );
}

async function attemptRefund(context: Context, orderId: string): Promise<void> {
  const refund = await selectRefund(context.pool, orderId);
  const outcome = await awaitProviderCall(
    context,
    requestRefund(context, refund),
  );

  if (outcome.status === 'refused') {
    return recordRefusal(context, refund, outcome);
  }

  await withTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    await markRefundSucceeded(transaction, orderId);
    publishOrderUpdated(context, transaction, order);
  });
}

export function attemptDueRefunds(context: Context): Promise<void> {
  const source = { table: sql`refunds`, idColumn: sql`order_id` };
  return processDueRows(context, source, attemptRefund);
}

import type { Context } from '../../context.ts';
import { join, sql } from '../../database/query.ts';
import {
  type Transaction,
  withTransaction,
} from '../../database/transaction.ts';
import { processDueRows } from '../../jobs/dueRows.ts';
import { announceOrderChange } from './announcements.ts';
import { getPeriodEnd } from './deadlines.ts';
import { applyOrderEvent } from './lifecycle.ts';
import { lockOrder, selectOrder, takeDueReminder } from './queries.ts';
import { syncTracking } from './tracking.ts';
import {
  canApplyEvent,
  type OrderEventType,
  TRANSITIONS,
} from './transitions.ts';

type DeadlineEventType = Extract<OrderEventType, `${string}_deadline_passed`>;

/** A missed webhook must not cost a seller the sale. A long outage must not block the order. */
async function syncTrackingBeforeTimeout(
  context: Context,
  orderId: string,
): Promise<void> {
  const order = await selectOrder(context.pool, orderId);

  if (!order?.deadlineAt || order.status === 'delivered') {
    return;
  }

  const graceEnd = getPeriodEnd('courierOutageGrace', order.deadlineAt);

  await syncTracking(context, orderId).catch((error: unknown) => {
    if (context.clock.now() < graceEnd) {
      throw error;
    }

    context.logger.warn(error, `order ${orderId} times out without tracking`);
  });
}

/** Applies `eventType` to each overdue order, with `onApplied` in the same transaction. */
export function enforceDeadline(
  context: Context,
  eventType: DeadlineEventType,
  onApplied?: (transaction: Transaction, orderId: string) => Promise<unknown>,
): Promise<void> {
  async function timeOutOrder(_: Context, orderId: string): Promise<void> {
    await syncTrackingBeforeTimeout(context, orderId);

    await withTransaction(context.pool, async transaction => {
      // A user, the courier or another worker may have moved the order on meanwhile.
      const order = await lockOrder(transaction, orderId);

      if (canApplyEvent(order.status, eventType)) {
        await applyOrderEvent(context, transaction, order, eventType);
        await onApplied?.(transaction, orderId);
      }
    });
  }

  const source = {
    table: sql`orders`,
    idColumn: sql`id`,
    condition: sql`status IN (${join(TRANSITIONS[eventType].from)})`,
  };

  return processDueRows(context, source, timeOutOrder);
}

export function cancelUnshippedOrders(context: Context): Promise<void> {
  return enforceDeadline(context, 'shipping_deadline_passed');
}

export function completeDeliveredOrders(context: Context): Promise<void> {
  return enforceDeadline(context, 'confirmation_deadline_passed');
}

export async function sendShippingReminders(context: Context): Promise<void> {
  let hasMore = true;

  while (hasMore) {
    hasMore = await withTransaction(context.pool, async transaction => {
      const now = context.clock.now();
      const order = await takeDueReminder(transaction, now);

      // After downtime the deadline may have passed as well.
      if (order?.deadlineAt && now < order.deadlineAt) {
        await announceOrderChange(
          context,
          transaction,
          order,
          'shipping_reminder',
        );
      }

      return order !== undefined;
    });
  }
}

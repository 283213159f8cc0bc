import { subHours } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { formatPrice } from '../../formatting.ts';
import type { JobPayloads } from '../../jobs/jobTypes.ts';
import { formatItemPrices, toItem } from '../items/presenter.ts';
import { selectItem } from '../items/queries.ts';
import { createNotification } from '../notifications/service.ts';
import { claimPriceDropAlert, selectAlertRecipients } from './queries.ts';

const ALERT_INTERVAL_HOURS = 24;

export async function notifyPriceDrop(
  context: Context,
  { itemId, previousPriceMinor }: JobPayloads['notify_price_drop'],
): Promise<void> {
  const row = await selectItem(context.pool, itemId);

  if (!row) {
    return;
  }

  const item = toItem(context, row);

  // The seller may have changed the item again since the job was enqueued.
  if (
    item.displayStatus !== 'active' ||
    item.priceMinor >= previousPriceMinor
  ) {
    return;
  }

  await withTransaction(context.pool, async transaction => {
    const now = context.clock.now();
    const windowStart = subHours(now, ALERT_INTERVAL_HOURS);
    const recipients = await selectAlertRecipients(transaction, item);

    if (
      recipients.length === 0 ||
      !(await claimPriceDropAlert(transaction, itemId, windowStart, now))
    ) {
      return;
    }

    for (const { userId } of recipients) {
      await createNotification(context, transaction, {
        userId,
        type: 'price_drop',
        title: `Price drop: ${item.title}`,
        body: `Was ${formatPrice(previousPriceMinor)}, now ${formatItemPrices(item)}`,
        path: `/items/${itemId}`,
        listingPhoto: row.photos[0],
        topic: 'price_drops',
        shouldEmail: false,
      });
    }
  });
}

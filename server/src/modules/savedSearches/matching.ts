import { subHours } from 'date-fns';
import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { formatPrice } from '../../formatting.ts';
import type { JobPayloads } from '../../jobs/jobTypes.ts';
import { toItem } from '../items/presenter.ts';
import { selectItem } from '../items/queries.ts';
import { createNotification } from '../notifications/service.ts';
import {
  addNewItem,
  claimAlerts,
  lockMatchingSearches,
} from './matchQueries.ts';
import { createSearchTitle } from './title.ts';

const ALERT_INTERVAL_HOURS = 6;

export async function matchSavedSearches(
  context: Context,
  { itemId }: JobPayloads['match_saved_searches'],
): Promise<void> {
  const item = await selectItem(context.pool, itemId);

  if (!item) {
    return;
  }

  const { title, priceMinor, totalMinor } = toItem(context, item);
  const body = `${title} · ${formatPrice(priceMinor)} · ${formatPrice(totalMinor)} delivered`;

  await withTransaction(context.pool, async transaction => {
    // The row locks serialise concurrent matches, so that only the first one alerts.
    const searchIds = await lockMatchingSearches(transaction, itemId);
    await addNewItem(transaction, searchIds, itemId);

    const now = context.clock.now();
    const windowStart = subHours(now, ALERT_INTERVAL_HOURS);
    const searches = await claimAlerts(
      transaction,
      searchIds,
      windowStart,
      now,
    );

    for (const { id, userId, query, filters } of searches) {
      await createNotification(context, transaction, {
        userId,
        type: 'saved_search_match',
        title: `New match for “${createSearchTitle(query, filters)}”`,
        body,
        path: `/saved-searches/${id}`,
        listingPhoto: item.photos[0],
        topic: 'saved_searches',
        shouldEmail: true,
      });
    }
  });
}

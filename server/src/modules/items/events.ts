import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { publishAfterCommit } from '../../realtime/events.ts';

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    items_changed: { itemIds: string[] };
  }
}

/** Keeps an event within the 8,000 bytes of a NOTIFY payload. */
const MAX_IDS_PER_EVENT = 200;

/** Announces a new status or price to later layers, such as a live show's pins. */
export function publishItemsChanged(
  context: Context,
  transaction: Transaction,
  itemIds: string[],
): void {
  for (let index = 0; index < itemIds.length; index += MAX_IDS_PER_EVENT) {
    publishAfterCommit(context, transaction, 'items_changed', {
      itemIds: itemIds.slice(index, index + MAX_IDS_PER_EVENT),
    });
  }
}

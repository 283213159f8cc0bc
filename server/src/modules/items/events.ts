import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { publishAfterCommit } from '../../realtime/events.ts';

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    items_changed: { itemIds: string[] };
  }
}

/** Announces a new status or price to later layers, such as a live show's pins. */
export function publishItemsChanged(
  context: Context,
  transaction: Transaction,
  itemIds: string[],
): void {
  publishAfterCommit(context, transaction, 'items_changed', { itemIds });
}

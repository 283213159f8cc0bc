import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { attachPhotos } from '../media/service.ts';
import { getUser } from '../users/service.ts';
import { getItemActions } from './availability.ts';
import {
  applyListingChanges,
  changeItemsStatus,
  lockEditableItems,
} from './editing.ts';
import { lockListingPause } from './pauseQueries.ts';
import { createShareUrl, toItem } from './presenter.ts';
import {
  insertItem,
  type ItemRow,
  type ItemState,
  selectItem,
  selectItemIdByIdempotencyKey,
} from './queries.ts';
import type { ItemDetail, ListingBody } from './schemas.ts';
import { selectViewerPurchase } from './viewerQueries.ts';

declare module '../../jobs/jobTypes.ts' {
  interface JobPayloads {
    match_saved_searches: { itemId: string };
  }
}

const OPTIONAL_FIELD_DEFAULTS = {
  description: '',
  brand: null,
  size: null,
  condition: null,
  department: null,
  itemType: null,
  colour: null,
  material: null,
  styles: [],
  measurements: null,
};

async function getItemRow(context: Context, itemId: string): Promise<ItemRow> {
  const item = await selectItem(context.pool, itemId);

  if (!item) {
    throw createNotFoundError('item');
  }

  return item;
}

export async function getItem(
  context: Context,
  itemId: string,
  viewerId: string | undefined,
): Promise<ItemDetail> {
  const item = await getItemRow(context, itemId);

  if (item.status === 'removed' && item.sellerId !== viewerId) {
    throw createNotFoundError('item');
  }

  const purchase =
    item.checkoutId && viewerId
      ? await selectViewerPurchase(context.pool, item, viewerId)
      : undefined;
  const actions = getItemActions(item, viewerId);

  return {
    ...toItem(context, item),
    seller: await getUser(context, item.sellerId),
    shareUrl: createShareUrl(context, itemId),
    orderId: purchase?.orderId ?? null,
    availableActions: purchase?.hasOpenCheckout
      ? ['resume_checkout', ...actions]
      : actions,
  };
}

export async function publishItem(
  context: Context,
  sellerId: string,
  body: ListingBody,
  idempotencyKey: string | undefined,
): Promise<ItemDetail> {
  const { id } = await withTransaction(context.pool, async transaction => {
    await lockListingPause(transaction, sellerId);

    const photos = await attachPhotos(
      transaction,
      sellerId,
      'listing',
      body.photoUrls,
    );
    const listing = { ...OPTIONAL_FIELD_DEFAULTS, ...body, photos };
    const item = await insertItem(
      transaction,
      { sellerId, idempotencyKey },
      listing,
      context.clock.now(),
    );

    if (!item) {
      return selectItemIdByIdempotencyKey(
        transaction,
        sellerId,
        idempotencyKey,
      );
    }

    if (!item.isPaused) {
      await enqueueJob(transaction, 'match_saved_searches', {
        itemId: item.id,
      });
    }

    return item;
  });

  return getItem(context, id, sellerId);
}

export async function editItem(
  context: Context,
  sellerId: string,
  itemId: string,
  changes: Partial<ListingBody>,
): Promise<ItemDetail> {
  await withTransaction(context.pool, async transaction => {
    for (const item of await lockEditableItems(transaction, sellerId, [
      itemId,
    ])) {
      const photos = changes.photoUrls
        ? await attachPhotos(
            transaction,
            sellerId,
            'listing',
            changes.photoUrls,
          )
        : item.photos;

      await applyListingChanges(context, transaction, item, {
        ...changes,
        photos,
      });
    }
  });

  return getItem(context, itemId, sellerId);
}

async function changeItemState(
  context: Context,
  sellerId: string,
  itemId: string,
  status: ItemState['status'],
  reservedForUserId?: string,
): Promise<ItemDetail> {
  await withTransaction(context.pool, transaction =>
    changeItemsStatus(
      context,
      transaction,
      { sellerId, itemIds: [itemId] },
      status,
      reservedForUserId,
    ),
  );

  return getItem(context, itemId, sellerId);
}

/** The user `buyerId`, if given, can still buy the item. */
export function reserveItem(
  context: Context,
  sellerId: string,
  itemId: string,
  buyerId?: string,
): Promise<ItemDetail> {
  return changeItemState(context, sellerId, itemId, 'reserved', buyerId);
}

export function unreserveItem(
  context: Context,
  sellerId: string,
  itemId: string,
): Promise<ItemDetail> {
  return changeItemState(context, sellerId, itemId, 'active');
}

export function removeItem(
  context: Context,
  sellerId: string,
  itemId: string,
): Promise<ItemDetail> {
  return changeItemState(context, sellerId, itemId, 'removed');
}

import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { formatDeadline } from '../../formatting.ts';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/errors.ts';
import type { Session } from '../../http/session.ts';
import { attachPhotos } from '../media/service.ts';
import { announceOrderChange } from '../orders/announcements.ts';
import { enforceDeadline } from '../orders/deadlineJobs.ts';
import { applyOrderEvent } from '../orders/lifecycle.ts';
import {
  assertOrderRole,
  assertUserCanApplyEvent,
  createOrderStatusError,
  getClaimReasons,
  getNotArrivedClaimStart,
} from '../orders/permissions.ts';
import { lockOrder } from '../orders/queries.ts';
import { getOrderDetailRow } from '../orders/service.ts';
import { loadUsers } from '../users/service.ts';
import { toClaim } from './presenter.ts';
import {
  insertClaim,
  selectClaim,
  updateClaimResolution,
  updateClaimResponse,
} from './queries.ts';
import type { Claim, ClaimBody, ResponseBody } from './schemas.ts';

export async function getClaim(
  context: Context,
  viewer: Session,
  orderId: string,
): Promise<Claim> {
  const claim = await selectClaim(context.pool, orderId);

  if (!claim) {
    throw createNotFoundError('order');
  }

  const order = await getOrderDetailRow(context, orderId);
  const getUser = await loadUsers(context, [order.buyerId, order.sellerId]);

  return toClaim(context, claim, order, viewer, getUser);
}

export async function openClaim(
  context: Context,
  buyer: Session,
  orderId: string,
  { reason, details, photos: photoUrls = [] }: ClaimBody,
): Promise<Claim> {
  await withTransaction(context.pool, async transaction => {
    // The row lock serialises this call with the confirmation deadline.
    const order = await lockOrder(transaction, orderId);
    const now = context.clock.now();
    assertUserCanApplyEvent(order, buyer.userId, 'claim_opened');

    if (!getClaimReasons(order, now).includes(reason)) {
      const start = formatDeadline(getNotArrivedClaimStart(order));
      throw createFieldError(
        'reason',
        `It may still be on its way. If it hasn't arrived by ${start}, tell us then.`,
        { statusCode: 409, code: 'claim_too_early' },
      );
    }

    const photos = await attachPhotos(
      transaction,
      buyer.userId,
      'claim',
      photoUrls,
    );
    await insertClaim(
      transaction,
      { orderId, reason, details, photos, isAutomatic: false },
      now,
    );
    await applyOrderEvent(context, transaction, order, 'claim_opened');
  });

  return getClaim(context, buyer, orderId);
}

export function openLostParcelClaims(context: Context): Promise<void> {
  return enforceDeadline(
    context,
    'delivery_deadline_passed',
    (transaction, orderId) =>
      insertClaim(
        transaction,
        {
          orderId,
          reason: 'not_arrived',
          details: "The courier hasn't recorded a delivery in time.",
          photos: [],
          isAutomatic: true,
        },
        context.clock.now(),
      ),
  );
}

export async function respondToClaim(
  context: Context,
  seller: Session,
  orderId: string,
  { text, photos: photoUrls = [] }: ResponseBody,
): Promise<Claim> {
  await withTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    assertOrderRole(order, seller.userId, 'seller');

    if (order.status !== 'disputed') {
      throw createOrderStatusError(order);
    }

    const photos = await attachPhotos(
      transaction,
      seller.userId,
      'claim',
      photoUrls,
    );
    const now = context.clock.now();

    if (
      !(await updateClaimResponse(transaction, orderId, { text, photos }, now))
    ) {
      const message = "You've already sent your response.";
      throw new ApiError(409, 'already_responded', message);
    }

    await announceOrderChange(context, transaction, order, 'claim_responded');
  });

  return getClaim(context, seller, orderId);
}

export async function withdrawClaim(
  context: Context,
  buyer: Session,
  orderId: string,
): Promise<Claim> {
  await withTransaction(context.pool, async transaction => {
    const order = await lockOrder(transaction, orderId);
    assertUserCanApplyEvent(order, buyer.userId, 'claim_withdrawn');

    await updateClaimResolution(
      transaction,
      orderId,
      { status: 'resolved_release', moderatorId: null, decisionReason: null },
      context.clock.now(),
    );
    await applyOrderEvent(context, transaction, order, 'claim_withdrawn');
  });

  return getClaim(context, buyer, orderId);
}

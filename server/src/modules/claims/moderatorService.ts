import type { Context } from '../../context.ts';
import { withTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { Session } from '../../http/session.ts';
import { logModeratorAction } from '../audit/moderatorActions.ts';
import { selectOrderDetails } from '../orders/detailQueries.ts';
import { applyOrderEvent } from '../orders/lifecycle.ts';
import { createOrderStatusError } from '../orders/permissions.ts';
import { lockOrder } from '../orders/queries.ts';
import { canApplyEvent } from '../orders/transitions.ts';
import { loadUsers } from '../users/service.ts';
import { getClaimRole, toClaim } from './presenter.ts';
import { selectOpenClaimPage, updateClaimResolution } from './queries.ts';
import type { Claim, DecisionBody } from './schemas.ts';
import { getClaim } from './service.ts';

export async function listOpenClaims(
  context: Context,
  moderator: Session,
  query: PageQuery,
): Promise<Page<Claim>> {
  const rows = await selectOpenClaimPage(context.pool, moderator.userId, query);
  const orders = await selectOrderDetails(
    context.pool,
    rows.map(row => row.orderId),
  );
  const getUser = await loadUsers(
    context,
    orders.flatMap(order => [order.buyerId, order.sellerId]),
  );

  return createPage(rows, query, row => {
    const order = orders.find(({ id }) => id === row.orderId);

    if (!order) {
      throw new Error(`claim ${row.id}: order ${row.orderId} does not exist`);
    }

    return toClaim(context, row, order, moderator, getUser);
  });
}

export async function decideClaim(
  context: Context,
  moderator: Session,
  orderId: string,
  { outcome, reason }: DecisionBody,
): Promise<Claim> {
  const moderatorId = moderator.userId;
  const eventType = outcome === 'refund' ? 'claim_refunded' : 'claim_released';

  await withTransaction(context.pool, async transaction => {
    // The row lock serialises this call with a withdrawal and with other moderators.
    const order = await lockOrder(transaction, orderId);
    const now = context.clock.now();

    if (getClaimRole(order, moderator) !== 'moderator') {
      const message =
        'Another moderator must decide a claim on your own order.';
      throw new ApiError(403, 'own_case', message);
    }

    if (!canApplyEvent(order.status, eventType)) {
      throw createOrderStatusError(order);
    }

    await updateClaimResolution(
      transaction,
      orderId,
      { status: `resolved_${outcome}`, moderatorId, decisionReason: reason },
      now,
    );
    await logModeratorAction(
      transaction,
      {
        moderatorId,
        action: eventType,
        subjectType: 'order',
        subjectId: orderId,
        reason,
      },
      now,
    );
    await applyOrderEvent(context, transaction, order, eventType);
  });

  return getClaim(context, moderator, orderId);
}

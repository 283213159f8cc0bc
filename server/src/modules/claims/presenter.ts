import type { Context } from '../../context.ts';
import type { Session } from '../../http/session.ts';
import { toPhoto } from '../media/urls.ts';
import type { OrderDetailRow } from '../orders/detailQueries.ts';
import { getOrderRole } from '../orders/permissions.ts';
import { toOrderRecord } from '../orders/presenter.ts';
import type { OrderRow } from '../orders/queries.ts';
import type { User } from '../users/schemas.ts';
import type { ClaimRow } from './queries.ts';
import type { Claim, ClaimAction } from './schemas.ts';

/** A moderator who is a party to the order is only that party. Anyone else gets a 404. */
export function getClaimRole(order: OrderRow, viewer: Session): Claim['role'] {
  const isParty = [order.buyerId, order.sellerId].includes(viewer.userId);

  return viewer.role === 'moderator' && !isParty
    ? 'moderator'
    : getOrderRole(order, viewer.userId);
}

function getClaimActions(row: ClaimRow, role: Claim['role']): ClaimAction[] {
  const actionsByRole: Record<Claim['role'], ClaimAction[]> = {
    buyer: ['withdraw'],
    seller: row.respondedAt ? [] : ['respond'],
    moderator: ['decide'],
  };

  return row.status === 'open' ? actionsByRole[role] : [];
}

function toDecision(row: ClaimRow): Claim['decision'] {
  const outcome = row.status === 'resolved_refund' ? 'refund' : 'release';

  return (
    row.resolvedAt && {
      outcome: row.moderatorId ? outcome : 'withdrawn',
      reason: row.decisionReason,
      createdAt: row.resolvedAt,
    }
  );
}

export function toClaim(
  context: Context,
  row: ClaimRow,
  order: OrderDetailRow,
  viewer: Session,
  getUser: (userId: string) => User,
): Claim {
  const role = getClaimRole(order, viewer);
  const photos = row.photos.map(photo => toPhoto(context, 'claim', photo));

  return {
    ...row,
    photos: photos.map(photo => photo.detailUrl),
    evidencePhotos: photos,
    response: row.respondedAt && {
      text: row.responseText ?? '',
      evidencePhotos: row.responsePhotos.map(photo =>
        toPhoto(context, 'claim', photo),
      ),
      createdAt: row.respondedAt,
    },
    decision: toDecision(row),
    order: toOrderRecord(context, order),
    buyer: getUser(order.buyerId),
    seller: getUser(order.sellerId),
    role,
    availableActions: getClaimActions(row, role),
  };
}

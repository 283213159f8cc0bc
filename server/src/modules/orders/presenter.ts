import type { Context } from '../../context.ts';
import { createMediaUrl, toPhoto } from '../media/urls.ts';
import type { User } from '../users/schemas.ts';
import type { OrderDetailRow } from './detailQueries.ts';
import { getNextStep } from './nextSteps.ts';
import {
  getClaimReasons,
  getOrderRole,
  getReviewDeadline,
  getTransitionActions,
} from './permissions.ts';
import type { Order, OrderAction, OrderRecord, OrderRole } from './schemas.ts';
import { getRemainingStatuses } from './transitions.ts';

export function getLabelKey(orderId: string): string {
  return `label/${orderId}/label.pdf`;
}

/** The response schema drops the row's other columns. */
export function toOrderRecord(
  context: Context,
  row: OrderDetailRow,
): OrderRecord {
  return {
    ...row,
    items: row.lines.map(line => ({
      ...line,
      photos: line.photos.map(photo => toPhoto(context, 'listing', photo)),
    })),
  };
}

/** Mark shipped cannot be undone, so a seller who taps it early must still reach the label. */
function isAwaitingFirstScan({
  status,
  trackingEvents,
}: OrderDetailRow): boolean {
  return (
    status === 'label_created' ||
    (status === 'shipped' && trackingEvents.length === 0)
  );
}

function getOrderActions(
  row: OrderDetailRow,
  role: OrderRole,
  canReview: boolean,
): OrderAction[] {
  const actions = getTransitionActions(row, role);

  if (role === 'seller' && isAwaitingFirstScan(row)) {
    actions.unshift('open_label');
  }

  if (canReview) {
    actions.push('review');
  }

  if (row.events.some(event => event.status === 'disputed')) {
    actions.push('view_claim');
  }

  return actions;
}

export function toOrder(
  context: Context,
  row: OrderDetailRow,
  viewerId: string,
  getUser: (userId: string) => User,
): Order {
  const now = context.clock.now();
  const role = getOrderRole(row, viewerId);
  const isSeller = role === 'seller';
  const otherParty = getUser(isSeller ? row.buyerId : row.sellerId);
  const hasReviewed = row.reviews.some(review => review.authorId === viewerId);
  const reviewDeadline = hasReviewed ? null : getReviewDeadline(row, now);
  const availableActions = getOrderActions(row, role, reviewDeadline !== null);
  // Erasing the buyer's account deletes the label along with their address.
  const hasLabel =
    row.trackingNo && row.deliveryAddress && row.status !== 'cancelled';

  return {
    ...toOrderRecord(context, row),
    paymentIntentId: row.paymentIntentId,
    role,
    otherParty,
    threadId: row.threadId,
    deliveryAddress: row.deliveryAddress,
    senderAddress: isSeller ? row.senderAddress : null,
    labelUrl:
      isSeller && hasLabel
        ? createMediaUrl(context, getLabelKey(row.id))
        : null,
    remainingStatuses: getRemainingStatuses(row.status),
    nextStep: getNextStep(row, role, otherParty.username, reviewDeadline),
    isActionNeeded: row.awaitedRole === role,
    availableActions,
    availableClaimReasons: availableActions.includes('report_problem')
      ? getClaimReasons(row, now)
      : [],
    reviews: row.reviews.filter(review => review.removedAt === null),
  };
}

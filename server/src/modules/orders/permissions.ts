import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { getPeriodEnd } from './deadlines.ts';
import type { OrderRow } from './queries.ts';
import type { ClaimReason, OrderAction, OrderRole } from './schemas.ts';
import {
  type Actor,
  canApplyEvent,
  type OrderEventType,
  type OrderStatus,
  TRANSITIONS,
} from './transitions.ts';

const ACTION_EVENTS: [OrderAction, OrderEventType][] = [
  ['get_label', 'label_created'],
  ['ship', 'seller_shipped'],
  ['confirm', 'buyer_confirmed'],
  ['report_problem', 'claim_opened'],
  ['cancel', 'buyer_cancelled'],
  ['cancel', 'seller_cancelled'],
];

const STATUS_REFUSALS: Record<OrderStatus, string> = {
  paid: "This order hasn't been sent yet.",
  label_created: "This order hasn't been sent yet.",
  shipped: 'This order is already on its way.',
  delivered: 'This order has already been delivered.',
  completed: 'This order is already complete.',
  disputed: 'This order is on hold while we look into a problem.',
  refunded: 'This order has been refunded.',
  cancelled: 'This order has been cancelled.',
};

/** For an order that has not been sent, these say more than its status does. */
const UNSHIPPED_REFUSALS: Partial<Record<OrderEventType, string>> = {
  seller_shipped: 'Get your postage label first.',
  buyer_confirmed: 'You can confirm once your order is on its way.',
  claim_opened: 'You can report a problem once your order is on its way.',
  buyer_cancelled:
    'The seller already has the postage label. Ask them in the chat to cancel.',
};

/** Throws a 404 for anyone but the two parties. */
export function getOrderRole(order: OrderRow, userId: string): OrderRole {
  if (userId !== order.buyerId && userId !== order.sellerId) {
    throw createNotFoundError('order');
  }

  return userId === order.buyerId ? 'buyer' : 'seller';
}

export function assertOrderRole(
  order: OrderRow,
  userId: string,
  expectedRole: Actor,
): void {
  if (getOrderRole(order, userId) !== expectedRole) {
    const message = `Only the ${expectedRole} can do that.`;
    throw new ApiError(403, 'wrong_order_role', message);
  }
}

export function createOrderStatusError(
  { status }: OrderRow,
  eventType?: OrderEventType,
): ApiError {
  const isUnshipped = status === 'paid' || status === 'label_created';
  const message =
    (isUnshipped && eventType && UNSHIPPED_REFUSALS[eventType]) ||
    STATUS_REFUSALS[status];

  return new ApiError(409, 'invalid_order_status', message);
}

/** Refuses, in the user's words, an event that the transition table does not allow them. */
export function assertUserCanApplyEvent(
  order: OrderRow,
  userId: string,
  eventType: OrderEventType,
): void {
  assertOrderRole(order, userId, TRANSITIONS[eventType].actor);

  if (!canApplyEvent(order.status, eventType)) {
    throw createOrderStatusError(order, eventType);
  }
}

/** A parcel in transit cannot be reported as not arrived before this time. */
export function getNotArrivedClaimStart(order: OrderRow): Date {
  return getPeriodEnd('notArrivedClaim', order.shippedAt ?? order.paidAt);
}

export function getClaimReasons(order: OrderRow, now: Date): ClaimReason[] {
  return order.status === 'shipped' && now < getNotArrivedClaimStart(order)
    ? ['not_as_described', 'damaged']
    : ['not_arrived', 'not_as_described', 'damaged'];
}

/** Null unless the order can be reviewed at `now`. */
export function getReviewDeadline(order: OrderRow, now: Date): Date | null {
  const deadline =
    order.completedAt && getPeriodEnd('review', order.completedAt);

  return deadline && now < deadline ? deadline : null;
}

/** The actions that change the order's status. */
export function getTransitionActions(
  order: OrderRow,
  role: OrderRole,
): OrderAction[] {
  return ACTION_EVENTS.filter(([, eventType]) =>
    canApplyEvent(order.status, eventType, role),
  ).map(([action]) => action);
}
